import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useRepository } from '../../shared/state/appContext';

const EDIT_PAUSE_MS = 3_000;

/** Runs the repository's maintenance when edits pause and when the app leaves the foreground. */
export function SnapshotScheduler(): null {
  const repository = useRepository();

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = repository.subscribe(() => {
      clearTimeout(timeout);
      timeout = setTimeout(repository.runMaintenance, EDIT_PAUSE_MS);
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') {
        void repository.runMaintenance();
      }
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [repository]);

  return null;
}
