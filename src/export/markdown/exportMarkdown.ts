import { listLiveImagePaths } from '../../domain/imagePaths';
import { createYieldPoint, type TaskControl, type YieldPoint } from '../../domain/longTask';
import { listEntries } from '../../domain/queries/entryQueries';
import type { World } from '../../domain/schemas/worldSchemas';
import type { Services } from '../../services/services';
import { assertFreeSpace } from '../../storage/archive/freeSpace';
import { formatFileTime, writeTransferFile } from '../../storage/archive/transferFiles';
import { writeZipFile, type ZipWriter } from '../../storage/archive/writeZipFile';
import {
  assertWithinLimit,
  MAX_ARCHIVE_SIZE,
  MAX_MEMBER_COUNT,
} from '../../storage/archive/zipLimits';
import type { ExportedFile } from '../exportedFile';
import { buildVaultIndex } from './vaultIndex';
import { writeVaultPages } from './writeVaultPages';

/** The home page and the timeline. */
const WORLD_PAGE_COUNT = 2;

/** Returns the `imagePaths` that have a file. Throws if the archive or the disk cannot hold them. */
async function findAvailableImages(
  { documentFiles, cacheFiles }: Services,
  imagePaths: readonly string[],
  yieldPoint: YieldPoint,
): Promise<Set<string>> {
  const availablePaths = new Set<string>();
  let totalImageSize = 0;
  for (const imagePath of imagePaths) {
    const fileSize = await documentFiles.getSize(imagePath);
    if (fileSize !== null) {
      availablePaths.add(imagePath);
      totalImageSize += fileSize;
    }
    await yieldPoint();
  }
  assertWithinLimit('totalImageSize', totalImageSize, MAX_ARCHIVE_SIZE);
  await assertFreeSpace(cacheFiles, totalImageSize);
  return availablePaths;
}

/** Writes `world`, without its trash, to the cache as a zipped vault. A failure leaves no file. */
export async function exportMarkdown(
  services: Services,
  world: World,
  control?: TaskControl,
  { includesImages } = { includesImages: true },
): Promise<ExportedFile> {
  const imagePaths = includesImages ? listLiveImagePaths(world) : [];
  const fileCount =
    WORLD_PAGE_COUNT + listEntries(world).length + world.maps.length + imagePaths.length;
  assertWithinLimit('fileCount', fileCount, MAX_MEMBER_COUNT);

  const yieldPoint = createYieldPoint(control);
  const availableImagePaths = await findAvailableImages(services, imagePaths, yieldPoint);
  const index = await buildVaultIndex(world, availableImagePaths, yieldPoint);
  let writtenCount = 0;

  function reportProgress(): Promise<void> {
    return yieldPoint(writtenCount / fileCount);
  }

  async function addMembers(zip: ZipWriter): Promise<void> {
    function addPage(path: string, text: string): Promise<void> {
      writtenCount += 1;
      return zip.addText(path, text);
    }

    await writeVaultPages(index, addPage, reportProgress);
    for (const [imagePath, vaultPath] of index.imagePaths) {
      await zip.addFile(vaultPath, services.documentFiles, imagePath);
      writtenCount += 1;
    }
  }

  const suffix = ` Markdown ${formatFileTime(services.getTime())}.zip`;
  const file = await writeTransferFile(services, { baseName: world.name, suffix }, (path) =>
    writeZipFile(services.cacheFiles, path, reportProgress, addMembers),
  );
  const missingImageCount = imagePaths.length - availableImagePaths.size;
  return { file, mimeType: 'application/zip', missingImageCount };
}
