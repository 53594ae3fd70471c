import { InvalidWorldError } from '../../domain/errors';
import type { YieldPoint } from '../../domain/longTask';
import type { World } from '../../domain/schemas/worldSchemas';
import { runStepsInSlices } from '../../domain/steps';
import { parseWorldDocumentInSteps } from '../../domain/worldDocument';
import type { ReadHandle } from '../../services/fileStore';
import type { ZipMember } from '../../storage/archive/readZipDirectory';
import { readZipMember } from '../../storage/archive/readZipMember';
import { assertWithinLimit } from '../../storage/archive/zipLimits';
import { NotBackupError } from './backupErrors';
import { DATA_MEMBER_NAME, MAX_DATA_SIZE } from './backupFormat';

/** Finds data.json, also inside the directories that another program put around the backup. */
export function findDataMember(members: ReadonlyMap<string, ZipMember>): ZipMember {
  const topLevelMember = members.get(DATA_MEMBER_NAME);
  if (topLevelMember !== undefined) {
    return topLevelMember;
  }
  const nestedMembers = [...members.values()].filter(
    ({ name }) => name.endsWith(`/${DATA_MEMBER_NAME}`) && !name.startsWith('__MACOSX/'),
  );
  const [member] = nestedMembers;
  if (member === undefined || nestedMembers.length > 1) {
    throw new NotBackupError(`archive has ${nestedMembers.length} ${DATA_MEMBER_NAME} members`);
  }
  return member;
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (cause) {
    throw new InvalidWorldError(`${DATA_MEMBER_NAME} is not JSON in UTF-8`, { cause });
  }
}

/** Returns the validated world in `member`, with the ids and image paths of the archive. */
export async function readBackupData(
  input: ReadHandle,
  member: ZipMember,
  yieldPoint: YieldPoint,
): Promise<World> {
  assertWithinLimit(`size of ${member.name}`, member.size, MAX_DATA_SIZE);
  const bytes = new Uint8Array(member.size);
  let byteCount = 0;
  await readZipMember(input, member, (chunk) => {
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
    return yieldPoint(byteCount / member.size);
  });
  const document = parseJson(bytes);
  if (typeof document !== 'object' || document === null || !('schemaVersion' in document)) {
    throw new NotBackupError(`${member.name} has no schemaVersion`);
  }
  await yieldPoint();
  return runStepsInSlices(parseWorldDocumentInSteps(document), yieldPoint);
}
