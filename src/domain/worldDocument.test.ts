import { buildCharacter, buildItem, buildLink, buildWorld } from '../../dev/testing/builders';
import { NewerVersionError } from './errors';
import { parseWorldDocument, toWorldDocument } from './worldDocument';

describe('parseWorldDocument', () => {
  it('reverses toWorldDocument through JSON', () => {
    const world = buildWorld({ characters: [buildCharacter({ tags: ['north'] })] });

    const parsedWorld = parseWorldDocument(JSON.parse(JSON.stringify(toWorldDocument(world))));

    expect(parsedWorld).toEqual(world);
  });

  it('gives each optional field of an entry its default', () => {
    const item = buildItem();
    const { type, aliases, tags, mentions, customFields, locationId, ...requiredFields } = item;

    const world = parseWorldDocument({ ...toWorldDocument(buildWorld()), items: [requiredFields] });

    expect(world.items[0]).toMatchObject({
      type,
      aliases,
      tags,
      mentions,
      customFields,
      locationId,
    });
  });

  it('reports a newer version before it checks the structure', () => {
    expect(() => parseWorldDocument({ schemaVersion: 2 })).toThrow(NewerVersionError);
  });

  it('rejects a document without a required collection', () => {
    const document = { ...toWorldDocument(buildWorld()), characters: undefined };

    expect(() => parseWorldDocument(document)).toThrow(/characters/);
  });

  it('rejects an id that two records share', () => {
    const world = buildWorld({
      characters: [buildCharacter({ id: 'shared' })],
      items: [buildItem({ id: 'shared' })],
    });

    expect(() => parseWorldDocument(toWorldDocument(world))).toThrow('duplicate id shared');
  });

  it('rejects a dangling reference', () => {
    const item = buildItem();
    const world = buildWorld({ items: [item], links: [buildLink(item, buildCharacter())] });

    expect(() => parseWorldDocument(toWorldDocument(world))).toThrow('dangling reference');
  });
});
