import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { deviceDocumentPicker } from '../../src/device/deviceDocumentPicker';
import { deviceImagePicker } from '../../src/device/deviceImagePicker';
import { loadAssetUri } from '../../src/device/loadAssetUri';
import type { Services } from '../../src/services/services';
import { createBlobFileStore, getFileName } from './blobFileStore';
import {
  createDefaultConditions,
  reportFontScale,
  wrapFileStore,
  wrapKeyValueStore,
} from './deviceConditions';
import { createIndexedDbKeyValueStore, openIndexedDbFileStore } from './indexedDbStores';
import type { PreviewControls } from './previewControls';
import { previewImageProcessor } from './previewImageProcessor';

function downloadFile(uri: string): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = getFileName(uri);
  link.click();
}

/** Returns the services of the browser preview, in which a page reload is a restart. */
export async function createPreviewServices(): Promise<Services> {
  const conditions = createDefaultConditions();
  const controls: PreviewControls = {
    conditions,
    keyValueStore: createIndexedDbKeyValueStore(),
    documentFiles: await openIndexedDbFileStore(),
    systemSettingsOpenCount: 0,
  };
  window.previewControls = controls;
  await window.preparePreview?.();
  reportFontScale(conditions.fontScale);

  return {
    keyValueStore: wrapKeyValueStore(controls.keyValueStore, conditions),
    documentFiles: wrapFileStore(controls.documentFiles, conditions),
    cacheFiles: wrapFileStore(createBlobFileStore(), conditions),
    imagePicker: {
      ...deviceImagePicker,
      pickImage: async (source) =>
        conditions.isPermissionDenied ? { status: 'denied' } : deviceImagePicker.pickImage(source),
    },
    imageProcessor: previewImageProcessor,
    documentPicker: deviceDocumentPicker,
    shareSheet: { shareFile: async (uri) => downloadFile(uri) },
    directoryExporter: {
      async saveFile(uri) {
        downloadFile(uri);
        return 'saved';
      },
    },
    // A web page cannot print to a file, so the output contains the HTML itself.
    pdfPrinter: { printToFile: async (html) => URL.createObjectURL(new Blob([html])) },
    appVersion: Constants.expoConfig?.version ?? '',
    getTime: () => Date.now() + conditions.clockOffsetMs,
    createId: randomUUID,
    loadAssetUri,
    releaseTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    async openSystemSettings() {
      controls.systemSettingsOpenCount += 1;
    },
    playHaptic: () => {},
    // A web page has only keyboard focus, and moving that would blur an autofocused input.
    moveAccessibilityFocus: () => {},
    logError: console.error,
  };
}
