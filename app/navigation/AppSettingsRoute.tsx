import type { ReactElement } from 'react';

import { useSampleWorld } from '../../src/sample/hooks/useSampleWorld';
import { AppSettingsScreen } from '../../src/settings/screens/AppSettingsScreen';

export function AppSettingsRoute(): ReactElement {
  const sampleWorldAction = useSampleWorld();
  return <AppSettingsScreen sampleWorldAction={sampleWorldAction} />;
}
