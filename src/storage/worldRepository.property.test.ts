import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';

import * as builders from '../../dev/testing/builders';
import { CONNECTED_WORLD } from '../../dev/testing/connectedWorld';
import {
  buildSegmentedWorld,
  loadAfterRestart,
  setUpRepository,
  sortRecords,
} from '../../dev/testing/storageFixtures';
import { createEntry, ENTRY_TYPES } from '../domain/entryTypes';
import { RuleViolationError } from '../domain/errors';
import { assertWorldIntegrity } from '../domain/integrity/assertWorldIntegrity';
import { putMention } from '../domain/mentions/mentionMutations';
import { addNamedEntry } from '../domain/mutations/addNamedEntry';
import { duplicateEntry } from '../domain/mutations/duplicateEntry';
import { putEntries } from '../domain/mutations/entryMutations';
import type { MutationContext } from '../domain/mutations/mutation';
import { putRecords, removeRecords } from '../domain/mutations/recordMutations';
import { updateWorldDetails } from '../domain/mutations/worldMutations';
import { listEntries } from '../domain/queries/entryQueries';
import type { World } from '../domain/schemas/worldSchemas';
import { removeTag, renameTag } from '../domain/tags/tagMutations';
import { moveToTrash } from '../domain/trash/moveToTrash';
import { purgeExpiredTrash, purgeFromTrash } from '../domain/trash/purgeFromTrash';
import { restoreFromTrash } from '../domain/trash/restoreFromTrash';
import { listTrashSubjects } from '../domain/trash/trashRecords';

interface StepContext extends MutationContext {
  /** Returns a generated element of `values`; throws `RuleViolationError` if it is empty. */
  pick: <Value>(values: readonly Value[]) => Value;
}

const NOTES = ['', 'Met [[Sabe]]', '灯'.repeat(20_000), '"\n'.repeat(10_000)];
const TAGS = ['north', 'North', 'royal'];
const LEAF_COLLECTIONS = ['memberships', 'links', 'relationships', 'pins', 'eras'] as const;
const PARAMETERS = { seed: 20270115, numRuns: 40 };
const INITIAL_WORLD = putEntries(CONNECTED_WORLD, buildSegmentedWorld(8).characters);

const MUTATIONS: Record<string, (world: World, context: StepContext) => World> = {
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

interface Step {
  mutationName: string;
  indexes: number[];
  reloadsWorld: boolean;
}

const stepsArbitrary = fc.array(
  fc.record<Step>({
    mutationName: fc.constantFrom(...Object.keys(MUTATIONS), 'deleteSubject', 'deleteSubject'),
    indexes: fc.array(fc.nat(1000), { minLength: 2, maxLength: 2 }),
    reloadsWorld: fc.nat(7).map((value) => value === 7),
  }),
  { maxLength: 60, size: 'max' },
);

/** A step that violates a rule leaves the world unchanged, as it does in the app. */
function applyStep(world: World, step: Step): World {
  const indexes = [...step.indexes];
  function pick<Value>(values: readonly Value[]): Value {
    const value = values[(indexes.pop() ?? 0) % values.length];
    if (value === undefined) {
      throw new RuleViolationError('values is empty');
    }
    return value;
  }

  try {
    return (
      MUTATIONS[step.mutationName]?.(world, { ...builders.buildMutationContext(), pick }) ?? world
    );
  } catch (error) {
    if (error instanceof RuleViolationError) {
      return world;
    }
    throw error;
  }
}

describe('any sequence of mutations', () => {
  it('leaves no dangling reference', () => {
    const property = fc.property(stepsArbitrary, (steps) => {
      const world = steps.reduce(applyStep, INITIAL_WORLD);

      expect(() => assertWorldIntegrity(world)).not.toThrow();
    });
    fc.assert(property, { ...PARAMETERS, numRuns: 300 });
  });

  it('leaves a trash that can be restored completely', () => {
    const property = fc.property(stepsArbitrary, (steps) => {
      const world = steps.reduce(applyStep, INITIAL_WORLD);

      const subjectIds = listTrashSubjects(world).map(({ record }) => record.id);

      expect(subjectIds.reduce(restoreFromTrash, world).trashRecords).toEqual([]);
    });
    fc.assert(property, { ...PARAMETERS, numRuns: 300 });
  });

  it('round-trips through storage', async () => {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { services, repository } = await setUpRepository(INITIAL_WORLD);
      let world = INITIAL_WORLD;

      for (const step of steps) {
        if (step.reloadsWorld) {
          expect(await loadAfterRestart(services)).toEqual(sortRecords(world));
          await repository.loadWorld(world.id);
        }
        world = await repository.updateWorld(world.id, (current) => applyStep(current, step));
      }

      expect(await loadAfterRestart(services)).toEqual(sortRecords(world));
    });
    await fc.assert(property, PARAMETERS);
  });
});
