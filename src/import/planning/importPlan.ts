import type { MutationContext } from '../../domain/mutations/mutation';
import type { Link, Membership, Relationship } from '../../domain/schemas/connectionSchemas';
import type { Entry } from '../../domain/schemas/entrySchemas';
import type { World, WorldCollections } from '../../domain/schemas/worldSchemas';
import type { Mapping } from '../mapping/mapping';
import type { EntryRegistry } from './entryRegistry';
import type { ReportedRow } from './rowReport';

/** In dependency order: a record references only its own collection and earlier ones. */
export const IMPORTED_COLLECTION_NAMES = [
  'locations',
  'characters',
  'organisations',
  'items',
  'events',
  'memberships',
  'links',
  'relationships',
  'chartPositions',
] as const;

export type ImportedRecords = Pick<WorldCollections, (typeof IMPORTED_COLLECTION_NAMES)[number]>;

export interface ImportedEntryRow {
  kind: 'entry';
  entry: Entry;
  connectedEntries: readonly Entry[];
}

export interface ImportedRelationshipRow {
  kind: 'relationship';
  relationship: Relationship;
  source: Entry;
  target: Entry;
}

export type ImportedRow = ImportedEntryRow | ImportedRelationshipRow;

/** Everything that an import changes, computed and validated before the commit. */
export interface ImportPlan {
  /** The world against which `records` were validated. */
  baseWorld: World;
  mapping: Mapping;
  /** The new records, and the new versions of `replacedRelationships`. */
  records: ImportedRecords;
  /** The one-way relationships of `baseWorld` that the import makes two-way. */
  replacedRelationships: readonly Relationship[];
  importedRows: readonly ImportedRow[];
  /** Each skipped or adjusted row, in file order. */
  report: readonly ReportedRow[];
}

export interface PlanningContext extends MutationContext {
  world: World;
  mapping: Mapping;
  registry: EntryRegistry;
}

/** The result of reading the data rows, apart from the new entries in the registry. */
export interface RowResults {
  importedRows: ImportedRow[];
  report: ReportedRow[];
  memberships: Membership[];
  links: Link[];
  relationships: Relationship[];
  replacedRelationships: Relationship[];
}

export function createRowResults(): RowResults {
  return {
    importedRows: [],
    report: [],
    memberships: [],
    links: [],
    relationships: [],
    replacedRelationships: [],
  };
}
