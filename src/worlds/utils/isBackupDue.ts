import { millisecondsInDay } from 'date-fns/constants';

import type { WorldDetails } from '../../domain/schemas/worldSchemas';

const BACKUP_INTERVAL_DAYS = 14;

/** A world that was never exported counts from its creation. */
export function isBackupDue(
  world: WorldDetails,
  lastExportedAt: number | undefined,
  now: number,
): boolean {
  const referenceTime = lastExportedAt ?? world.createdAt;
  return (
    world.updatedAt > referenceTime &&
    now - referenceTime >= BACKUP_INTERVAL_DAYS * millisecondsInDay
  );
}
