import Signature from 'lucide-react-native/icons/signature';
import Tag from 'lucide-react-native/icons/tag';

import { listWorldAliases, suggestTexts } from '../../../domain/queries/suggestTexts';
import type { World } from '../../../domain/schemas/worldSchemas';
import { listWorldTags } from '../../../domain/tags/tagQueries';
import type { EntryForm } from '../form/formSchema';

/** Another entry's alias is useful only as the completion of typed text. */
function suggestAliases(world: World, aliases: readonly string[], query: string): string[] {
  return query.trim() === '' ? [] : suggestTexts(listWorldAliases(world), aliases, query);
}

function suggestTags(world: World, tags: readonly string[], query: string): string[] {
  return suggestTexts(listWorldTags(world), tags, query);
}

export const TEXT_LISTS = {
  aliases: {
    icon: Signature,
    title: 'Also called',
    addLabel: 'Add name',
    inputLabel: 'Nickname or title',
    autoCapitalize: 'words',
    suggest: suggestAliases,
  },
  tags: {
    icon: Tag,
    title: 'Tags',
    addLabel: 'Add tag',
    inputLabel: 'New tag',
    autoCapitalize: 'none',
    suggest: suggestTags,
  },
} as const;

export interface TextListProps {
  form: EntryForm;
  name: keyof typeof TEXT_LISTS;
}
