import type { DocumentPicker, PickedDocument } from '../../src/services/documentServices';
import type {
  ImagePicker,
  ImagePickResult,
  ImageProcessor,
} from '../../src/services/imageServices';

/** Stores `content` outside the app's directories and returns its URI. */
type CreateTemporaryFile = (content: Uint8Array | string) => string;

/** The content of a fake image file is this description as JSON. */
interface FakeImage {
  width: number;
  height: number;
  hasTransparency: boolean;
}

const DEFAULT_IMAGE: FakeImage = { width: 1200, height: 800, hasTransparency: false };

export interface FakeImagePicker extends ImagePicker {
  /** Makes the next `pickImage` call return an image. Without this, the user cancels. */
  chooseImage(image?: Partial<FakeImage>): void;
  setPermissionDenied(isDenied: boolean): void;
  /** Sets the image that the next `takePendingImageUri` call returns. */
  setPendingImage(image?: Partial<FakeImage>): void;
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** Makes the next `pickDocument` call return this file. Without this, the user cancels. */
  chooseDocument(name: string, content: Uint8Array | string): void;
}

export function createFakeImagePicker(createTemporaryFile: CreateTemporaryFile): FakeImagePicker {
  const results: ImagePickResult[] = [];
  const pendingUris: string[] = [];
  let isPermissionDenied = false;

  function createImageFile(image?: Partial<FakeImage>): string {
    return createTemporaryFile(JSON.stringify({ ...DEFAULT_IMAGE, ...image }));
  }

  return {
    chooseImage(image) {
      results.push({ status: 'picked', uri: createImageFile(image) });
    },
    setPermissionDenied(isDenied) {
      isPermissionDenied = isDenied;
    },
    setPendingImage(image) {
      pendingUris.push(createImageFile(image));
    },
    async pickImage() {
      if (isPermissionDenied) {
        return { status: 'denied' };
      }
      return results.shift() ?? { status: 'cancelled' };
    },
    takePendingImageUri: async () => pendingUris.shift() ?? null,
  };
}

/** Encodes the files of `createFakeImagePicker`, and rejects any other file as undecodable. */
export function createFakeImageProcessor(
  readUri: (uri: string) => Uint8Array,
  createTemporaryFile: CreateTemporaryFile,
): ImageProcessor {
  return {
    async encodeImage(sourceUri, maxSide) {
      const source: FakeImage = JSON.parse(Buffer.from(readUri(sourceUri)).toString());
      const scale = Math.min(1, maxSide / Math.max(source.width, source.height));
      const width = Math.round(source.width * scale);
      const height = Math.round(source.height * scale);
      return {
        uri: createTemporaryFile(JSON.stringify({ ...source, width, height })),
        width,
        height,
        extension: source.hasTransparency ? 'png' : 'jpg',
      };
    },
  };
}

export function createFakeDocumentPicker(
  createTemporaryFile: CreateTemporaryFile,
): FakeDocumentPicker {
  const documents: PickedDocument[] = [];
  return {
    chooseDocument(name, content) {
      documents.push({ uri: createTemporaryFile(content), name, size: Buffer.byteLength(content) });
    },
    pickDocument: async () => documents.shift() ?? null,
  };
}
