import { buildRelationship } from '../../../dev/testing/builders';
import { ADA, BRAM, CLEO } from '../../../dev/testing/chartWorlds';
import { RELATIONSHIP_COLORS } from '../../domain/relationshipColors';
import { suggestLabels } from './suggestLabels';

const { Blue, Red } = RELATIONSHIP_COLORS;
const RELATIONSHIPS = [
  buildRelationship(ADA, BRAM, { label: 'owes', updatedAt: 2 }),
  buildRelationship(ADA, CLEO, { label: 'rivals', color: Red, updatedAt: 3 }),
  buildRelationship(ADA, BRAM, { label: 'Rivals', color: Blue, updatedAt: 1 }),
  buildRelationship(BRAM, CLEO, { label: '', updatedAt: 4 }),
];

describe('suggestLabels', () => {
  it('lists each label once, most recent first', () => {
    expect(suggestLabels(RELATIONSHIPS, '').map(({ label }) => label)).toEqual(['rivals', 'owes']);
  });

  it('returns the matching label with its latest colour', () => {
    expect(suggestLabels(RELATIONSHIPS, ' RIV')).toEqual([
      { label: 'rivals', color: Red, directed: false },
    ]);
  });
});
