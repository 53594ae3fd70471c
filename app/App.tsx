import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';

import { SnapshotScheduler } from '../src/recovery/components/SnapshotScheduler';
import { IndexWarmer } from '../src/search/components/IndexWarmer';
import type { Services } from '../src/services/services';
import type { AppRuntime } from '../src/shared/state/appContext';
import { AppProviders } from './AppProviders';
import { loadAppRuntime } from './loadAppRuntime';
import { RootNavigator } from './navigation/RootNavigator';

// The splash screen stays until the stored theme is known, so no frame has the wrong theme.
void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);

  useEffect(() => {
    loadAppRuntime(services).then(setRuntime, services.logError);
  }, [services]);

  useEffect(() => {
    if (runtime) {
      hideSplashScreen();
    }
  }, [runtime]);

  if (!runtime) {
    return null;
  }
  return (
    <AppProviders runtime={runtime}>
      <RootNavigator />
      <SnapshotScheduler />
      <IndexWarmer />
    </AppProviders>
  );
}
