import type { HapticEvent, Services } from '../../src/services/services';
import { createIdSequence, TEST_TIME } from '../testing/builders';
import {
  createFakeDocumentPicker,
  createFakeImagePicker,
  createFakeImageProcessor,
  type FakeDocumentPicker,
  type FakeImagePicker,
} from './fakePickers';
import { createMemoryFileStore, readFileByUri, type MemoryFileStore } from './memoryFileStore';
import { createMemoryKeyValueStore, type MemoryKeyValueStore } from './memoryKeyValueStore';

/** A copy of a file at the time it left the app. */
interface ExportedFile {
  uri: string;
  name: string;
  bytes: Uint8Array;
}

export interface FakeServices extends Services {
  keyValueStore: MemoryKeyValueStore;
  documentFiles: MemoryFileStore;
  cacheFiles: MemoryFileStore;
  imagePicker: FakeImagePicker;
  documentPicker: FakeDocumentPicker;
  /** The unreleased outputs of the pickers, the image processor and the PDF printer. */
  temporaryFiles: MemoryFileStore;
  sharedFiles: (ExportedFile & { mimeType: string })[];
  /** The files passed to `directoryExporter`. */
  savedFiles: ExportedFile[];
  printedHtml: string[];
  hapticEvents: HapticEvent[];
  loggedErrors: unknown[];
  getSystemSettingsOpenCount: () => number;
  setTime: (time: number) => void;
  advanceTime: (milliseconds: number) => void;
}

const TEMPORARY_ROOT_URI = 'file:///temporary/';

/** Returns an in-memory device. To simulate a restart, pass the same instance to a new app. */
export function createFakeServices(): FakeServices {
  const filesByUri = new Map<string, Uint8Array>();
  const temporaryFiles = createMemoryFileStore(TEMPORARY_ROOT_URI, filesByUri);
  const assetFiles = createMemoryFileStore('file:///assets/', filesByUri);
  const createTemporaryName = createIdSequence('file');
  let currentTime = TEST_TIME;
  let systemSettingsOpenCount = 0;

  function readUri(uri: string): Uint8Array {
    return readFileByUri(filesByUri, uri);
  }

  function readExportedFile(uri: string): ExportedFile {
    return { uri, name: uri.slice(uri.lastIndexOf('/') + 1), bytes: readUri(uri) };
  }

  function createTemporaryFile(content: Uint8Array | string): string {
    const name = createTemporaryName();
    temporaryFiles.writeBytes(name, Buffer.from(content));
    return temporaryFiles.getUri(name);
  }

  const services: FakeServices = {
    keyValueStore: createMemoryKeyValueStore(),
    documentFiles: createMemoryFileStore('file:///documents/', filesByUri),
    cacheFiles: createMemoryFileStore('file:///cache/', filesByUri),
    temporaryFiles,
    imagePicker: createFakeImagePicker(createTemporaryFile),
    imageProcessor: createFakeImageProcessor(readUri, createTemporaryFile),
    documentPicker: createFakeDocumentPicker(createTemporaryFile),
    sharedFiles: [],
    shareSheet: {
      async shareFile(uri, mimeType) {
        services.sharedFiles.push({ ...readExportedFile(uri), mimeType });
      },
    },
    savedFiles: [],
    directoryExporter: {
      async saveFile(uri) {
        services.savedFiles.push(readExportedFile(uri));
        return 'saved';
      },
    },
    printedHtml: [],
    pdfPrinter: {
      async printToFile(html) {
        services.printedHtml.push(html);
        return createTemporaryFile('%PDF-1.7');
      },
    },
    appVersion: '1.0.0',
    getTime: () => currentTime,
    setTime(time) {
      currentTime = time;
    },
    advanceTime(milliseconds) {
      currentTime += milliseconds;
    },
    createId: createIdSequence(),
    async loadAssetUri(assetModule) {
      const name = createTemporaryName();
      await assetFiles.writeText(name, JSON.stringify({ assetModule }));
      return assetFiles.getUri(name);
    },
    async releaseTemporaryFile(uri) {
      if (uri.startsWith(TEMPORARY_ROOT_URI)) {
        filesByUri.delete(uri);
      }
    },
    getSystemSettingsOpenCount: () => systemSettingsOpenCount,
    async openSystemSettings() {
      systemSettingsOpenCount += 1;
    },
    hapticEvents: [],
    playHaptic(event) {
      services.hapticEvents.push(event);
    },
    moveAccessibilityFocus: () => {},
    loggedErrors: [],
    logError(error) {
      services.loggedErrors.push(error);
    },
  };
  return services;
}
