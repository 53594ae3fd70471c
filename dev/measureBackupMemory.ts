import { randomBytes } from 'node:crypto';

import { exportBackup } from '../src/backup/utils/exportBackup';
import { importBackup } from '../src/backup/utils/importBackup';
import { createImagePath } from '../src/domain/imagePaths';
import type { World } from '../src/domain/schemas/worldSchemas';
import type { Services } from '../src/services/services';
import { withHandle } from '../src/storage/archive/withHandle';
import { createWorldRepository } from '../src/storage/worldRepository';
import { withDiskServices } from './fakes/withDiskServices';
import { buildCharacter, buildWorld, TEST_WORLD_ID } from './testing/builders';
import { createPngImage } from './testing/createPngImage';

const IMAGE_COUNT = 500;
const BYTES_PER_MEGABYTE = 1_000_000;

async function createWorldWithImages({ documentFiles }: Services): Promise<World> {
  const imagePaths = Array.from({ length: IMAGE_COUNT }, (_, index) =>
    createImagePath(TEST_WORLD_ID, `image-${index}`, 'png'),
  );
  const padding = randomBytes(BYTES_PER_MEGABYTE);
  const image = Buffer.concat([createPngImage(), padding]);
  for (const imagePath of imagePaths) {
    await withHandle(documentFiles.openForWriting(imagePath), (output) => output.write(image));
  }
  return buildWorld({ characters: imagePaths.map((imagePath) => buildCharacter({ imagePath })) });
}

function formatMegabytes(byteCount: number): string {
  return `${Math.round(byteCount / BYTES_PER_MEGABYTE)} MB`;
}

/** Prints how far the peak resident memory grows during a backup and its import. */
async function measureBackupMemory(services: Services): Promise<void> {
  const world = await createWorldWithImages(services);
  const baselineBytes = process.memoryUsage.rss();

  function printPeakGrowth(label: string): void {
    const peakBytes = process.resourceUsage().maxRSS * 1024;
    console.log(`Peak memory growth ${label}: ${formatMegabytes(peakBytes - baselineBytes)}`);
  }

  const { file } = await exportBackup(services, world);
  const size = await services.cacheFiles.getSize(file.path);
  console.log(`Archive size: ${formatMegabytes(size ?? 0)}`);
  printPeakGrowth('after the export');
  await importBackup(services, createWorldRepository(services), { uri: file.uri, name: '', size });
  printPeakGrowth('after the import');
}

void withDiskServices(measureBackupMemory);
