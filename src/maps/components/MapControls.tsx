import History from 'lucide-react-native/icons/history';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../shared/components/IconButton';
import { useTheme } from '../../shared/theme/useTheme';
import { ZoomButtons } from '../../shared/viewport/ZoomButtons';
import { useYearView } from '../../shared/yearView/useYearView';
import type { MapScene } from '../hooks/useMapScene';
import type { PinEditing } from '../hooks/usePinEditing';
import { toPinPosition } from '../utils/pinPositions';

interface MapControlsProps {
  scene: MapScene;
  editing: PinEditing;
}

/** The floating buttons in the top corners of a map. */
export function MapControls({ scene, editing }: MapControlsProps): ReactElement {
  const { viewport, contentBounds } = scene;
  const { tw } = useTheme();
  const { left, right } = useSafeAreaInsets();
  const { selectedYear, toggleYearView } = useYearView();
  const isPlacingNewPin = editing.placement?.pin === null;

  function startPlacement(): void {
    const position = toPinPosition(viewport.getCenterPoint(), contentBounds);
    editing.selectPin(null);
    editing.setPlacement({ pin: null, position });
  }

  return (
    <>
      <View style={[tw`absolute top-0 m-3 gap-2`, { right }]}>
        <IconButton
          icon={MapPinPlus}
          label="Add pin"
          variant={isPlacingNewPin ? 'floatingSelected' : 'floating'}
          onPress={startPlacement}
        />
        <IconButton
          icon={History}
          label={selectedYear === null ? 'Show one year' : 'Show all years'}
          variant={selectedYear === null ? 'floating' : 'floatingSelected'}
          onPress={toggleYearView}
        />
        <IconButton icon={Scan} label="Fit" variant="floating" onPress={viewport.fitContent} />
      </View>
      <View style={[tw`absolute top-0 m-3 gap-2`, { left }]}>
        <ZoomButtons onZoom={viewport.zoomBy} />
      </View>
    </>
  );
}
