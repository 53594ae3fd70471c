import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import type { Point } from '../../domain/geometry';
import { getYearState } from '../../domain/yearView/yearState';
import { useTheme } from '../../shared/theme/useTheme';
import type { MapScene } from '../hooks/useMapScene';
import type { Placement } from '../hooks/usePinEditing';
import type { Marker } from '../utils/layoutMarkers';
import { toMapPoint } from '../utils/pinPositions';
import { MarkerAnchor } from './MarkerAnchor';
import { PinMarker } from './PinMarker';
import { PinShape } from './PinShape';

interface MarkerLayerProps {
  scene: MapScene;
  markers: readonly Marker[];
  placement: Placement | null;
  draggedId: string | null;
  onActivate: (pinId: string) => void;
}

/** Layout would round `left` and `top`, and zooming would magnify that error. */
function getTranslationStyle({ x, y }: Point): Pick<ViewStyle, 'transform'> {
  'worklet';
  return { transform: [{ translateX: x }, { translateY: y }] };
}

/** The markers of a map, in content coordinates, with the pin that is being moved on top. */
export function MarkerLayer({
  scene,
  markers,
  placement,
  draggedId,
  onActivate,
}: MarkerLayerProps): ReactElement {
  const { tw } = useTheme();
  const { camera, dragPosition } = scene.viewport;
  // A pan leaves this value unchanged, so it updates no marker.
  const cameraScale = useDerivedValue(() => camera.get().scale);
  const dragStyle = useAnimatedStyle(() => getTranslationStyle(dragPosition.get()));
  const originStyle = tw`absolute left-0 top-0 size-px`;

  const movingPinId = placement ? placement.pin?.id : draggedId;
  const movingEntry = scene.pinnedEntries.find(({ pin }) => pin.id === movingPinId)?.entry;
  const movingMarker = (
    <MarkerAnchor cameraScale={cameraScale}>
      <PinShape entry={movingEntry} isSelected />
    </MarkerAnchor>
  );

  return (
    <>
      {markers
        .filter(({ pin }) => pin.id !== movingPinId)
        .map(({ pin, point, ...markerProps }) => (
          <View key={pin.id} style={[originStyle, getTranslationStyle(point)]}>
            <MarkerAnchor cameraScale={cameraScale}>
              <PinMarker
                {...markerProps}
                pinId={pin.id}
                yearState={getYearState(markerProps.entry, scene.year)}
                onActivate={onActivate}
              />
            </MarkerAnchor>
          </View>
        ))}
      {draggedId !== null && (
        <Animated.View style={[originStyle, dragStyle]}>{movingMarker}</Animated.View>
      )}
      {draggedId === null && placement && (
        <View
          style={[
            originStyle,
            getTranslationStyle(toMapPoint(placement.position, scene.contentBounds)),
          ]}
        >
          {movingMarker}
        </View>
      )}
    </>
  );
}
