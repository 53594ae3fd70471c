import { buildRelationship } from '../../../dev/testing/builders';
import { ADA, BRAM, buildTriangleWorld } from '../../../dev/testing/chartWorlds';
import {
  findLabelConflict,
  relationshipFormSchema,
  toFormValues,
  type RelationshipFormValues,
} from './relationshipForm';

const ALLIES = buildRelationship(ADA, BRAM, {
  label: 'allies',
  directed: true,
  fromYear: 100,
  toYear: 110,
});

describe('relationshipFormSchema', () => {
  const values = toFormValues(ALLIES);

  it('returns the fields of an unedited relationship', () => {
    expect(ALLIES).toMatchObject(relationshipFormSchema.parse(values));
  });

  it('swaps the ends for a relationship from the second character', () => {
    const fields = relationshipFormSchema.parse({ ...values, direction: 'fromSecond' });

    expect(fields).toMatchObject({
      sourceCharacterId: BRAM.id,
      targetCharacterId: ADA.id,
      directed: true,
    });
  });

  it.each<[Partial<RelationshipFormValues>, string]>([
    [{ secondCharacterId: '' }, 'Choose two characters'],
    [{ label: 'x'.repeat(31) }, 'Use at most 30 characters'],
    [{ toYear: '99' }, 'End year is before start year'],
    [{ fromYear: 'spring' }, 'Enter a whole year, such as 120 or −300'],
  ])('rejects %j', (changes, message) => {
    const result = relationshipFormSchema.safeParse({ ...values, ...changes });

    expect(result.error?.issues[0]?.message).toBe(message);
  });
});

describe('findLabelConflict', () => {
  const world = buildTriangleWorld({ relationships: [ALLIES] });

  it('rejects the same label for the reversed pair in a shared year', () => {
    const relationship = buildRelationship(BRAM, ADA, { label: 'Allies', fromYear: 110 });

    expect(findLabelConflict(world, relationship)).toMatch('already have this relationship');
  });

  it('accepts the same label in a later period', () => {
    const relationship = buildRelationship(ADA, BRAM, { label: 'allies', fromYear: 111 });

    expect(findLabelConflict(world, relationship)).toBeNull();
  });

  it('accepts an edit that keeps the label', () => {
    expect(findLabelConflict(world, { ...ALLIES, toYear: 120 })).toBeNull();
  });
});
