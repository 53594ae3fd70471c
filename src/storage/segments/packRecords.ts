import { COLLECTION_NAMES, type CollectionName } from '../../domain/schemas/worldSchemas';
import type { RecordGroups, WorldRecord } from './storedWorld';

/**
 * UTF-16 units of records per stored value. Android cannot read a value over about 2 MB, and a
 * one-record save rewrites the records of at most two values.
 */
const MAX_PACK_LENGTH = 130_000;

export interface RecordPack {
  records: RecordGroups;
  /** The members of a JSON object that has one array per collection. */
  jsonMembers: string;
}

interface PackBuffer {
  records: Partial<Record<CollectionName, WorldRecord[]>>;
  recordTexts: Partial<Record<CollectionName, string[]>>;
  length: number;
}

function toPack({ records, recordTexts }: PackBuffer): RecordPack {
  const members = COLLECTION_NAMES.map(
    (name) => `"${name}":[${recordTexts[name]?.join(',') ?? ''}]`,
  );
  return { records, jsonMembers: members.join(',') };
}

/**
 * Serialises each record once, passes every full pack to `writeFullPack`, and returns the rest.
 * A pack exceeds `MAX_PACK_LENGTH` only if it consists of one record.
 */
export async function packRecords(
  recordGroups: readonly RecordGroups[],
  writeFullPack: (pack: RecordPack) => Promise<void>,
): Promise<RecordPack> {
  let buffer: PackBuffer = { records: {}, recordTexts: {}, length: 0 };
  for (const groups of recordGroups) {
    for (const collectionName of COLLECTION_NAMES) {
      for (const record of groups[collectionName] ?? []) {
        const recordText = JSON.stringify(record);
        if (buffer.length > 0 && buffer.length + recordText.length > MAX_PACK_LENGTH) {
          await writeFullPack(toPack(buffer));
          buffer = { records: {}, recordTexts: {}, length: 0 };
        }
        (buffer.records[collectionName] ??= []).push(record);
        (buffer.recordTexts[collectionName] ??= []).push(recordText);
        buffer.length += recordText.length + 1;
      }
    }
  }
  return toPack(buffer);
}
