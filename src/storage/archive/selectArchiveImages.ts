import type { YieldPoint } from '../../domain/longTask';
import type { FileStore } from '../../services/fileStore';
import { assertFreeSpace } from './freeSpace';
import { assertWithinLimit, MAX_ARCHIVE_SIZE } from './zipLimits';

/**
 * Returns the `imagePaths` for which `getFileSize` is not null. Throws if an archive in `cacheFiles`
 * cannot hold them.
 */
export async function selectArchiveImages(
  cacheFiles: FileStore,
  imagePaths: readonly string[],
  getFileSize: (imagePath: string) => Promise<number | null>,
  yieldPoint: YieldPoint,
): Promise<string[]> {
  const selectedPaths: string[] = [];
  let totalImageSize = 0;
  for (const imagePath of imagePaths) {
    const fileSize = await getFileSize(imagePath);
    if (fileSize !== null) {
      selectedPaths.push(imagePath);
      totalImageSize += fileSize;
    }
    await yieldPoint();
  }
  assertWithinLimit('totalImageSize', totalImageSize, MAX_ARCHIVE_SIZE);
  await assertFreeSpace(cacheFiles, totalImageSize);
  return selectedPaths;
}
