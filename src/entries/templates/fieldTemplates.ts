import { removeDuplicateTexts } from '../../domain/countTexts';
import { RuleViolationError } from '../../domain/errors';
import { updateWorldDetails } from '../../domain/mutations/worldMutations';
import type { EntryType } from '../../domain/schemas/entrySchemas';
import type { World } from '../../domain/schemas/worldSchemas';

export type TemplateChange = (labels: readonly string[]) => string[];

/** Applies `change` to the custom field labels that a new entry of `type` starts with. */
export function updateFieldTemplate(world: World, type: EntryType, change: TemplateChange): World {
  const labels = change(world.fieldTemplates[type]);
  if (removeDuplicateTexts(labels).length < labels.length) {
    throw new RuleViolationError('This template already has that field');
  }
  return updateWorldDetails(world, { fieldTemplates: { ...world.fieldTemplates, [type]: labels } });
}
