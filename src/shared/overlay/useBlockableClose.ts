import { useCurrentOverlay } from './useOverlay';

/** Returns a function that closes the current overlay, and does nothing while `isBlocked`. */
export function useBlockableClose(isBlocked: boolean): () => void {
  const { close } = useCurrentOverlay();
  return () => {
    if (!isBlocked) {
      close();
    }
  };
}
