import { useCurrentOverlay } from '../overlay/useOverlay';
import type { SaveResult } from '../state/useWorldUpdate';

/** Returns `closeIfSaved`, which closes the current overlay or sets the form's root error. */
export function useSaveResultHandler(
  setError: (name: 'root', error: { message: string }) => void,
): (result: SaveResult) => void {
  const { close } = useCurrentOverlay();
  return (result) => {
    if (result.isSaved) {
      close();
    } else {
      setError('root', { message: result.message });
    }
  };
}
