import Ellipsis from 'lucide-react-native/icons/ellipsis';
import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { WorldMap } from '../../domain/schemas/mapSchemas';
import { IconButton } from '../../shared/components/IconButton';
import { useIsImageMissing } from '../../shared/images/useIsImageMissing';
import { BackButton } from '../../shared/layout/BackButton';
import { HubButton } from '../../shared/layout/HubButton';
import { Screen } from '../../shared/layout/Screen';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useAppNavigation } from '../../shared/state/appContext';
import { useTheme } from '../../shared/theme/useTheme';
import { useMapActions } from '../hooks/useMapActions';
import { useMapScene } from '../hooks/useMapScene';
import { usePinEditing } from '../hooks/usePinEditing';
import type { PinnedEntry } from '../utils/pinnedEntries';
import { MapCanvas } from './MapCanvas';
import { MapControls } from './MapControls';
import { MapPanel } from './MapPanel';
import { PinListSheet } from './PinListSheet';

interface MapViewProps {
  map: WorldMap;
  initialPinId: string | null;
  backLabel: string;
}

export function MapView({ map, initialPinId, backLabel }: MapViewProps): ReactElement {
  const { tw } = useTheme();
  const { goBack } = useAppNavigation();
  const showOverlay = useOverlay();
  const isImageMissing = useIsImageMissing(map.imagePath);
  const { showMenu, pickNewImage } = useMapActions(map, goBack);
  const editing = usePinEditing(map.id, initialPinId);
  const scene = useMapScene(map, editing.selectedPinId);

  function focusPin({ pin, point }: PinnedEntry): void {
    editing.setPlacement(null);
    editing.selectPin(pin.id);
    scene.focusPoint(point);
  }

  function showPinList(): void {
    showOverlay(<PinListSheet pinnedEntries={scene.pinnedEntries} onSelect={focusPin} />);
  }

  return (
    <Screen
      title={map.name}
      left={<BackButton label={backLabel} />}
      right={
        <>
          <HubButton />
          <IconButton icon={List} label="List pins" onPress={showPinList} />
          <IconButton icon={Ellipsis} label="Map actions" onPress={showMenu} />
        </>
      }
    >
      <View style={tw`flex-1 bg-secondary/15`}>
        <MapCanvas
          mapName={map.name}
          imagePath={isImageMissing ? null : map.imagePath}
          scene={scene}
          editing={editing}
        />
        <MapControls scene={scene} editing={editing} />
        <MapPanel
          scene={scene}
          editing={editing}
          isImageMissing={isImageMissing}
          onPickImage={pickNewImage}
        />
      </View>
    </Screen>
  );
}
