import { usePreferencesUpdate } from '../../shared/state/appContext';

/** Returns `recordExport`, which sets the time from which the backup reminder counts. */
export function useExportRecorder(): (worldId: string, exportedAt: number) => void {
  const updatePreferences = usePreferencesUpdate();
  return (worldId, exportedAt) =>
    updatePreferences(({ lastExportedAtByWorldId }) => ({
      lastExportedAtByWorldId: { ...lastExportedAtByWorldId, [worldId]: exportedAt },
    }));
}
