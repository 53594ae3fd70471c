import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '../services/documentServices';

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const result = await getDocumentAsync({
      // Providers disagree on the media type of ZIP and CSV files, and disable those not listed.
      type: '*/*',
      // Android would copy the file on the main thread.
      copyToCacheDirectory: false,
      base64: false,
    });
    const asset = result.assets?.[0];
    if (asset === undefined) {
      return null;
    }
    return { uri: asset.uri, name: asset.name, size: asset.size ?? null };
  },
};
