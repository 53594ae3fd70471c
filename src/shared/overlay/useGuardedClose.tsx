import { DiscardDialog } from './DiscardDialog';
import { useCurrentOverlay, useOverlay } from './useOverlay';

/** Returns a function that closes the current overlay, after a confirmation if `isDirty`. */
export function useGuardedClose(isDirty: boolean, onDiscard?: () => void): () => void {
  const showOverlay = useOverlay();
  const { close } = useCurrentOverlay();

  function discardChanges(): void {
    onDiscard?.();
    close();
  }

  return () => {
    if (isDirty) {
      showOverlay(<DiscardDialog onDiscard={discardChanges} />);
    } else {
      discardChanges();
    }
  };
}
