import {
  buildCharacter,
  buildEra,
  buildEvent,
  buildLink,
  buildRelationship,
  buildWorld,
  createIdSequence,
  TEST_TIME,
} from '../../../dev/testing/builders';
import { findContinuityIssues } from '../continuity/findContinuityIssues';
import { groupFindingsByStatus, markFindingIntended } from '../continuity/findingReview';
import { copyWorld } from '../copyWorld';
import { moveToTrash } from '../trash/moveToTrash';
import { restoreFromTrash } from '../trash/restoreFromTrash';
import { parseWorldDocument, toWorldDocument } from '../worldDocument';
import type { World } from './worldSchemas';

const createId = createIdSequence();
const king = buildCharacter({ endYear: 151 });
const queen = buildCharacter();
const treaty = buildEvent({ startYear: 153, month: 13, day: 40 });

function buildHistoryWorld(): World {
  const world = buildWorld({
    currentYear: 160,
    eras: [buildEra({ name: 'The Sundering', startYear: 150 })],
    characters: [king, queen],
    events: [treaty],
    links: [buildLink(treaty, king)],
    relationships: [buildRelationship(king, queen, { fromYear: 140, toYear: 155 })],
  });
  return findContinuityIssues(world).reduce(
    (updatedWorld, finding) => markFindingIntended(updatedWorld, finding, createId),
    world,
  );
}

function passThroughTrash(world: World): World {
  const trashedWorld = moveToTrash(world, [king.id, treaty.id], TEST_TIME);
  return restoreFromTrash(restoreFromTrash(trashedWorld, king.id), treaty.id);
}

function passThroughBackup(world: World): World {
  const json = JSON.stringify(toWorldDocument(world));
  return copyWorld(parseWorldDocument(JSON.parse(json)), createId).world;
}

describe.each([
  ['the trash', passThroughTrash],
  ['a backup document with new ids', passThroughBackup],
])('a round trip through %s', (_title, runRoundTrip) => {
  it('keeps the history fields', () => {
    const world = runRoundTrip(buildHistoryWorld());

    expect(world).toMatchObject({
      currentYear: 160,
      eras: [{ name: 'The Sundering', startYear: 150 }],
      events: [{ month: 13, day: 40 }],
      relationships: [{ fromYear: 140, toYear: 155 }],
    });
  });

  it('keeps findings intended', () => {
    const world = runRoundTrip(buildHistoryWorld());

    expect(groupFindingsByStatus(world)).toMatchObject({
      toReview: [],
      intended: [{ ruleId: 'event' }, { ruleId: 'relationship' }],
    });
  });
});
