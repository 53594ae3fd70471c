import { useEffect } from 'react';

import { usePreferencesUpdate } from '../../shared/state/appContext';

const MAX_RECENT_ENTRY_COUNT = 12;

/** Puts `entryId` first in the "Recently opened" list of the Search tab. */
export function useRecentEntryRecording(worldId: string, entryId: string): void {
  const updatePreferences = usePreferencesUpdate();

  useEffect(() => {
    updatePreferences(({ recentEntryIdsByWorldId }) => {
      const otherIds = (recentEntryIdsByWorldId[worldId] ?? []).filter((id) => id !== entryId);
      const entryIds = [entryId, ...otherIds].slice(0, MAX_RECENT_ENTRY_COUNT);
      return { recentEntryIdsByWorldId: { ...recentEntryIdsByWorldId, [worldId]: entryIds } };
    });
  }, [worldId, entryId, updatePreferences]);
}
