import { moveToTrash } from '../../domain/trash/moveToTrash';
import { restoreFromTrash } from '../../domain/trash/restoreFromTrash';
import { useUndoableUpdate } from './useUndoableUpdate';
import type { SaveResult } from './useWorldUpdate';

/** Returns a function that moves an entry or map to the trash and offers Undo in a toast. */
export function useUndoableDelete(): (subject: {
  id: string;
  name: string;
}) => Promise<SaveResult> {
  const updateWithUndo = useUndoableUpdate();
  return ({ id, name }) =>
    updateWithUndo({
      message: `Deleted ${name}`,
      apply: (world, { now }) => moveToTrash(world, [id], now),
      revert: (world) => restoreFromTrash(world, id),
    });
}
