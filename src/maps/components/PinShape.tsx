import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ENTRY_ICONS } from '../../shared/entries/entryIcons';
import { EntryThumbnail } from '../../shared/entries/EntryThumbnail';
import { useTheme } from '../../shared/theme/useTheme';
import { MARKER_HEIGHT, MARKER_WIDTH, SELECTED_MARKER_SCALE } from '../utils/layoutMarkers';
import type { PinnableEntry } from '../utils/pinnedEntries';

const RING_WIDTH = 3;

interface PinShapeProps {
  /** Undefined for a new pin whose entry is not chosen yet. */
  entry: PinnableEntry | undefined;
  isSelected: boolean;
  isDimmed?: boolean;
}

/** A round head above a tail. The tip is at the centre of the bottom edge. */
export function PinShape({ entry, isSelected, isDimmed = false }: PinShapeProps): ReactElement {
  const { tw, colors, accents } = useTheme();
  const scale = isSelected ? SELECTED_MARKER_SCALE : 1;
  const width = MARKER_WIDTH * scale;
  const tailSide = width / 2;
  const accentColor = entry ? accents[entry.type].accent : colors.primary;
  const backgroundColor = isDimmed ? colors.secondaryText : accentColor;
  const Icon = entry ? ENTRY_ICONS[entry.type] : Plus;
  return (
    <View
      aria-hidden
      needsOffscreenAlphaCompositing={isDimmed}
      style={[
        tw.style('items-center', isDimmed && 'opacity-60'),
        { width, height: MARKER_HEIGHT * scale },
      ]}
    >
      <View
        style={[
          tw`floating absolute top-0 rounded-full`,
          { width, height: width, backgroundColor },
        ]}
      />
      <View
        style={{
          position: 'absolute',
          // Puts the lowest corner of the rotated square on the bottom edge.
          bottom: (tailSide * (Math.SQRT2 - 1)) / 2,
          width: tailSide,
          height: tailSide,
          backgroundColor,
          transform: [{ rotate: '45deg' }],
        }}
      />
      <View style={[tw`justify-center`, { height: width }]}>
        {entry?.type === 'character' ? (
          <EntryThumbnail entry={entry} size={width - 2 * RING_WIDTH} />
        ) : (
          <Icon size={width * 0.48} color={entry ? colors.onImage : colors.onPrimary} />
        )}
      </View>
    </View>
  );
}
