import type { CollectionName, RecordByCollection, World } from '../../domain/schemas/worldSchemas';

export type WorldRecord = RecordByCollection[CollectionName];

/** The records that one stored value holds. They are the same objects as those of the world. */
export type RecordGroups = Partial<Record<CollectionName, readonly WorldRecord[]>>;

export interface Segment {
  key: string;
  records: RecordGroups;
}

/** A committed world with the distribution of its records over the root and the segments. */
export interface StoredWorld {
  world: World;
  rootText: string;
  rootRecords: RecordGroups;
  segments: readonly Segment[];
}
