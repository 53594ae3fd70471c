import { useOverlay } from '../overlay/useOverlay';
import { ImagePickerSheet, type ImagePickerOptions } from './ImagePickerSheet';

/** Returns `showImagePicker`, which stores a picked image in the open world. */
export function useImagePicker(): (options: ImagePickerOptions) => void {
  const showOverlay = useOverlay();
  return (options) => {
    showOverlay(<ImagePickerSheet {...options} />);
  };
}
