import { Fragment, type ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import { Path } from 'react-native-svg';

import type { ChartEdge } from '../../domain/chart/chartGeometry';
import { NODE_RADIUS } from '../../domain/chart/chartMetrics';
import { formatPoint, toArrowheadPath, toCurvePath } from '../../domain/chart/edgeCurves';
import { useTheme } from '../../shared/theme/useTheme';
import type { ChartScene } from '../utils/chartScene';
import { getEdgeWidth, groupEdgesByColor } from '../utils/edgeStyles';
import { hasEnd } from '../utils/filterChart';
import { SceneSvg } from './SceneSvg';

const MIN_SCREEN_DOT_DIAMETER = 3;

interface EdgeLayerProps {
  scene: ChartScene;
  /** The edges of this character are left to the drag overlay. */
  draggedId: string | null;
}

function toEdgePath({ source, target, curve }: ChartEdge, isCurved: boolean): string {
  return isCurved ? toCurvePath(curve) : `M${formatPoint(source)}L${formatPoint(target)}`;
}

/** The edges of `scene`, and its nodes when they are dots. */
export function EdgeLayer({ scene, draggedId }: EdgeLayerProps): ReactElement {
  const { accents } = useTheme();
  const { rect, scale, year, hasPortraits, dots } = scene;
  const edges = scene.edges.filter(({ relationship }) => !hasEnd(relationship, draggedId));
  const edgeWidth = getEdgeWidth(scene, PixelRatio.get());
  return (
    <SceneSvg rect={rect} scale={scale}>
      {groupEdgesByColor(edges, year).map(([color, group]) => (
        <Fragment key={color}>
          <Path
            d={group.map((edge) => toEdgePath(edge, hasPortraits)).join('')}
            fill="none"
            stroke={color}
            strokeWidth={edgeWidth}
          />
          {hasPortraits && (
            <Path d={group.map(({ curve }) => toArrowheadPath(curve)).join('')} fill={color} />
          )}
        </Fragment>
      ))}
      {!hasPortraits && (
        <Path
          d={dots.map((dot) => `M${formatPoint(dot)}h1`).join('')}
          fill="none"
          stroke={accents.character.accent}
          strokeWidth={Math.max(2 * NODE_RADIUS, MIN_SCREEN_DOT_DIAMETER / scale)}
          strokeLinecap="round"
        />
      )}
    </SceneSvg>
  );
}
