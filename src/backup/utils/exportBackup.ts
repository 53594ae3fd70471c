import { listLiveImagePaths } from '../../domain/imagePaths';
import { MAX_MAP_IMAGE_SIDE } from '../../domain/limits';
import { createYieldPoint, type TaskControl } from '../../domain/longTask';
import type { World } from '../../domain/schemas/worldSchemas';
import type { Services } from '../../services/services';
import type { ExportedFile } from '../../storage/archive/exportedFile';
import { selectArchiveImages } from '../../storage/archive/selectArchiveImages';
import { formatFileTime, writeTransferFile } from '../../storage/archive/transferFiles';
import { writeZipFile, ZIP_MIME_TYPE, type ZipWriter } from '../../storage/archive/writeZipFile';
import { assertWithinLimit } from '../../storage/archive/zipLimits';
import { DATA_MEMBER_NAME, MAX_DATA_SIZE, toArchiveImagePath } from './backupFormat';
import { readImageSize } from './readImageSize';
import { countExportedRecords, serializeBackupData } from './serializeBackupData';

/** For progress: a typical image has about as many bytes as this many records. */
const RECORDS_PER_IMAGE = 500;

/** Returns the file size, or null if the image is missing or unreadable, or an import would refuse it. */
async function getExportableSize(
  { documentFiles: files, logError }: Services,
  imagePath: string,
): Promise<number | null> {
  const fileSize = await files.getSize(imagePath);
  const imageSize =
    fileSize === null ? null : await readImageSize(files, imagePath).catch(logError);
  if (!imageSize || Math.max(imageSize.width, imageSize.height) > MAX_MAP_IMAGE_SIDE) {
    return null;
  }
  return fileSize;
}

/** Writes a backup of `world`, without its trash, to the cache. A failure leaves no file. */
export async function exportBackup(
  services: Services,
  world: World,
  control?: TaskControl,
): Promise<ExportedFile> {
  const { documentFiles, cacheFiles } = services;
  const yieldPoint = createYieldPoint(control);

  const referencedPaths = listLiveImagePaths(world);
  const imagePaths = await selectArchiveImages(
    cacheFiles,
    referencedPaths,
    (imagePath) => getExportableSize(services, imagePath),
    yieldPoint,
  );

  const totalWork = countExportedRecords(world) + imagePaths.length * RECORDS_PER_IMAGE;
  let completedWork = 0;

  function reportProgress(): Promise<void> {
    return yieldPoint(completedWork / Math.max(1, totalWork));
  }

  async function addMembers(zip: ZipWriter): Promise<void> {
    const textParts = serializeBackupData(world, () => (completedWork += 1));
    const dataSize = await zip.addTextParts(DATA_MEMBER_NAME, textParts);
    assertWithinLimit('dataSize', dataSize, MAX_DATA_SIZE);
    for (const imagePath of imagePaths) {
      await zip.addFile(toArchiveImagePath(imagePath), documentFiles, imagePath);
      completedWork += RECORDS_PER_IMAGE;
    }
  }

  const suffix = ` backup ${formatFileTime(services.getTime())}.zip`;
  const file = await writeTransferFile(services, { baseName: world.name, suffix }, (path) =>
    writeZipFile(cacheFiles, path, reportProgress, addMembers),
  );
  const missingImageCount = referencedPaths.length - imagePaths.length;
  return { file, mimeType: ZIP_MIME_TYPE, missingImageCount };
}
