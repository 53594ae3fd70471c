import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';

import { clamp } from '../../../domain/geometry';
import type { Entry } from '../../../domain/schemas/entrySchemas';
import type { Pin, WorldMap } from '../../../domain/schemas/mapSchemas';
import { joinDetails } from '../../../domain/text';
import { ListRow } from '../../../shared/components/ListRow';
import { Touchable } from '../../../shared/components/Touchable';
import { EntryThumbnail } from '../../../shared/entries/EntryThumbnail';
import { StoredImage } from '../../../shared/images/StoredImage';
import { usePageInsets } from '../../../shared/layout/usePageInsets';
import { useAppNavigation } from '../../../shared/state/appContext';
import { useTheme } from '../../../shared/theme/useTheme';
import { getMapCrop } from './getMapCrop';

const FRAME_ASPECT_RATIO = 3;
const PIN_ZOOM = 2;
const MAP_CENTER = { x: 0.5, y: 0.5 };
const MARKER_SIZE = 44;
const MARKER_BORDER_WIDTH = 3;

interface MapPreviewCardProps {
  map: WorldMap;
  entry: Entry;
  /** The pin of `entry` on `map`. Without it, the card shows the middle of the map. */
  pin?: Pin;
}

/** Keeps the marker of a pin at the edge of the map inside the frame. */
function getMarkerOffset(center: number, frameLength: number): number {
  return clamp(center - MARKER_SIZE / 2, 0, frameLength - MARKER_SIZE);
}

export function MapPreviewCard({ map, entry, pin }: MapPreviewCardProps): ReactElement {
  const { tw, colors } = useTheme();
  const navigation = useAppNavigation();
  const frameWidth = useWindowDimensions().width - 2 * usePageInsets().horizontal;
  const frame = { width: frameWidth, height: Math.round(frameWidth / FRAME_ASPECT_RATIO) };
  const { x, y, width, height } = getMapCrop(map, frame, pin ?? MAP_CENTER, pin ? PIN_ZOOM : 1);
  return (
    <Touchable
      aria-label={joinDetails([`Open map ${map.name}`, pin?.note ?? ''])}
      style={tw`surface overflow-hidden rounded-card`}
      onPress={() => navigation.push('MapView', { mapId: map.id, pinId: pin?.id })}
    >
      <View style={[tw`overflow-hidden bg-map-accent/20`, { height: frame.height }]}>
        <StoredImage
          imagePath={map.imagePath}
          style={{ position: 'absolute', left: x, top: y, width, height }}
          fallback={<Text style={tw`type-caption px-3.5 py-2 text-foreground`}>Image missing</Text>}
        />
        {pin && (
          <View
            style={[
              tw.style(`floating absolute rounded-full bg-${entry.type}-accent`),
              {
                padding: MARKER_BORDER_WIDTH,
                left: getMarkerOffset(x + pin.x * width, frame.width),
                top: getMarkerOffset(y + pin.y * height, frame.height),
              },
            ]}
          >
            <View style={tw`overflow-hidden rounded-full`}>
              <EntryThumbnail entry={entry} size={MARKER_SIZE - 2 * MARKER_BORDER_WIDTH} />
            </View>
          </View>
        )}
      </View>
      <ListRow
        title={map.name}
        subtitle={pin?.note}
        trailing={<ChevronRight size={18} color={colors.secondaryText} />}
      />
    </Touchable>
  );
}
