import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  getMaxNameWidth,
  NAME_HEIGHT,
  NAME_PADDING,
  NODE_RADIUS,
} from '../../domain/chart/chartMetrics';
import type { Point } from '../../domain/geometry';
import type { Character } from '../../domain/schemas/entrySchemas';
import { useTheme } from '../../shared/theme/useTheme';
import { getActivationProps } from '../../shared/viewport/getActivationProps';
import { describeNode } from '../utils/chartDescriptions';
import { BADGE_OFFSET, BADGE_PADDING, getBadgeText, isDeadInYear } from '../utils/yearMarks';
import { ChartText } from './ChartText';
import { NodePortrait } from './NodePortrait';

const BADGE_ZOOM = 0.92;
const BADGE_HEIGHT = 20;

/** `x` and `y` are in chart units. */
interface NodeViewProps extends Point {
  character: Character;
  scale: number;
  textScale: number;
  year: number | null;
  hasPortrait: boolean;
  hasName: boolean;
  isHighlighted: boolean;
  onActivate?: (characterId: string) => void;
}

/** Memoised, so that a pan renders only the nodes that enter the window. */
export const NodeView = memo(function NodeView({
  character,
  x,
  y,
  scale,
  textScale,
  year,
  hasPortrait,
  hasName,
  isHighlighted,
  onActivate,
}: NodeViewProps): ReactElement {
  const { tw, colors } = useTheme();
  const radius = NODE_RADIUS * scale;
  const textZoom = textScale * scale;
  const maxTextWidth = getMaxNameWidth(textScale) * scale;
  const badgeText = getBadgeText(character, year);
  const isDead = isDeadInYear(character, year);
  const nameColor = isDead ? colors.secondaryText : colors.text;
  return (
    <View
      {...getActivationProps(describeNode(character, year), () => onActivate?.(character.id))}
      style={[
        tw`absolute items-center justify-center`,
        { left: x * scale - radius, top: y * scale - radius },
        { width: 2 * radius, height: 2 * radius },
      ]}
    >
      {hasPortrait && (
        <NodePortrait
          character={character}
          scale={scale}
          isDimmed={isDead}
          isHighlighted={isHighlighted}
        />
      )}
      {hasName && (
        <ChartText
          text={character.name}
          center={{ x: radius, y: 2 * radius + (NAME_HEIGHT * textZoom) / 2 }}
          maxWidth={maxTextWidth}
          zoom={textZoom}
          height={NAME_HEIGHT}
          padding={NAME_PADDING}
          color={isHighlighted ? colors.onPrimary : nameColor}
          style={isHighlighted ? tw`bg-primary` : tw`bg-page`}
        />
      )}
      {hasPortrait && hasName && badgeText !== null && (
        <ChartText
          text={badgeText}
          center={{ x: radius + BADGE_OFFSET.x * scale, y: radius + BADGE_OFFSET.y * scale }}
          maxWidth={maxTextWidth}
          zoom={textZoom * BADGE_ZOOM}
          height={BADGE_HEIGHT}
          padding={BADGE_PADDING}
          color={colors.card}
          style={tw`bg-foreground`}
        />
      )}
    </View>
  );
});
