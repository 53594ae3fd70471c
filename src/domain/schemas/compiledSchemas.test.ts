import * as z from 'zod';

import { CONNECTED_WORLD } from '../../../dev/testing/connectedWorld';
import { moveToTrash } from '../trash/moveToTrash';
import { getCollectionSchema } from './compiledSchemas';
import { COLLECTION_NAMES, collectionsSchema } from './worldSchemas';

const REPLACEMENT_VALUES = [
  undefined,
  null,
  '',
  ' a ',
  'a'.repeat(20_001),
  -1e7,
  0.5,
  true,
  [],
  {},
];
const WORLD = {
  ...CONNECTED_WORLD,
  trashRecords: moveToTrash(CONNECTED_WORLD, [CONNECTED_WORLD.characters[0]!.id], 0).trashRecords,
};

describe.each(COLLECTION_NAMES)('getCollectionSchema for %s', (name) => {
  it('uses no feature that prevents compilation', () => {
    expect(() => z.compile(collectionsSchema.shape[name], { strict: true })).not.toThrow();
  });

  it('agrees with the original schema after any one field is replaced', () => {
    const inputs = WORLD[name].flatMap((record) =>
      Object.keys(record).flatMap((key) =>
        REPLACEMENT_VALUES.map((value) => [{ ...record, [key]: value }]),
      ),
    );
    const expected = inputs.map((input) => collectionsSchema.shape[name].safeParse(input).data);

    const actual = inputs.map((input) => getCollectionSchema(name).safeParse(input).data);

    expect(actual).toEqual(expected);
  });
});
