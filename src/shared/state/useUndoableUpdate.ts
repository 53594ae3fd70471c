import type { WorldMutation } from '../../domain/mutations/mutation';
import { showToast } from '../overlay/showToast';
import { useWorldUpdate, type SaveResult } from './useWorldUpdate';

interface UndoableChange {
  /** The text of the toast. */
  message: string;
  apply: WorldMutation;
  revert: WorldMutation;
}

/** Returns a function that saves a change and then offers Undo in a toast. */
export function useUndoableUpdate(): (change: UndoableChange) => Promise<SaveResult> {
  const updateWorld = useWorldUpdate();
  return async ({ message, apply, revert }) => {
    const result = await updateWorld(apply);
    if (result.isSaved) {
      showToast({ message, action: { label: 'Undo', onPress: () => updateWorld(revert) } });
    }
    return result;
  };
}
