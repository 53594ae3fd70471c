import fc from 'fast-check';

import { buildMutationContext } from '../../dev/testing/builders';
import { CONNECTED_WORLD } from '../../dev/testing/connectedWorld';
import { GENERATED_MUTATIONS } from '../../dev/testing/generatedMutations';
import {
  buildSegmentedWorld,
  loadAfterRestart,
  setUpRepository,
  sortRecords,
} from '../../dev/testing/storageFixtures';
import { RuleViolationError } from '../domain/errors';
import { assertWorldIntegrity } from '../domain/integrity/assertWorldIntegrity';
import { putEntries } from '../domain/mutations/entryMutations';
import type { WorldMutation } from '../domain/mutations/mutation';
import { findEntry } from '../domain/queries/entryQueries';
import type { World } from '../domain/schemas/worldSchemas';
import { restoreFromTrash } from '../domain/trash/restoreFromTrash';
import { listTrashSubjects } from '../domain/trash/trashRecords';

const PARAMETERS = { seed: 20270115, numRuns: 200 };
const INITIAL_WORLD = putEntries(CONNECTED_WORLD, buildSegmentedWorld(8).characters);
const FREQUENT_MUTATION_NAMES = [
  'deleteSubject',
  'deleteSubject',
  'writeDraft',
  'applyPendingMutation',
];

interface Step {
  mutationName: string;
  indexes: number[];
  reloadsWorld: boolean;
}

const stepsArbitrary = fc.array(
  fc.record<Step>({
    mutationName: fc.constantFrom(...Object.keys(GENERATED_MUTATIONS), ...FREQUENT_MUTATION_NAMES),
    indexes: fc.array(fc.nat(1000), { minLength: 8, maxLength: 8 }),
    reloadsWorld: fc.nat(7).map((value) => value === 7),
  }),
  { maxLength: 60, size: 'max' },
);

/** A step that violates a rule leaves the world unchanged, as it does in the app. */
async function applyStep(
  world: World,
  step: Step,
  pendingMutations: WorldMutation[],
): Promise<World> {
  let pickCount = 0;
  function pick<Value>(values: readonly Value[]): Value {
    pickCount += 1;
    const value = values[(step.indexes[pickCount % step.indexes.length] ?? 0) % values.length];
    if (value === undefined) {
      throw new RuleViolationError('values is empty');
    }
    return value;
  }

  try {
    const context = { ...buildMutationContext(), pick, pendingMutations };
    return (await GENERATED_MUTATIONS[step.mutationName]?.(world, context)) ?? world;
  } catch (error) {
    if (error instanceof RuleViolationError) {
      return world;
    }
    throw error;
  }
}

async function applySteps(steps: readonly Step[]): Promise<World> {
  const pendingMutations: WorldMutation[] = [];
  let world = INITIAL_WORLD;
  for (const step of steps) {
    world = await applyStep(world, step, pendingMutations);
  }
  return world;
}

function listTrashedIds(world: World): string[] {
  return listTrashSubjects(world).map(({ record }) => record.id);
}

describe('any sequence of mutations', () => {
  it('leaves no dangling reference', async () => {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const world = await applySteps(steps);

      expect(() => assertWorldIntegrity(world)).not.toThrow();
    });
    await fc.assert(property, PARAMETERS);
  });

  it('leaves no entry that is also in the trash', async () => {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const world = await applySteps(steps);

      expect(listTrashedIds(world).filter((id) => findEntry(world, id))).toEqual([]);
    });
    await fc.assert(property, PARAMETERS);
  });

  it('leaves a trash that can be restored completely', async () => {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const world = await applySteps(steps);

      expect(listTrashedIds(world).reduce(restoreFromTrash, world).trashRecords).toEqual([]);
    });
    await fc.assert(property, PARAMETERS);
  });

  it('round-trips through storage', async () => {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { services, repository } = await setUpRepository(INITIAL_WORLD);
      const pendingMutations: WorldMutation[] = [];
      let world = INITIAL_WORLD;

      for (const step of steps) {
        if (step.reloadsWorld) {
          expect(await loadAfterRestart(services)).toEqual(sortRecords(world));
          const result = await repository.loadWorld(world.id);
          world = result.status === 'loaded' ? result.world : world;
        }
        const updatedWorld = await applyStep(world, step, pendingMutations);
        world = await repository.updateWorld(world.id, () => updatedWorld);
      }

      expect(await loadAfterRestart(services)).toEqual(sortRecords(world));
    });
    await fc.assert(property, { ...PARAMETERS, numRuns: 40 });
  });
});
