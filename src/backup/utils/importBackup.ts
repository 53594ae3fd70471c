import { copyWorldInSteps } from '../../domain/copyWorld';
import {
  createYieldPoint,
  limitToPhase,
  type TaskControl,
  type YieldPoint,
} from '../../domain/longTask';
import type { World } from '../../domain/schemas/worldSchemas';
import { runStepsInSlices } from '../../domain/steps';
import type { PickedDocument } from '../../services/documentServices';
import type { ReadHandle } from '../../services/fileStore';
import type { Services } from '../../services/services';
import { assertFreeSpace } from '../../storage/archive/freeSpace';
import { readZipDirectory } from '../../storage/archive/readZipDirectory';
import { withPickedDocument } from '../../storage/archive/withPickedDocument';
import { assertWithinLimit, MAX_ARCHIVE_SIZE } from '../../storage/archive/zipLimits';
import type { WorldRepository } from '../../storage/worldRepositoryTypes';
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

async function importArchive(
  services: Services,
  repository: WorldRepository,
  input: ReadHandle,
  yieldPoint: YieldPoint,
): Promise<ImportedBackup> {
  const members = await readZipDirectory(input, yieldPoint);
  const dataMember = findDataMember(members);
  const sourceWorld = await readBackupData(input, dataMember, limitToPhase(yieldPoint, DATA_PHASE));
  const { world, imagePathMapping } = await runStepsInSlices(
    copyWorldInSteps(sourceWorld, services.createId),
    yieldPoint,
  );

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
export function importBackup(
  services: Services,
  repository: WorldRepository,
  document: PickedDocument,
  control?: TaskControl,
): Promise<ImportedBackup> {
  async function checkSize(size: number): Promise<void> {
    assertWithinLimit('document.size', size, MAX_ARCHIVE_SIZE);
    await assertFreeSpace(services.cacheFiles, size);
  }

  return withPickedDocument(services, document, checkSize, (input) =>
    importArchive(services, repository, input, createYieldPoint(control)),
  );
}
