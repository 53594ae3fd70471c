import { moveToTrash } from '../../domain/trash/moveToTrash';
import { restoreFromTrash } from '../../domain/trash/restoreFromTrash';
import { showToast } from '../overlay/showToast';
import { useWorldUpdate, type SaveResult } from './useWorldUpdate';

/** Returns a function that moves an entry or map to the trash and offers Undo in a toast. */
export function useUndoableDelete(): (subject: {
  id: string;
  name: string;
}) => Promise<SaveResult> {
  const updateWorld = useWorldUpdate();
  return async ({ id, name }) => {
    const result = await updateWorld((world, { now }) => moveToTrash(world, [id], now));
    if (result.isSaved) {
      showToast({
        message: `Deleted ${name}`,
        action: {
          label: 'Undo',
          onPress: () => updateWorld((world) => restoreFromTrash(world, id)),
        },
      });
    }
    return result;
  };
}
