import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NODE_RADIUS } from '../../domain/chart/chartMetrics';
import type { Character } from '../../domain/schemas/entrySchemas';
import { EntryThumbnail } from '../../shared/entries/EntryThumbnail';
import { useTheme } from '../../shared/theme/useTheme';
import { MIN_DETAIL_SCALE } from '../utils/chartScene';

const DIAMETER = 2 * NODE_RADIUS;
const RING_WIDTH = 4;
const DIMMED_STYLE = { opacity: 0.45, filter: 'grayscale(1)' };

interface NodePortraitProps {
  character: Character;
  scale: number;
  isDimmed: boolean;
  isHighlighted: boolean;
}

/** Scaled with a transform, because a change of layout size would decode the image again. */
export function NodePortrait({
  character,
  scale,
  isDimmed,
  isHighlighted,
}: NodePortraitProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={{ width: DIAMETER, height: DIAMETER, transform: [{ scale }] }}>
      {isHighlighted && <View style={tw`absolute -inset-2.5 rounded-full bg-primary/30`} />}
      <View
        style={tw.style(
          'surface flex-1 items-center justify-center rounded-full',
          scale < MIN_DETAIL_SCALE && 'border-4 border-character-accent',
          isHighlighted && 'border-primary bg-primary',
        )}
      >
        <View style={isDimmed && DIMMED_STYLE}>
          <EntryThumbnail entry={character} size={DIAMETER - 2 * RING_WIDTH} />
        </View>
      </View>
    </View>
  );
}
