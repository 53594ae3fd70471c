import { useState, type ReactElement } from 'react';

import { findEntry } from '../../domain/queries/entryQueries';
import type { Entry } from '../../domain/schemas/entrySchemas';
import type { World } from '../../domain/schemas/worldSchemas';
import type { StackScreenProps } from '../../shared/navigation/routes';
import { useAppNavigation } from '../../shared/state/appContext';
import { useUndoableDelete } from '../../shared/state/useUndoableDelete';
import { useWorld, WorldContext } from '../../shared/state/useWorld';
import { EntryDetail } from './EntryDetail';
import { MissingEntry } from './MissingEntry';
import { useRecentEntryRecording } from './useRecentEntryRecording';

export function EntryDetailScreen({ route }: StackScreenProps<'EntryDetail'>): ReactElement {
  const { entryId } = route.params;
  const currentWorld = useWorld();
  const navigation = useAppNavigation();
  const deleteWithUndo = useUndoableDelete();
  // Keeps the entry on screen from the commit of its deletion until the screen has closed.
  const [worldBeforeDeletion, setWorldBeforeDeletion] = useState<World | null>(null);
  useRecentEntryRecording(currentWorld.id, entryId);

  async function deleteEntry(deletedEntry: Entry): Promise<void> {
    setWorldBeforeDeletion(currentWorld);
    const { isSaved } = await deleteWithUndo(deletedEntry);
    if (isSaved) {
      navigation.goBack();
    } else {
      setWorldBeforeDeletion(null);
    }
  }

  const world = worldBeforeDeletion ?? currentWorld;
  const entry = findEntry(world, entryId);
  if (!entry) {
    return <MissingEntry entryId={entryId} />;
  }
  return (
    <WorldContext value={world}>
      <EntryDetail entry={entry} onDelete={() => deleteEntry(entry)} />
    </WorldContext>
  );
}
