import { DiscardDialog } from './DiscardDialog';
import { useCurrentOverlay, useOverlay } from './useOverlay';

/** Returns a function that closes the current overlay, after a confirmation if `isDirty`. */
export function useGuardedClose(isDirty: boolean): () => void {
  const showOverlay = useOverlay();
  const { close } = useCurrentOverlay();
  return () => {
    if (isDirty) {
      showOverlay(<DiscardDialog onDiscard={close} />);
    } else {
      close();
    }
  };
}
