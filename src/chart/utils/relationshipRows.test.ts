import { buildRelationship } from '../../../dev/testing/builders';
import { ADA, BRAM, CLEO } from '../../../dev/testing/chartWorlds';
import { listRelationshipRows, searchRelationshipRows } from './relationshipRows';

const ROWS = listRelationshipRows({
  characters: [CLEO, BRAM, ADA],
  relationships: [
    buildRelationship(BRAM, CLEO, { id: 'bram-cleo', label: 'protégé' }),
    buildRelationship(ADA, CLEO, { id: 'ada-cleo', label: 'owes' }),
    buildRelationship(ADA, BRAM, { id: 'ada-bram', label: 'protégé' }),
  ],
});

describe('listRelationshipRows', () => {
  it('orders the rows by source name, then by target name', () => {
    expect(ROWS.map(({ relationship }) => relationship.id)).toEqual([
      'ada-bram',
      'ada-cleo',
      'bram-cleo',
    ]);
  });
});

describe('searchRelationshipRows', () => {
  it('requires every word in a name or the label', () => {
    const rows = searchRelationshipRows(ROWS, 'CLEO protege');

    expect(rows.map(({ relationship }) => relationship.id)).toEqual(['bram-cleo']);
  });
});
