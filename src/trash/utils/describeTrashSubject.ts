import { ENTRY_TYPE_DEFINITIONS } from '../../domain/entryTypes';
import { memoizeByReference } from '../../domain/memoize';
import type { TrashRecord, TrashSubject } from '../../domain/schemas/trashSchemas';
import { formatCount } from '../../domain/text';
import { isTrashSubject, listRequiredIds } from '../../domain/trash/trashRecords';

const countConnectionsById = memoizeByReference((trashRecords: readonly TrashRecord[]) => {
  const counts = new Map<string, number>();
  trashRecords
    .filter((trashRecord) => !isTrashSubject(trashRecord) && trashRecord.kind !== 'chartPosition')
    .flatMap(listRequiredIds)
    .forEach((id) => counts.set(id, (counts.get(id) ?? 0) + 1));
  return counts;
});

/** Returns for example "Map" or "Character · 5 connections". */
export function describeTrashSubject(
  subject: TrashSubject,
  trashRecords: readonly TrashRecord[],
): string {
  const typeLabel =
    subject.kind === 'map' ? 'Map' : ENTRY_TYPE_DEFINITIONS[subject.record.type].label;
  const connectionCount = countConnectionsById(trashRecords).get(subject.record.id);
  return connectionCount
    ? `${typeLabel} · ${formatCount(connectionCount, 'connection')}`
    : typeLabel;
}
