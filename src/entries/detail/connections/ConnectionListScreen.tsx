import type { ReactElement } from 'react';

import { ENTRY_TYPE_DEFINITIONS } from '../../../domain/entryTypes';
import { listMentioningEntries } from '../../../domain/mentions/mentionedIn';
import { getEntryConnections } from '../../../domain/queries/entryConnections';
import { findEntry } from '../../../domain/queries/entryQueries';
import { CardList } from '../../../shared/components/CardList';
import { EntryRow } from '../../../shared/entries/EntryRow';
import { HubButton } from '../../../shared/layout/HubButton';
import { Screen } from '../../../shared/layout/Screen';
import { VirtualList } from '../../../shared/layout/VirtualList';
import type { StackScreenProps } from '../../../shared/navigation/routes';
import { useAppNavigation } from '../../../shared/state/appContext';
import { useWorld } from '../../../shared/state/useWorld';
import { MissingEntry } from '../MissingEntry';
import { ConnectionList } from './ConnectionList';
import { MapPreviewCard } from './MapPreviewCard';
import { MentionRow } from './MentionRow';
import { RelationshipRow } from './RelationshipRow';

/** All rows of one section of the detail screen. */
export function ConnectionListScreen({ route }: StackScreenProps<'ConnectionList'>): ReactElement {
  const { entryId, section } = route.params;
  const world = useWorld();
  const navigation = useAppNavigation();
  const subject = findEntry(world, entryId);
  if (!subject) {
    return <MissingEntry entryId={entryId} />;
  }
  const { groups, relationships, pins } = getEntryConnections(world, subject);

  if (section === 'pin') {
    return (
      <Screen title="On the map" right={<HubButton />}>
        <VirtualList
          data={pins}
          keyExtractor={({ pin }) => pin.id}
          renderItem={({ item }) => (
            <MapPreviewCard map={item.map} pin={item.pin} entry={subject} />
          )}
        />
      </Screen>
    );
  }
  if (section === 'relationship') {
    return (
      <ConnectionList
        title="Relationships"
        rows={relationships}
        renderRow={(connection) => (
          <CardList>
            <RelationshipRow connection={connection} />
          </CardList>
        )}
      />
    );
  }
  if (section === 'mention') {
    return (
      <ConnectionList
        title="Mentioned in"
        rows={listMentioningEntries(world, entryId).map((entry) => ({ key: entry.id, entry }))}
        renderRow={({ entry }) => (
          <CardList>
            <MentionRow source={entry} targetId={entryId} />
          </CardList>
        )}
      />
    );
  }
  const group = groups.find(({ type }) => type === section);
  return (
    <ConnectionList
      title={group?.title ?? ENTRY_TYPE_DEFINITIONS[section].pluralLabel}
      rows={group?.connections ?? []}
      renderRow={({ entry, detail }) => (
        <EntryRow
          entry={entry}
          detail={detail}
          onPress={() => navigation.push('EntryDetail', { entryId: entry.id })}
        />
      )}
    />
  );
}
