import { removeDuplicateTexts } from '../countTexts';
import { putEntries } from '../mutations/entryMutations';
import { listEntries } from '../queries/entryQueries';
import type { World } from '../schemas/worldSchemas';
import { toMatchKey } from '../text';
import { createTagMatcher } from './tagQueries';

/** Keeps `updatedAt`, so that a bulk change does not displace the recently edited entries. */
function replaceTag(world: World, tag: string, replacements: readonly string[]): World {
  const tagKey = toMatchKey(tag);
  const changedEntries = listEntries(world)
    .filter(createTagMatcher([tag]))
    .map((entry) => ({
      ...entry,
      tags: removeDuplicateTexts(
        entry.tags.flatMap((entryTag) =>
          toMatchKey(entryTag) === tagKey ? replacements : entryTag,
        ),
      ),
    }));
  return putEntries(world, changedEntries);
}

/** Renames `tag` on every entry. If `newName` is an existing tag, the two are merged. */
export function renameTag(world: World, tag: string, newName: string): World {
  return replaceTag(world, tag, [newName]);
}

export function removeTag(world: World, tag: string): World {
  return replaceTag(world, tag, []);
}
