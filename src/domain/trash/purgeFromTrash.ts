import { millisecondsInDay } from 'date-fns/constants';

import { clamp } from '../geometry';
import { TRASH_RETENTION_DAYS } from '../limits';
import { removeRecords } from '../mutations/recordMutations';
import type { TrashSubject } from '../schemas/trashSchemas';
import type { World } from '../schemas/worldSchemas';
import { listTrashSubjects, requiresAnyId } from './trashRecords';

function getExpiryTime(subject: TrashSubject): number {
  return subject.deletedAt + TRASH_RETENTION_DAYS * millisecondsInDay;
}

/** Returns the days until `subject` expires, rounded up; 0 if it has expired at `now`. */
export function getRemainingDayCount(subject: TrashSubject, now: number): number {
  const dayCount = Math.ceil((getExpiryTime(subject) - now) / millisecondsInDay);
  return clamp(dayCount, 0, TRASH_RETENTION_DAYS);
}

/** Permanently removes the trashed entries and maps in `subjectIds`, with their connections. */
export function purgeFromTrash(world: World, subjectIds: readonly string[]): World {
  const ids = new Set(subjectIds);
  return removeRecords(world, 'trashRecords', (trashRecord) => requiresAnyId(trashRecord, ids));
}

/** Returns `world` itself if no trash record has expired at `now`. */
export function purgeExpiredTrash(world: World, now: number): World {
  const expiredSubjects = listTrashSubjects(world).filter(
    (subject) => getExpiryTime(subject) < now,
  );
  return purgeFromTrash(
    world,
    expiredSubjects.map(({ record }) => record.id),
  );
}
