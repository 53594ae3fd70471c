import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { getCategoryLabel } from '../../domain/entryTypes';
import { findEntry } from '../../domain/queries/entryQueries';
import type { Entry } from '../../domain/schemas/entrySchemas';
import { CardFan } from '../../shared/components/CardFan';
import { EmptyState } from '../../shared/components/EmptyState';
import { Section } from '../../shared/components/Section';
import { EntryCard } from '../../shared/entries/EntryCard';
import { ScreenScrollView } from '../../shared/layout/ScreenScrollView';
import { usePreferences } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';

/** The keyboard would cover a centred empty state. */
const TOP_ALIGNED = { flexGrow: 0 };

/** The content of the Search tab while its field is empty. */
export function RecentlyOpened({ onOpen }: { onOpen: (entry: Entry) => void }): ReactElement {
  const world = useWorld();
  const entryIds = usePreferences((preferences) => preferences.recentEntryIdsByWorldId[world.id]);
  const entries = (entryIds ?? []).flatMap((entryId) => findEntry(world, entryId) ?? []);
  return (
    <ScreenScrollView keyboardDismissMode="on-drag" contentContainerStyle={TOP_ALIGNED}>
      {entries.length === 0 ? (
        <EmptyState
          illustration={
            <CardFan center={{ icon: Search, accent: 'location' }} left="character" right="item" />
          }
          title="Find anything"
          message="Type a name, a tag or any few words. Entries you open will be listed here."
        />
      ) : (
        <Section icon={Clock} title="Recently opened">
          {entries.map((entry) => (
            <EntryCard
              key={entry.id}
              entry={entry}
              caption={getCategoryLabel(entry)}
              query=""
              onPress={() => onOpen(entry)}
            />
          ))}
        </Section>
      )}
    </ScreenScrollView>
  );
}
