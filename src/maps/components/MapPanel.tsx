import ImageOff from 'lucide-react-native/icons/image-off';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '../../shared/components/Banner';
import { TipCard } from '../../shared/components/TipCard';
import { usePageInsets } from '../../shared/layout/usePageInsets';
import { useTheme } from '../../shared/theme/useTheme';
import { YearControl } from '../../shared/yearView/YearControl';
import type { MapScene } from '../hooks/useMapScene';
import type { PinEditing } from '../hooks/usePinEditing';
import { findCluster } from '../utils/clusterPins';
import { PinCard } from './PinCard';
import { PlacementCard } from './PlacementCard';

interface MapPanelProps {
  scene: MapScene;
  editing: PinEditing;
  isImageMissing: boolean;
  onPickImage: () => void;
}

function CurrentCard({ scene, editing, isImageMissing, onPickImage }: MapPanelProps): ReactElement {
  const { placement, selectedPinId } = editing;
  if (placement) {
    return <PlacementCard placement={placement} scene={scene} editing={editing} />;
  }
  const cluster = findCluster(scene.clusters, selectedPinId);
  const selected = cluster?.find(({ pin }) => pin.id === selectedPinId);
  if (cluster && selected) {
    return (
      <PinCard
        pinnedEntry={selected}
        cluster={cluster}
        onSelect={editing.selectPin}
        onEdit={() => editing.editPin(selected.pin)}
      />
    );
  }
  if (isImageMissing) {
    return (
      <Banner
        icon={ImageOff}
        tone="warning"
        message="This map’s image is missing. Your pins are safe. Choose the image again."
        onPress={onPickImage}
      />
    );
  }
  return (
    <TipCard
      tipId="map"
      icon={Pointer}
      title="Touch and hold to add a pin"
      message="Drag a pin to move it. Tap it to read it."
    />
  );
}

/** The card and the year bar at the bottom of a map. They never grow over the map's buttons. */
export function MapPanel(props: MapPanelProps): ReactElement {
  const { tw } = useTheme();
  const { bottom } = usePageInsets();
  return (
    <View pointerEvents="box-none" style={[tw`absolute inset-x-3 top-44 items-center`, { bottom }]}>
      <View pointerEvents="box-none" style={tw`w-full max-w-125 flex-1 justify-end gap-2`}>
        <CurrentCard {...props} />
        {!props.editing.placement && <YearControl />}
      </View>
    </View>
  );
}
