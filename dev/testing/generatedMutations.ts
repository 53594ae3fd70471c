import { millisecondsInDay } from 'date-fns/constants';

import { createEntry, ENTRY_TYPES } from '../../src/domain/entryTypes';
import { putMention } from '../../src/domain/mentions/mentionMutations';
import { addNamedEntry } from '../../src/domain/mutations/addNamedEntry';
import { duplicateEntry } from '../../src/domain/mutations/duplicateEntry';
import { putEntries } from '../../src/domain/mutations/entryMutations';
import type { MutationContext, WorldMutation } from '../../src/domain/mutations/mutation';
import { putRecords, removeRecords } from '../../src/domain/mutations/recordMutations';
import { updateWorldDetails } from '../../src/domain/mutations/worldMutations';
import { listEntries } from '../../src/domain/queries/entryQueries';
import type { EntryType } from '../../src/domain/schemas/entrySchemas';
import type { World } from '../../src/domain/schemas/worldSchemas';
import { removeTag, renameTag } from '../../src/domain/tags/tagMutations';
import { moveToTrash } from '../../src/domain/trash/moveToTrash';
import { purgeExpiredTrash, purgeFromTrash } from '../../src/domain/trash/purgeFromTrash';
import { restoreFromTrash } from '../../src/domain/trash/restoreFromTrash';
import { listTrashSubjects } from '../../src/domain/trash/trashRecords';
import {
  createConnection,
  listConnections,
} from '../../src/entries/editor/connections/connectionChanges';
import { listChangedNames, restoreDraftValues } from '../../src/entries/editor/drafts/entryDraft';
import { entryFormSchema } from '../../src/entries/editor/form/formSchema';
import { createFormValues, type FormValues } from '../../src/entries/editor/form/formValues';
import { saveEntryForm } from '../../src/entries/editor/form/saveEntryForm';
import type { RowType } from '../../src/import/mapping/columnTargets';
import { applyImport } from '../../src/import/planning/applyImport';
import { undoImport } from '../../src/import/planning/undoImport';
import * as builders from './builders';
import { planCsvImport } from './spreadsheets';

interface StepContext extends MutationContext {
  /** Returns a generated element of `values`; throws `RuleViolationError` if it is empty. */
  pick: <Value>(values: readonly Value[]) => Value;
  /** Saves of drafts and undos of imports, which a later step applies to a changed world. */
  pendingMutations: WorldMutation[];
}

const NOTES = ['', 'Met [[Sabe]]', '灯'.repeat(20_000), '"\n'.repeat(10_000)];
const TAGS = ['north', 'North', 'royal'];
const LEAF_COLLECTIONS = ['memberships', 'links', 'relationships', 'pins', 'eras'] as const;
const SPREADSHEETS: readonly [RowType, string][] = [
  ['character', 'Name,Faction,Place,Notes\nSabe,Tide Guild,The Reach,Owes [[Bo]]\nBo,None,Vale,'],
  ['organisation', 'Name,Members\nSalt Court,"Corin Hale, Sabe, sabe"'],
  ['item', 'Name,Owner\nMoon Key,Corin Hale'],
  ['event', 'Name,People,Items\nThe Flood,Bo,Moon Key'],
  ['location', 'Name,Parent\nKeep,Vale\nVale,Keep\nIsle,The Reach'],
  ['relationship', 'Source,Target,Label\nSabe,Corin Hale,owes\nBo,Sabe,'],
  ['relationship', 'Source,Target,Label\nCorin Hale,Sabe,Owes'],
];
const CONNECTION_TARGET_TYPES: Record<EntryType, readonly EntryType[]> = {
  character: ['organisation'],
  organisation: ['character'],
  item: ['character', 'organisation'],
  event: ['character', 'organisation', 'item'],
  location: [],
};

/** Edits a stored or new entry in the editor's form, and returns the save of the resulting draft. */
function editEntryForm(world: World, { pick, createId }: StepContext): WorldMutation {
  const newEntries = ENTRY_TYPES.map((type) => ({ type, id: createId() }));
  const { type, id: entryId } = pick([...listEntries(world), ...newEntries]);
  const subject = { type, entryId };
  const storedValues = createFormValues(world, subject);
  const isSelected = (): boolean => pick([true, false]);
  const formValues: FormValues = {
    ...storedValues,
    name: pick(['Sabe', 'ليلى']),
    notes: pick(NOTES),
    locationId: pick([null, ...world.locations.map(({ id }) => id)]),
    mapId: type === 'location' ? pick([null, ...world.maps.map(({ id }) => id)]) : null,
    connections: {
      edited: listEntries(world)
        .filter((target) => CONNECTION_TARGET_TYPES[type].includes(target.type) && isSelected())
        .map((target) => createConnection(createId(), target.id)),
      removedIds: listConnections(world, subject, storedValues.connections)
        .filter(isSelected)
        .map(({ connection }) => connection.id),
    },
  };
  const changedNames = listChangedNames(storedValues, formValues);

  return (currentWorld, context) => {
    const draft = { type, formValues, changedNames, isAwaitingImage: false };
    const values = entryFormSchema.parse(restoreDraftValues(currentWorld, entryId, draft));
    return saveEntryForm(currentWorld, subject, values, context);
  };
}

/** Every kind of change that the app makes to a world, with generated arguments. */
export const GENERATED_MUTATIONS: Record<
  string,
  (world: World, context: StepContext) => World | Promise<World>
> = {
  saveEntryForm: (world, context) => editEntryForm(world, context)(world, context),
  writeDraft: (world, context) => {
    context.pendingMutations.push(editEntryForm(world, context));
    return world;
  },
  importSpreadsheet: async (world, { pick, pendingMutations }) => {
    const [rowType, text] = pick(SPREADSHEETS);
    const plan = await planCsvImport(text, rowType, world);
    pendingMutations.push((currentWorld, { now }) => undoImport(currentWorld, plan, now));
    return applyImport(world, plan);
  },
  applyPendingMutation: (world, context) => {
    const { pick, pendingMutations } = context;
    const mutation = pick(pendingMutations);
    pendingMutations.splice(pendingMutations.indexOf(mutation), 1);
    return mutation(world, context);
  },
  addEntry: (world, { pick, createId, now }) => {
    const identity = { id: createId(), worldId: world.id, name: '𠮷田', updatedAt: now };
    return putEntries(world, [{ ...createEntry(pick(ENTRY_TYPES), identity), notes: pick(NOTES) }]);
  },
  addNamedEntry: (world, { pick, createId, now }) =>
    addNamedEntry(world, { id: createId(), type: pick(ENTRY_TYPES), name: 'Sabe' }, now),
  duplicateEntry: (world, context) =>
    duplicateEntry(world, context.pick(listEntries(world)), context.createId(), context),
  addMention: (world, { pick }) =>
    putMention(world, pick(listEntries(world)), {
      label: 'Sabe',
      entryId: pick(listEntries(world)).id,
    }),
  addTag: (world, { pick }) =>
    putEntries(world, [{ ...pick(listEntries(world)), tags: [pick(TAGS)] }]),
  renameTag: (world, { pick }) => renameTag(world, pick(TAGS), pick(TAGS)),
  removeTag: (world, { pick }) => removeTag(world, pick(TAGS)),
  editNotes: (world, { pick }) =>
    putEntries(world, [{ ...pick(listEntries(world)), notes: pick(NOTES) }]),
  setLocation: (world, { pick }) =>
    putEntries(world, [{ ...pick(listEntries(world)), locationId: pick(world.locations).id }]),
  setMap: (world, { pick }) =>
    putEntries(world, [{ ...pick(world.locations), mapId: pick(world.maps).id }]),
  addMembership: (world, { pick }) =>
    putRecords(world, 'memberships', [
      builders.buildMembership(pick(world.organisations), pick(world.characters)),
    ]),
  addLink: (world, { pick }) =>
    putRecords(world, 'links', [
      builders.buildLink(
        pick([...world.items, ...world.events]),
        pick([...world.characters, ...world.items]),
      ),
    ]),
  addRelationship: (world, { pick }) =>
    putRecords(world, 'relationships', [
      builders.buildRelationship(pick(world.characters), pick(world.characters)),
    ]),
  moveChartNode: (world, { pick }) =>
    putRecords(world, 'chartPositions', [
      builders.buildChartPosition(pick(world.characters), pick([-1.5, 0, 90])),
    ]),
  addMap: (world) => putRecords(world, 'maps', [builders.buildMap()]),
  addPin: (world, { pick }) =>
    putRecords(world, 'pins', [
      builders.buildPin(
        pick(world.maps),
        pick([...world.characters, ...world.events, ...world.locations]),
      ),
    ]),
  addEra: (world, { pick }) =>
    putRecords(world, 'eras', [builders.buildEra({ startYear: pick([-300, 0, 100]) })]),
  removeLeafRecord: (world, { pick }) => {
    const collectionName = pick(LEAF_COLLECTIONS);
    const { id } = pick<{ id: string }>(world[collectionName]);
    return removeRecords(world, collectionName, (record) => record.id === id);
  },
  renameWorld: (world, { pick }) => updateWorldDetails(world, { name: pick(['Иван', '🐉']) }),
  deleteSubject: (world, { pick, now }) =>
    moveToTrash(
      world,
      [pick([...listEntries(world), ...world.maps]).id],
      now - pick([0, 29]) * millisecondsInDay,
    ),
  restoreSubject: (world, { pick }) =>
    restoreFromTrash(world, pick(listTrashSubjects(world)).record.id),
  purgeSubject: (world, { pick }) =>
    purgeFromTrash(world, [pick(listTrashSubjects(world)).record.id]),
  expireTrash: (world, { now }) => purgeExpiredTrash(world, now + 2 * millisecondsInDay),
};
