import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';

import type { ImagePicker } from '../services/imageServices';

/** `quality: 1` copies the original file; a lower value decodes it at full size. */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

export const deviceImagePicker: ImagePicker = {
  async pickImage(source) {
    const isCamera = source === 'camera';
    const permission = isCamera
      ? await requestCameraPermissionsAsync()
      : await requestMediaLibraryPermissionsAsync();
    if (!permission.granted) {
      return { status: 'denied' };
    }
    const result = isCamera
      ? await launchCameraAsync(PICKER_OPTIONS)
      : await launchImageLibraryAsync(PICKER_OPTIONS);
    const uri = result.assets?.[0]?.uri;
    return uri === undefined ? { status: 'cancelled' } : { status: 'picked', uri };
  },

  async takePendingImageUri() {
    const result = await getPendingResultAsync();
    if (!result || 'code' in result) {
      return null;
    }
    return result.assets?.[0]?.uri ?? null;
  },
};
