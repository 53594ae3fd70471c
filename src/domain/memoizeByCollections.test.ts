import { buildEra, buildItem, buildWorld } from '../../dev/testing/builders';
import { memoizeByCollections } from './memoizeByCollections';

describe('memoizeByCollections', () => {
  const listRecords = memoizeByCollections(['events', 'items'], ({ events, items }) => [
    ...events,
    ...items,
  ]);

  it('reuses the result after another collection changes', () => {
    const world = buildWorld({ items: [buildItem()] });
    const firstResult = listRecords(world);

    const secondResult = listRecords({ ...world, eras: [buildEra()] });

    expect(secondResult).toBe(firstResult);
  });

  it('computes again after a listed collection changes', () => {
    const world = buildWorld({ items: [buildItem()] });
    listRecords(world);

    const result = listRecords({ ...world, items: [] });

    expect(result).toEqual([]);
  });
});
