import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { AccessibilityInfo, Linking, Platform, type HostInstance } from 'react-native';

import type { HapticEvent, Services } from '../services/services';
import { deviceDirectoryExporter } from './deviceDirectoryExporter';
import { deviceDocumentPicker } from './deviceDocumentPicker';
import { createDeviceFileStore } from './deviceFileStore';
import { deviceImagePicker } from './deviceImagePicker';
import { deviceImageProcessor } from './deviceImageProcessor';
import { devicePdfPrinter } from './devicePdfPrinter';
import { loadAssetUri } from './loadAssetUri';

const IMPACT_STYLE_BY_EVENT: Record<HapticEvent, ImpactFeedbackStyle> = {
  pickUp: ImpactFeedbackStyle.Medium,
  drop: ImpactFeedbackStyle.Light,
};

function logError(error: unknown): void {
  console.error(error);
}

function playHaptic(event: HapticEvent): void {
  impactAsync(IMPACT_STYLE_BY_EVENT[event]).catch(logError);
}

function moveAccessibilityFocus(element: HostInstance): void {
  // React Native logs an error for an unmounted element, such as an item of a closed menu.
  if (element.isConnected) {
    AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
  }
}

async function releaseTemporaryFile(uri: string): Promise<void> {
  // A content:// URI from Android's document picker is the user's original, not a copy.
  if (!uri.startsWith('file://')) {
    return;
  }
  const file = new File(uri);
  if (file.exists) {
    file.delete();
  }
}

export function createDeviceServices(): Services {
  return {
    keyValueStore: AsyncStorage,
    documentFiles: createDeviceFileStore(Paths.document),
    cacheFiles: createDeviceFileStore(Paths.cache),
    imagePicker: deviceImagePicker,
    imageProcessor: deviceImageProcessor,
    documentPicker: deviceDocumentPicker,
    shareSheet: { shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }) },
    directoryExporter: Platform.OS === 'android' ? deviceDirectoryExporter : null,
    pdfPrinter: devicePdfPrinter,
    appVersion: Constants.expoConfig?.version ?? '',
    getTime: Date.now,
    createId: randomUUID,
    loadAssetUri,
    releaseTemporaryFile,
    openSystemSettings: () => Linking.openSettings(),
    playHaptic,
    moveAccessibilityFocus,
    logError,
  };
}
