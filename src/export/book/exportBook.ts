import { createYieldPoint, limitToPhase, type TaskControl } from '../../domain/longTask';
import type { World } from '../../domain/schemas/worldSchemas';
import type { Services } from '../../services/services';
import type { ExportedFile } from '../../storage/archive/exportedFile';
import { assertFreeSpace } from '../../storage/archive/freeSpace';
import { formatFileTime, writeTransferFile } from '../../storage/archive/transferFiles';
import { loadFontFaces, loadImageUris, planImageSides, type FontAsset } from './bookAssets';
import { BOOK_LIMITS, BookTooLargeError, findExceededLimit } from './bookLimits';
import { listAvailableSections, selectSections, type BookOptions } from './bookPlan';
import { buildBookHtml } from './buildBookHtml';

const IMAGE_PHASE = { start: 0, end: 0.5 };
/** The printer takes the remaining time. It reports no progress and cannot be interrupted. */
const HTML_PHASE = { start: 0.5, end: 0.85 };

interface BookRequest {
  world: World;
  options: BookOptions;
  fonts: readonly FontAsset[];
}

/** Prints the book to a PDF file in the cache. Throws `BookTooLargeError`. A failure leaves no file. */
export async function exportBook(
  services: Services,
  { world, options, fonts }: BookRequest,
  control?: TaskControl,
): Promise<ExportedFile> {
  const sections = selectSections(listAvailableSections(world, options.tags), options);
  const exceededLimit = findExceededLimit(sections, options);
  if (exceededLimit !== null) {
    throw new BookTooLargeError(exceededLimit);
  }

  const yieldPoint = createYieldPoint(control);
  const imageSides = planImageSides(world, sections, options);
  const assets = {
    fontFaces: await loadFontFaces(services, fonts),
    imageUris: await loadImageUris(services, imageSides, limitToPhase(yieldPoint, IMAGE_PHASE)),
  };
  const html = await buildBookHtml(world, options, assets, limitToPhase(yieldPoint, HTML_PHASE));
  const documentBytes = new TextEncoder().encode(html).length;
  if (documentBytes > BOOK_LIMITS.documentBytes) {
    throw new BookTooLargeError('documentBytes');
  }
  await assertFreeSpace(services.cacheFiles, documentBytes);
  control?.reportProgress(HTML_PHASE.end);

  const suffix = ` world book ${formatFileTime(services.getTime())}.pdf`;
  const file = await writeTransferFile(services, { baseName: world.name, suffix }, async (path) => {
    const pdfUri = await services.pdfPrinter.printToFile(html);
    await services.cacheFiles
      .copyFromUri(pdfUri, path)
      .finally(() => services.releaseTemporaryFile(pdfUri).catch(services.logError));
    await yieldPoint(1);
  });
  return {
    file,
    mimeType: 'application/pdf',
    missingImageCount: imageSides.size - assets.imageUris.size,
  };
}
