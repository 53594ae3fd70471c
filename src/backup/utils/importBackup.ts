import { copyWorld } from '../../domain/copyWorld';
import { createYieldPoint, type TaskControl, type YieldPoint } from '../../domain/longTask';
import type { World } from '../../domain/schemas/worldSchemas';
import type { PickedDocument } from '../../services/documentServices';
import type { ReadHandle } from '../../services/fileStore';
import type { Services } from '../../services/services';
import { readZipDirectory } from '../../storage/archive/readZipDirectory';
import { writeTransferFile, type TransferFile } from '../../storage/archive/transferFiles';
import { assertWithinLimit, MAX_ARCHIVE_SIZE } from '../../storage/archive/zipLimits';
import type { WorldRepository } from '../../storage/worldRepositoryTypes';
import { assertFreeSpace } from './backupErrors';
import { DATA_MEMBER_NAME } from './backupFormat';
import { extractImages, getTotalSize } from './extractImages';
import { findDataMember, readBackupData } from './readBackupData';

/** The ranges of the progress bar. The remainder belongs to the save. */
const DATA_PHASE = { start: 0, end: 0.3 };
const IMAGE_PHASE = { start: 0.3, end: 0.95 };
/** The records are stored in the database and in the first snapshot. */
const STORED_DATA_COPY_COUNT = 2;

export interface ImportedBackup {
  world: World;
  /** The number of referenced images that the archive does not contain. */
  missingImageCount: number;
}

function limitToPhase(yieldPoint: YieldPoint, { start, end }: typeof DATA_PHASE): YieldPoint {
  return (fraction = 1) => yieldPoint(start + fraction * (end - start));
}

/** A picked document cannot be read by offset, so it is copied to the cache first. */
async function copyToCache(services: Services, document: PickedDocument): Promise<TransferFile> {
  try {
    assertWithinLimit('document.size', document.size ?? 0, MAX_ARCHIVE_SIZE);
    await assertFreeSpace(services.cacheFiles, document.size ?? 0);
    return await writeTransferFile(services, { baseName: 'import', suffix: '.zip' }, (path) =>
      services.cacheFiles.copyFromUri(document.uri, path),
    );
  } finally {
    await services.releaseTemporaryFile(document.uri).catch(services.logError);
  }
}

async function importArchive(
  services: Services,
  repository: WorldRepository,
  input: ReadHandle,
  yieldPoint: YieldPoint,
): Promise<ImportedBackup> {
  const members = await readZipDirectory(input, yieldPoint);
  const dataMember = findDataMember(members);
  const sourceWorld = await readBackupData(input, dataMember, limitToPhase(yieldPoint, DATA_PHASE));
  await yieldPoint();
  const { world, imagePathMapping } = copyWorld(sourceWorld, services.createId);

  const rootDirectory = dataMember.name.slice(0, -DATA_MEMBER_NAME.length);
  const extractions = [...imagePathMapping].flatMap(([archivePath, targetPath]) => {
    const member = members.get(rootDirectory + archivePath);
    return member === undefined ? [] : { member, targetPath };
  });
  const totalImageSize = getTotalSize(extractions);
  assertWithinLimit('totalImageSize', totalImageSize, MAX_ARCHIVE_SIZE);
  await assertFreeSpace(
    services.documentFiles,
    totalImageSize + dataMember.size * STORED_DATA_COPY_COUNT,
  );

  await yieldPoint();
  await repository.addWorld(world, () =>
    extractImages(
      input,
      services.documentFiles,
      extractions,
      limitToPhase(yieldPoint, IMAGE_PHASE),
    ),
  );
  return { world, missingImageCount: imagePathMapping.size - extractions.length };
}

/** Adds the backup in `document` as a new world with new ids. A failure changes nothing. */
export async function importBackup(
  services: Services,
  repository: WorldRepository,
  document: PickedDocument,
  control?: TaskControl,
): Promise<ImportedBackup> {
  const archive = await copyToCache(services, document);
  try {
    const input = await services.cacheFiles.openForReading(archive.path);
    try {
      return await importArchive(services, repository, input, createYieldPoint(control));
    } finally {
      // The world may already be committed, so a failure to close must not fail the import.
      await input.close().catch(services.logError);
    }
  } finally {
    await archive.remove();
  }
}
