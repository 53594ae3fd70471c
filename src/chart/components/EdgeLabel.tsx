import type { ReactElement } from 'react';

import type { ChartEdge } from '../../domain/chart/chartGeometry';
import { LABEL_HEIGHT, LABEL_PADDING } from '../../domain/chart/chartMetrics';
import type { Point } from '../../domain/geometry';
import type { Relationship } from '../../domain/schemas/connectionSchemas';
import { useTheme } from '../../shared/theme/useTheme';
import { getActivationProps } from '../../shared/viewport/getActivationProps';
import { describeRelationship } from '../utils/chartDescriptions';
import { getEdgeColor } from '../utils/edgeStyles';
import { isEdgeDimmed } from '../utils/yearMarks';
import { ChartText } from './ChartText';

const BORDER_WIDTH = 1.25;
/** Fits the longest label in full-width characters. */
const MAX_WIDTH = 440;

/** `x` and `y` are in chart units. */
interface EdgeLabelProps extends Point {
  edge: ChartEdge;
  scale: number;
  textScale: number;
  year: number | null;
  onActivate?: (relationship: Relationship) => void;
}

export function EdgeLabel({
  edge,
  x,
  y,
  scale,
  textScale,
  year,
  onActivate,
}: EdgeLabelProps): ReactElement {
  const { tw, colors } = useTheme();
  const { relationship, source, target } = edge;
  const description = describeRelationship(relationship, source.character, target.character);
  return (
    <ChartText
      {...getActivationProps(description, () => onActivate?.(relationship))}
      text={relationship.label}
      center={{ x: x * scale, y: y * scale }}
      maxWidth={MAX_WIDTH * textScale * scale}
      zoom={textScale * scale}
      height={LABEL_HEIGHT}
      padding={LABEL_PADDING - BORDER_WIDTH}
      color={isEdgeDimmed(edge, year) ? colors.secondaryText : colors.text}
      style={[tw`bg-card`, { borderWidth: BORDER_WIDTH, borderColor: getEdgeColor(edge, year) }]}
    />
  );
}
