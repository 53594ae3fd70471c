import {
  buildCharacter,
  buildItem,
  buildLink,
  buildRelationship,
  buildWorld,
} from '../../dev/testing/builders';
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

  it('names the index of an invalid record in a large collection', () => {
    const items = Array.from({ length: 600 }, () => buildItem());
    const world = buildWorld({ items: [...items, buildItem({ name: '' })] });

    expect(() => parseWorldDocument(toWorldDocument(world))).toThrow('document.items.600.name');
  });

  it('rejects a reversed duplicate at the other end of many relationships', () => {
    const characters = Array.from({ length: 600 }, () => buildCharacter());
    const chain = characters
      .slice(1)
      .map((target, index) => buildRelationship(characters[index]!, target));
    const duplicate = buildRelationship(characters[1]!, characters[0]!);
    const world = buildWorld({ characters, relationships: [...chain, duplicate] });

    expect(() => parseWorldDocument(toWorldDocument(world))).toThrow('violates a collection rule');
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
