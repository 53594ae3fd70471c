import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { groupBy } from '../../domain/groupBy';
import { compareByName } from '../../domain/nameOrder';
import { Button } from '../../shared/components/Button';
import { CardFan } from '../../shared/components/CardFan';
import { IconButton } from '../../shared/components/IconButton';
import { EmptyPage } from '../../shared/layout/EmptyPage';
import { MenuButton } from '../../shared/layout/MenuButton';
import { Screen } from '../../shared/layout/Screen';
import { VirtualGrid } from '../../shared/layout/VirtualGrid';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useWorld } from '../../shared/state/useWorld';
import { MapCard } from '../components/MapCard';
import { NewMapSheet } from '../components/NewMapSheet';

export function MapListScreen(): ReactElement {
  const { maps, pins } = useWorld();
  const showOverlay = useOverlay();

  function showNewMapSheet(): void {
    showOverlay(<NewMapSheet />);
  }

  if (maps.length === 0) {
    return (
      <Screen title="Maps" left={<MenuButton />}>
        <EmptyPage
          illustration={
            <CardFan left="location" center={{ icon: MapIcon, accent: 'map' }} right="event" />
          }
          title="No maps yet"
          message="Add a picture of a continent, a city or a dungeon, then pin your characters, events and locations."
        >
          <Button label="Add map" icon={Plus} variant="primary" onPress={showNewMapSheet} />
        </EmptyPage>
      </Screen>
    );
  }

  const pinsByMapId = groupBy(pins, (pin) => pin.mapId);
  return (
    <Screen
      title="Maps"
      left={<MenuButton />}
      right={<IconButton icon={Plus} label="Add map" onPress={showNewMapSheet} />}
    >
      <VirtualGrid
        data={[...maps].sort(compareByName)}
        keyExtractor={(map) => map.id}
        renderItem={({ item: map }) => (
          <MapCard map={map} pinCount={pinsByMapId.get(map.id)?.length ?? 0} />
        )}
      />
    </Screen>
  );
}
