import {
  buildCharacter,
  buildOrganisation,
  buildRelationship,
  buildWorld,
} from '../../../dev/testing/builders';
import { describeCategory, listReferenceGroups } from './entryProfile';

const mentor = buildCharacter();
const pupil = buildCharacter({ name: 'Ilya Senn' });
const world = buildWorld({
  characters: [mentor, pupil],
  relationships: [buildRelationship(mentor, pupil, { label: 'teaches', directed: true })],
});

describe('listReferenceGroups', () => {
  it('puts the label of an outgoing relationship before its target', () => {
    const [group] = listReferenceGroups(world, mentor);

    expect(group?.references).toEqual([{ prefix: 'teaches →', target: pupil, detail: '' }]);
  });

  it('puts the label of an incoming relationship after its source', () => {
    const [group] = listReferenceGroups(world, pupil);

    expect(group?.references).toEqual([{ target: mentor, detail: 'teaches → Ilya Senn' }]);
  });
});

describe('describeCategory', () => {
  it('keeps the category beside a category text', () => {
    const guild = buildOrganisation({ category: 'guild', categoryText: 'Mapmakers' });

    expect(describeCategory(guild)).toBe('Guild · Mapmakers');
  });
});
