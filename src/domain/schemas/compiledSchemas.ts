import * as z from 'zod';

import { memoizeByReference } from '../memoize';
import { collectionsSchema, type CollectionName, type RecordByCollection } from './worldSchemas';

type CollectionSchemas = { [Name in CollectionName]: z.ZodType<RecordByCollection[Name][]> };

const COLLECTION_SCHEMAS: CollectionSchemas = collectionsSchema.shape;

const compileSchema = memoizeByReference(<Output>(schema: z.ZodType<Output>): z.ZodType<Output> =>
  z.compile(schema),
);

/**
 * Returns the schema of one collection, compiled on first use so that the launch does not pay for
 * it. It has the same results and errors as the original, and is several times faster.
 */
export function getCollectionSchema<Name extends CollectionName>(
  collectionName: Name,
): z.ZodType<RecordByCollection[Name][]> {
  return compileSchema<RecordByCollection[Name][]>(COLLECTION_SCHEMAS[collectionName]);
}
