import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { getCategoryLabel } from '../../../domain/entryTypes';
import { formatEntryYears } from '../../../domain/entryYears';
import { addNamedEntry } from '../../../domain/mutations/addNamedEntry';
import { getEntry, listEntries } from '../../../domain/queries/entryQueries';
import type { EntryType } from '../../../domain/schemas/entrySchemas';
import { Chip } from '../../../shared/components/Chip';
import { ChipBar } from '../../../shared/components/ChipBar';
import { ENTRY_ICONS } from '../../../shared/entries/entryIcons';
import { EntryTypeSheet } from '../../../shared/entries/EntryTypeSheet';
import { useEntrySearch } from '../../../shared/entries/useEntrySearch';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useOverlay } from '../../../shared/overlay/useOverlay';
import { useServices } from '../../../shared/state/appContext';
import { useWorld } from '../../../shared/state/useWorld';
import { useWorldUpdate } from '../../../shared/state/useWorldUpdate';
import { useTheme } from '../../../shared/theme/useTheme';
import { selectMentionTargets, type MentionQuery } from './mentionQuery';
import { insertMention, type NotesProps } from './notesStore';

export function MentionSuggestions({
  query,
  ...notesProps
}: NotesProps & { query: MentionQuery }): ReactElement {
  const { tw } = useTheme();
  const world = useWorld();
  const updateWorld = useWorldUpdate();
  const { createId } = useServices();
  const showOverlay = useOverlay();
  const { matches, searchedQuery, isIndexing } = useEntrySearch(listEntries(world), query.text);
  const targets = selectMentionTargets(matches, searchedQuery, notesProps.subject.entryId);
  const name = query.text.trim();
  const createLabel = `Create “${name}”`;

  const creation = useAsyncAction(async (type: EntryType) => {
    const id = createId();
    const result = await updateWorld((currentWorld, { now }) =>
      addNamedEntry(currentWorld, { id, type, name }, now),
    );
    if (result.isSaved) {
      insertMention(notesProps, result.world, getEntry(result.world, type, id), query.range);
    }
  });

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
