import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { groupBy } from '../../domain/groupBy';
import { compareByName } from '../../domain/nameOrder';
import { Button } from '../../shared/components/Button';
import { CardFan } from '../../shared/components/CardFan';
import { IconButton } from '../../shared/components/IconButton';
import { EmptyPage } from '../../shared/layout/EmptyPage';
import { MenuButton } from '../../shared/layout/MenuButton';
import { Screen } from '../../shared/layout/Screen';
import { useIsWideScreen } from '../../shared/layout/useIsWideScreen';
import { VirtualList } from '../../shared/layout/VirtualList';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useWorld } from '../../shared/state/useWorld';
import { useTheme } from '../../shared/theme/useTheme';
import { MapCard } from '../components/MapCard';
import { NewMapSheet } from '../components/NewMapSheet';

export function MapListScreen(): ReactElement {
  const { tw } = useTheme();
  const { maps, pins } = useWorld();
  const showOverlay = useOverlay();
  const hasTwoColumns = useIsWideScreen() && maps.length > 1;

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
          message="Add a picture of a continent, a city or a dungeon, then pin your characters, events and locations on it."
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
      <VirtualList
        data={[...maps].sort(compareByName)}
        numColumns={hasTwoColumns ? 2 : 1}
        keyExtractor={(map) => map.id}
        ItemSeparatorComponent={null}
        renderItem={({ item: map, index }) => (
          <View
            style={tw.style(
              'grow pb-2.5',
              hasTwoColumns && (index % 2 === 0 ? 'pr-1.25' : 'pl-1.25'),
            )}
          >
            <MapCard map={map} pinCount={pinsByMapId.get(map.id)?.length ?? 0} />
          </View>
        )}
      />
    </Screen>
  );
}
