import { listLiveImagePaths } from '../../domain/imagePaths';
import { createYieldPoint, type TaskControl } from '../../domain/longTask';
import { listEntries } from '../../domain/queries/entryQueries';
import type { World } from '../../domain/schemas/worldSchemas';
import type { Services } from '../../services/services';
import type { ExportedFile } from '../../storage/archive/exportedFile';
import { selectArchiveImages } from '../../storage/archive/selectArchiveImages';
import { formatFileTime, writeTransferFile } from '../../storage/archive/transferFiles';
import { writeZipFile, ZIP_MIME_TYPE, type ZipWriter } from '../../storage/archive/writeZipFile';
import { assertWithinLimit, MAX_MEMBER_COUNT } from '../../storage/archive/zipLimits';
import { buildVaultIndex } from './vaultIndex';
import { writeVaultPages } from './writeVaultPages';

/** The home page and the timeline. */
const WORLD_PAGE_COUNT = 2;

interface MarkdownRequest {
  world: World;
  includesImages: boolean;
}

/** Writes `world`, without its trash, to the cache as a zipped vault. A failure leaves no file. */
export async function exportMarkdown(
  services: Services,
  { world, includesImages }: MarkdownRequest,
  control?: TaskControl,
): Promise<ExportedFile> {
  const imagePaths = includesImages ? listLiveImagePaths(world) : [];
  const fileCount =
    WORLD_PAGE_COUNT + listEntries(world).length + world.maps.length + imagePaths.length;
  assertWithinLimit('fileCount', fileCount, MAX_MEMBER_COUNT);

  const yieldPoint = createYieldPoint(control);
  const availableImagePaths = await selectArchiveImages(
    services.cacheFiles,
    imagePaths,
    (imagePath) => services.documentFiles.getSize(imagePath),
    yieldPoint,
  );
  const index = await buildVaultIndex(world, new Set(availableImagePaths), yieldPoint);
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
  const missingImageCount = imagePaths.length - availableImagePaths.length;
  return { file, mimeType: ZIP_MIME_TYPE, missingImageCount };
}
