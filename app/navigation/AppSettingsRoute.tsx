import type { ReactElement } from 'react';

import { AppSettingsScreen } from '../../src/settings/screens/AppSettingsScreen';

export function AppSettingsRoute(): ReactElement {
  return <AppSettingsScreen />;
}
