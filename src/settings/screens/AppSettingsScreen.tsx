import type { ReactElement } from 'react';

import { Screen } from '../../shared/layout/Screen';

export function AppSettingsScreen(): ReactElement {
  return <Screen title="Settings" />;
}
