import AtSign from 'lucide-react-native/icons/at-sign';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { listMentioningEntries } from '../../../domain/mentions/mentionedIn';
import { getEntryConnections } from '../../../domain/queries/entryConnections';
import { findMap } from '../../../domain/queries/mapQueries';
import type { Entry } from '../../../domain/schemas/entrySchemas';
import { CardList } from '../../../shared/components/CardList';
import { ChipGroup } from '../../../shared/components/ChipGroup';
import { Section } from '../../../shared/components/Section';
import { EntryChip } from '../../../shared/entries/EntryChip';
import { ENTRY_ICONS } from '../../../shared/entries/entryIcons';
import { useWorld } from '../../../shared/state/useWorld';
import { MapPreviewCard } from './MapPreviewCard';
import { MentionRow } from './MentionRow';
import { RelationshipsSection } from './RelationshipsSection';
import { ShowAllButton } from './ShowAllButton';

const PREVIEW_CHIP_COUNT = 12;
const PREVIEW_PIN_COUNT = 3;
const PREVIEW_MENTION_COUNT = 5;

/** Each section renders a bounded preview, so its cost is independent of the connection count. */
export function ConnectionSections({ entry }: { entry: Entry }): ReactElement {
  const world = useWorld();
  const { groups, relationships, pins } = getEntryConnections(world, entry);
  const mentioningEntries = listMentioningEntries(world, entry.id);
  const ownMap = entry.type === 'location' && entry.mapId !== null && findMap(world, entry.mapId);
  return (
    <>
      {ownMap && (
        <Section icon={MapIcon} title="Map of this place">
          <MapPreviewCard map={ownMap} entry={entry} />
        </Section>
      )}
      {groups.map(({ title, type, connections }) => (
        <Section key={type} icon={ENTRY_ICONS[type]} title={title}>
          <ChipGroup>
            {connections.slice(0, PREVIEW_CHIP_COUNT).map((connection) => (
              <EntryChip key={connection.key} entry={connection.entry} detail={connection.detail} />
            ))}
          </ChipGroup>
          {connections.length > PREVIEW_CHIP_COUNT && (
            <ShowAllButton entryId={entry.id} section={type} count={connections.length} />
          )}
        </Section>
      ))}
      {entry.type === 'character' && (
        <RelationshipsSection character={entry} connections={relationships} />
      )}
      {pins.length > 0 && (
        <Section icon={MapPin} title="On the map">
          {pins.slice(0, PREVIEW_PIN_COUNT).map(({ pin, map }) => (
            <MapPreviewCard key={pin.id} map={map} pin={pin} entry={entry} />
          ))}
          {pins.length > PREVIEW_PIN_COUNT && (
            <ShowAllButton entryId={entry.id} section="pin" count={pins.length} />
          )}
        </Section>
      )}
      {mentioningEntries.length > 0 && (
        <Section icon={AtSign} title="Mentioned in">
          <CardList>
            {mentioningEntries.slice(0, PREVIEW_MENTION_COUNT).map((source) => (
              <MentionRow key={source.id} source={source} targetId={entry.id} />
            ))}
          </CardList>
          {mentioningEntries.length > PREVIEW_MENTION_COUNT && (
            <ShowAllButton entryId={entry.id} section="mention" count={mentioningEntries.length} />
          )}
        </Section>
      )}
    </>
  );
}
