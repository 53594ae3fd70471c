import type { ReactElement } from 'react';
import { PixelRatio, useWindowDimensions } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { ChartNode } from '../../domain/chart/chartGeometry';
import { getCenteredRect } from '../../domain/chart/chartMetrics';
import type { Point } from '../../domain/geometry';
import type { ChartScene } from '../utils/chartScene';
import { toDraggedEdge } from '../utils/draggedEdges';
import { getEdgeWidth, groupEdgesByColor } from '../utils/edgeStyles';
import { hasEnd } from '../utils/filterChart';
import { DragFollower } from './DragFollower';
import { DraggedEdgePaths } from './DraggedEdgePaths';
import { EdgeLabel } from './EdgeLabel';
import { NodeView } from './NodeView';
import { SceneSvg } from './SceneSvg';

/** Each moving label is a separate animation. */
const MAX_LABEL_COUNT = 20;

interface DragOverlayProps {
  scene: ChartScene;
  node: ChartNode;
  /** The centre of the viewport, in chart coordinates. */
  viewportCenter: Point;
  dragPosition: SharedValue<Point>;
}

/** The dragged `node` with its edges and labels. They move without a React commit. */
export function DragOverlay({
  scene,
  node,
  viewportCenter,
  dragPosition,
}: DragOverlayProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const { scale, textScale, year } = scene;
  const { character } = node;
  const edges = scene.edges.filter((edge) => hasEnd(edge.relationship, character.id));
  const labels = scene.labels.filter(({ edge }) => hasEnd(edge.relationship, character.id));
  // This Svg is redrawn on every frame and the camera rests during a drag, so it has no overscan.
  const rect = getCenteredRect(viewportCenter, { width: width / scale, height: height / scale });
  return (
    <>
      <SceneSvg rect={rect} scale={scale}>
        {groupEdgesByColor(edges, year).map(([color, group]) => (
          <DraggedEdgePaths
            key={color}
            edges={group.map((edge) => toDraggedEdge(edge, node))}
            color={color}
            width={getEdgeWidth(scene, PixelRatio.get())}
            dragPosition={dragPosition}
          />
        ))}
      </SceneSvg>
      {labels.slice(0, MAX_LABEL_COUNT).map(({ edge }) => (
        <DragFollower
          key={edge.relationship.id}
          edge={toDraggedEdge(edge, node)}
          scale={scale}
          dragPosition={dragPosition}
        >
          <EdgeLabel edge={edge} x={0} y={0} scale={scale} textScale={textScale} year={year} />
        </DragFollower>
      ))}
      <DragFollower scale={scale} dragPosition={dragPosition}>
        <NodeView
          character={character}
          x={0}
          y={0}
          scale={scale}
          textScale={textScale}
          year={year}
          hasPortrait
          hasName
          isHighlighted
        />
      </DragFollower>
    </>
  );
}
