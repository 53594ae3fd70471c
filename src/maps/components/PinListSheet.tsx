import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';

import { formatCount } from '../../domain/text';
import { Button } from '../../shared/components/Button';
import { CardList } from '../../shared/components/CardList';
import { EmptyState } from '../../shared/components/EmptyState';
import { IconBadge } from '../../shared/components/IconBadge';
import { ListRow } from '../../shared/components/ListRow';
import { EntryThumbnail } from '../../shared/entries/EntryThumbnail';
import { NoMatches } from '../../shared/entries/NoMatches';
import { SearchField } from '../../shared/forms/SearchField';
import { PageBlock } from '../../shared/layout/PageBlock';
import { VirtualList } from '../../shared/layout/VirtualList';
import { Sheet } from '../../shared/overlay/Sheet';
import { useCurrentOverlay } from '../../shared/overlay/useOverlay';
import { useWorld } from '../../shared/state/useWorld';
import { searchPinnedEntries, type PinnedEntry } from '../utils/pinnedEntries';
import { describePinPosition } from '../utils/pinPositions';
import { PinnedEntryCaption } from './PinnedEntryCaption';

interface PinListSheetProps {
  pinnedEntries: readonly PinnedEntry[];
  onSelect: (pinnedEntry: PinnedEntry) => void;
}

/** Every pin of a map, for finding one without panning or zooming. */
export function PinListSheet({ pinnedEntries, onSelect }: PinListSheetProps): ReactElement {
  const world = useWorld();
  const { close } = useCurrentOverlay();
  const [query, setQuery] = useState('');
  const closeButton = <Button label="Close" onPress={close} />;

  if (pinnedEntries.length === 0) {
    return (
      <Sheet title="Pins" actions={closeButton}>
        <EmptyState
          illustration={<IconBadge icon={MapPin} tone="map" size={64} />}
          title="No pins yet"
          message="Touch and hold the map, or tap its pin button, to place a character, an event or a location."
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={formatCount(pinnedEntries.length, 'pin')} isFullHeight actions={closeButton}>
      <PageBlock>
        <SearchField placeholder="Search pins" value={query} onChangeText={setQuery} />
      </PageBlock>
      <VirtualList
        data={searchPinnedEntries(world, pinnedEntries, query)}
        keyExtractor={({ pin }) => pin.id}
        scrollResetKey={query}
        renderItem={({ item }) => (
          <CardList>
            <ListRow
              title={item.entry.name}
              subtitle={
                <>
                  <PinnedEntryCaption entry={item.entry} />
                  {item.pin.note !== '' && `\n${item.pin.note}`}
                </>
              }
              accessibleName={`${item.entry.name}, ${describePinPosition(item.pin)}. ${item.pin.note}`}
              leading={<EntryThumbnail entry={item.entry} />}
              onPress={() => {
                close();
                onSelect(item);
              }}
            />
          </CardList>
        )}
        ListEmptyComponent={<NoMatches />}
      />
    </Sheet>
  );
}
