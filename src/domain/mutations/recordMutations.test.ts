import {
  buildCharacter,
  buildItem,
  buildLink,
  buildLocation,
  buildRelationship,
  buildWorld,
} from '../../../dev/testing/builders';
import { putRecords } from './recordMutations';

describe('putRecords', () => {
  const maren = buildCharacter();
  const corin = buildCharacter({ name: 'Corin Hale' });
  const sword = buildItem();
  const scabbard = buildItem({ name: 'Scabbard' });
  const world = buildWorld({ characters: [maren, corin], items: [sword, scabbard] });

  it('replaces the record with the same id', () => {
    const updatedWorld = putRecords(world, 'characters', [{ ...maren, name: 'Maren Ash' }]);

    expect(updatedWorld.characters.map(({ name }) => name)).toEqual(['Maren Ash', 'Corin Hale']);
  });

  it('keeps the identity of the other records', () => {
    const updatedWorld = putRecords(world, 'characters', [{ ...maren, name: 'Maren Ash' }]);

    expect(updatedWorld.characters[1]).toBe(corin);
  });

  it('returns the same world when no record changes', () => {
    const link = buildLink(sword, maren);
    const linkedWorld = putRecords(world, 'links', [link]);

    expect(putRecords(linkedWorld, 'links', [{ ...link }])).toBe(linkedWorld);
  });

  it('rejects an end year before the start year', () => {
    const character = { ...maren, startYear: 200, endYear: 150 };

    expect(() => putRecords(world, 'characters', [character])).toThrow(
      'End year is before start year',
    );
  });

  it('rejects a second link between one pair', () => {
    const links = [buildLink(sword, maren), buildLink(sword, maren)];

    expect(() => putRecords(world, 'links', links)).toThrow('already linked');
  });

  it('rejects a link between two items', () => {
    expect(() => putRecords(world, 'links', [buildLink(sword, scabbard)])).toThrow(
      'An item can link only',
    );
  });

  it('rejects a reference to an absent entry', () => {
    expect(() => putRecords(world, 'links', [buildLink(sword, buildCharacter())])).toThrow(
      'has been deleted',
    );
  });

  it('rejects a relationship of a character with itself', () => {
    expect(() => putRecords(world, 'relationships', [buildRelationship(maren, maren)])).toThrow(
      'two different characters',
    );
  });

  it('rejects a label that the reversed pair has in another case', () => {
    const relationships = [
      buildRelationship(maren, corin, { label: 'rivals' }),
      buildRelationship(corin, maren, { label: ' Rivals ' }),
    ];

    expect(() => putRecords(world, 'relationships', relationships)).toThrow(
      'already have this relationship',
    );
  });

  it('rejects a repeated label whose periods share one year', () => {
    const relationships = [
      buildRelationship(maren, corin, { fromYear: 100, toYear: 110 }),
      buildRelationship(maren, corin, { fromYear: 110 }),
    ];

    expect(() => putRecords(world, 'relationships', relationships)).toThrow(
      'already have this relationship',
    );
  });

  it('accepts a repeated label in adjacent periods', () => {
    const relationships = [
      buildRelationship(maren, corin, { fromYear: 100, toYear: 110 }),
      buildRelationship(maren, corin, { fromYear: 111 }),
    ];

    expect(putRecords(world, 'relationships', relationships).relationships).toHaveLength(2);
  });

  it('rejects a location cycle', () => {
    const region = buildLocation();
    const town = buildLocation({ locationId: region.id });
    const nestedWorld = buildWorld({ locations: [region, town] });

    expect(() =>
      putRecords(nestedWorld, 'locations', [{ ...region, locationId: town.id }]),
    ).toThrow('inside itself');
  });
});
