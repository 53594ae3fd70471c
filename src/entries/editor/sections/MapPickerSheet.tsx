import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { compareByName } from '../../../domain/nameOrder';
import { Button } from '../../../shared/components/Button';
import { CardList } from '../../../shared/components/CardList';
import { IconBadge } from '../../../shared/components/IconBadge';
import { ListRow } from '../../../shared/components/ListRow';
import { MapThumbnail } from '../../../shared/images/MapThumbnail';
import { ListSheet } from '../../../shared/overlay/ListSheet';
import { Sheet } from '../../../shared/overlay/Sheet';
import { useCurrentOverlay } from '../../../shared/overlay/useOverlay';
import { useWorld } from '../../../shared/state/useWorld';
import { useTheme } from '../../../shared/theme/useTheme';

export function MapPickerSheet({ onSelect }: { onSelect: (mapId: string) => void }): ReactElement {
  const { tw } = useTheme();
  const { close } = useCurrentOverlay();
  const maps = [...useWorld().maps].sort(compareByName);

  if (maps.length === 0) {
    return (
      <Sheet
        title="No maps yet"
        badge={<IconBadge icon={MapIcon} tone="map" size={60} />}
        actions={<Button label="OK" onPress={close} />}
      >
        <Text style={tw`type-body text-center text-secondary`}>
          Add one in the Maps tab, then choose it here. This location’s pin will open it.
        </Text>
      </Sheet>
    );
  }
  return (
    <ListSheet
      title="Choose a map"
      rows={maps}
      getRowKey={(map) => map.id}
      actions={<Button label="Cancel" onPress={close} />}
      renderRow={(map) => (
        <CardList>
          <ListRow
            title={map.name}
            leading={<MapThumbnail map={map} />}
            onPress={() => {
              close();
              onSelect(map.id);
            }}
          />
        </CardList>
      )}
    />
  );
}
