import type { YieldPoint } from '../../domain/longTask';
import type { Entry } from '../../domain/schemas/entrySchemas';
import { formatNumber } from '../../domain/text';
import { MAX_NEW_RECORD_COUNT } from '../utils/importLimits';
import { createLimitError } from '../utils/spreadsheetErrors';
import type { EntryDraft } from './entryDraft';
import type { PlanningContext, RowResults } from './importPlan';
import { quoteText } from './rowReport';

/** Maps the id of each placed entry to the id of any location that contains it. */
type AncestorIds = Map<string, string>;

/** Shortens the path that it walks, so that a long chain of locations is not quadratic. */
function findOutermostId(ancestorIds: AncestorIds, locationId: string): string {
  const visitedIds: string[] = [];
  let outermostId = locationId;
  let ancestorId = ancestorIds.get(outermostId);
  while (ancestorId !== undefined) {
    visitedIds.push(outermostId);
    outermostId = ancestorId;
    ancestorId = ancestorIds.get(outermostId);
  }
  visitedIds.forEach((visitedId) => ancestorIds.set(visitedId, outermostId));
  return outermostId;
}

/** Returns false, and changes nothing, if `location` is `entry` or is inside it. */
function setLocation(entry: Entry, location: Entry, ancestorIds: AncestorIds): boolean {
  if (findOutermostId(ancestorIds, location.id) === entry.id) {
    return false;
  }
  ancestorIds.set(entry.id, location.id);
  entry.locationId = location.id;
  return true;
}

/** Adds the membership or link that `owner` can hold to `other`. Returns false if there is none. */
function addConnection(
  owner: Entry,
  other: Entry,
  { memberships, links }: RowResults,
  { createId }: PlanningContext,
): boolean {
  const { id: ownerId, worldId } = owner;
  if (owner.type === 'organisation' && other.type === 'character') {
    memberships.push({
      id: createId(),
      worldId,
      organisationId: ownerId,
      characterId: other.id,
      role: '',
      fromYear: null,
      toYear: null,
    });
    return true;
  }
  const isLinkSource = owner.type === 'item' || owner.type === 'event';
  if (isLinkSource && other.type !== 'event' && other.type !== 'location') {
    links.push({
      id: createId(),
      worldId,
      fromType: owner.type,
      fromId: ownerId,
      toType: other.type,
      toId: other.id,
    });
    return true;
  }
  return false;
}

function assertRecordCount({ memberships, links }: RowResults, context: PlanningContext): void {
  const recordCount = context.registry.newEntries.length + memberships.length + links.length;
  if (recordCount > MAX_NEW_RECORD_COUNT) {
    throw createLimitError(`${formatNumber(MAX_NEW_RECORD_COUNT)} entries and connections`);
  }
}

/** Resolves the references of `drafts`, and appends their connections and rows to `results`. */
export async function connectEntries(
  drafts: readonly EntryDraft[],
  results: RowResults,
  context: PlanningContext,
  yieldPoint: YieldPoint,
): Promise<void> {
  const ancestorIds: AncestorIds = new Map();
  for (const [index, { entry, references, reasons }] of drafts.entries()) {
    const connectedEntries = new Set<Entry>();
    for (const { type, name } of references) {
      await yieldPoint(index / drafts.length);
      const { entry: other, warnings } = context.registry.resolveName(type, name);
      if (connectedEntries.has(other)) {
        continue;
      }
      const isConnected =
        type === 'location'
          ? setLocation(entry, other, ancestorIds)
          : addConnection(entry, other, results, context) ||
            addConnection(other, entry, results, context);
      if (isConnected) {
        connectedEntries.add(other);
        reasons.push(...warnings);
      } else {
        reasons.push(`Not put inside ${quoteText(name)}, because it would be inside itself.`);
      }
      assertRecordCount(results, context);
    }
    results.importedRows.push({ kind: 'entry', entry, connectedEntries: [...connectedEntries] });
    await yieldPoint(index / drafts.length);
  }
}
