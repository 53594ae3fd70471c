import type { YieldPoint } from '../../domain/longTask';
import type { World } from '../../domain/schemas/worldSchemas';
import type { Services } from '../../services/services';
import { writeTransferFile } from '../../storage/archive/transferFiles';
import { isEntry } from '../utils/subjects';
import { BOOK_LIMITS, BookTooLargeError } from './bookLimits';
import type { BookOptions, BookSection } from './bookPlan';
import type { FontFace } from './bookStyles';
import { MAX_PORTRAIT_COUNT } from './renderChart';

/** The longest side in pixels: of the image of an entry, and of the cover or a map. */
const ENTRY_IMAGE_SIDE = 320;
const PAGE_IMAGE_SIDE = 1600;
const BYTES_PER_BASE64_CHARACTER = 0.75;

export interface FontAsset extends Omit<FontFace, 'dataUri'> {
  assetModule: number;
}

/** Returns the longest side at which the book needs each of its images, by `imagePath`. */
export function planImageSides(
  world: World,
  sections: readonly BookSection[],
  { includesEntryImages }: BookOptions,
): Map<string, number> {
  const subjects = sections.flatMap((section) =>
    section.id === 'chart' && section.entries.length <= MAX_PORTRAIT_COUNT
      ? section.entries
      : section.subjects,
  );
  const sidesByPath = new Map<string, number>();

  function addImage(imagePath: string | null, side: number): void {
    if (imagePath !== null) {
      sidesByPath.set(imagePath, Math.max(side, sidesByPath.get(imagePath) ?? 0));
    }
  }

  addImage(world.coverImagePath, PAGE_IMAGE_SIDE);
  for (const subject of subjects) {
    if (!isEntry(subject)) {
      addImage(subject.imagePath, PAGE_IMAGE_SIDE);
    } else if (includesEntryImages) {
      addImage(subject.imagePath, ENTRY_IMAGE_SIDE);
    }
  }
  return sidesByPath;
}

/** A `FileStore` reads only its own paths, so the file at `uri` passes through the cache. */
async function readDataUri(services: Services, uri: string, mimeType: string): Promise<string> {
  const { cacheFiles } = services;
  const file = await writeTransferFile(services, { baseName: 'asset', suffix: '.bin' }, (path) =>
    cacheFiles.copyFromUri(uri, path),
  );
  const base64 = await cacheFiles.readBase64(file.path).finally(file.remove);
  return `data:${mimeType};base64,${base64}`;
}

export async function loadFontFaces(
  services: Services,
  fonts: readonly FontAsset[],
): Promise<FontFace[]> {
  const fontFaces: FontFace[] = [];
  for (const { assetModule, weight, style } of fonts) {
    const uri = await services.loadAssetUri(assetModule);
    fontFaces.push({ weight, style, dataUri: await readDataUri(services, uri, 'font/ttf') });
  }
  return fontFaces;
}

/** Returns null if the file is missing or cannot be decoded. */
async function loadImageUri(
  services: Services,
  imagePath: string,
  maxSide: number,
): Promise<string | null> {
  const { documentFiles, imageProcessor, logError } = services;
  if ((await documentFiles.getSize(imagePath)) === null) {
    return null;
  }
  const image = await imageProcessor
    .encodeImage(documentFiles.getUri(imagePath), maxSide)
    .catch(logError);
  if (!image) {
    return null;
  }
  const mimeType = image.extension === 'png' ? 'image/png' : 'image/jpeg';
  return readDataUri(services, image.uri, mimeType).finally(() =>
    services.releaseTemporaryFile(image.uri).catch(logError),
  );
}

/** Returns downscaled data URIs by `imagePath`. Throws `BookTooLargeError` as soon as they exceed the limit. */
export async function loadImageUris(
  services: Services,
  sidesByPath: ReadonlyMap<string, number>,
  yieldPoint: YieldPoint,
): Promise<Map<string, string>> {
  const imageUris = new Map<string, string>();
  let imageBytes = 0;
  for (const [index, [imagePath, maxSide]] of [...sidesByPath].entries()) {
    await yieldPoint(index / sidesByPath.size);
    const dataUri = await loadImageUri(services, imagePath, maxSide);
    if (dataUri !== null) {
      imageUris.set(imagePath, dataUri);
      imageBytes += dataUri.length * BYTES_PER_BASE64_CHARACTER;
    }
    if (imageBytes > BOOK_LIMITS.imageBytes) {
      throw new BookTooLargeError('imageBytes');
    }
  }
  return imageUris;
}
