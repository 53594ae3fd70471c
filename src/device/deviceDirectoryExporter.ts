import { Directory, File } from 'expo-file-system';

import type { DirectoryExporter } from '../services/documentServices';

/** The code of Android's `PickerCancelledException`. */
const PICKER_CANCELLED_CODE = 'ERR_PICKER_CANCELLED';

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === PICKER_CANCELLED_CODE) {
      return null;
    }
    throw error;
  }
}

export const deviceDirectoryExporter: DirectoryExporter = {
  async saveFile(uri) {
    const directory = await pickDirectory();
    if (directory === null) {
      return 'cancelled';
    }
    await new File(uri).copy(directory);
    return 'saved';
  },
};
