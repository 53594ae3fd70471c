import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { getCategoryLabel } from '../../../domain/entryTypes';
import { formatEntryYears } from '../../../domain/entryYears';
import { listEntries } from '../../../domain/queries/entryQueries';
import { Chip } from '../../../shared/components/Chip';
import { ChipBar } from '../../../shared/components/ChipBar';
import { ENTRY_ICONS } from '../../../shared/entries/entryIcons';
import { EntryTypeSheet } from '../../../shared/entries/EntryTypeSheet';
import { useEntrySearch } from '../../../shared/entries/useEntrySearch';
import { useQuickCreate } from '../../../shared/entries/useQuickCreate';
import { useOverlay } from '../../../shared/overlay/useOverlay';
import { useWorld } from '../../../shared/state/useWorld';
import { useTheme } from '../../../shared/theme/useTheme';
import { selectMentionTargets, type MentionQuery } from './mentionQuery';
import { insertMention, type NotesProps } from './notesStore';

export function MentionSuggestions({
  query,
  ...notesProps
}: NotesProps & { query: MentionQuery }): ReactElement {
  const { tw } = useTheme();
  const world = useWorld();
  const showOverlay = useOverlay();
  const { matches, searchedQuery, isIndexing } = useEntrySearch(listEntries(world), query.text);
  const targets = selectMentionTargets(matches, searchedQuery, notesProps.subject.entryId);
  const name = query.text.trim();
  const createLabel = `Create “${name}”`;
  const creation = useQuickCreate(name, (entry) =>
    insertMention(notesProps, world, entry, query.range),
  );

  if (isIndexing || (name === '' && targets.length === 0)) {
    return (
      <Text style={tw`type-secondary min-h-11 px-4 py-3 text-center`}>
        {isIndexing ? 'Searching…' : 'Type a name to mention'}
      </Text>
    );
  }
  return (
    <ChipBar key={searchedQuery}>
      {targets.map((target) => (
        <Chip
          key={target.id}
          label={target.name}
          detail={formatEntryYears(target) || getCategoryLabel(target)}
          icon={ENTRY_ICONS[target.type]}
          accent={target.type}
          onPress={() => insertMention(notesProps, world, target, query.range)}
        />
      ))}
      {name !== '' && (
        <Chip
          label={createLabel}
          icon={Plus}
          isDashed
          onPress={() =>
            showOverlay(<EntryTypeSheet title={createLabel} onSelect={creation.run} />)
          }
        />
      )}
    </ChipBar>
  );
}
