import type { ReactElement } from 'react';

import type { ChartActions } from '../hooks/useChartActions';
import type { ChartScene } from '../utils/chartScene';
import { hasEnd } from '../utils/filterChart';
import { EdgeLabel } from './EdgeLabel';
import { EdgeLayer } from './EdgeLayer';
import { NodeView } from './NodeView';

interface SceneViewProps {
  scene: ChartScene;
  /** This character, its edges and their labels are left to the drag overlay. */
  draggedId: string | null;
  actions: ChartActions;
}

export function SceneView({ scene, draggedId, actions }: SceneViewProps): ReactElement {
  const { scale, textScale, year, hasPortraits, namedNodes } = scene;
  const labels = scene.labels.filter(({ edge }) => !hasEnd(edge.relationship, draggedId));
  const nodes = scene.nodes.filter(({ character }) => character.id !== draggedId);
  return (
    <>
      <EdgeLayer scene={scene} draggedId={draggedId} />
      {nodes.map((node) => (
        <NodeView
          key={node.character.id}
          character={node.character}
          x={node.x}
          y={node.y}
          scale={scale}
          textScale={textScale}
          year={year}
          hasPortrait={hasPortraits}
          hasName={namedNodes.has(node)}
          isHighlighted={node.character === actions.selectedCharacter}
          onActivate={actions.pressCharacter}
        />
      ))}
      {labels.map(({ edge, x, y }) => (
        <EdgeLabel
          key={edge.relationship.id}
          edge={edge}
          x={x}
          y={y}
          scale={scale}
          textScale={textScale}
          year={year}
          onActivate={actions.editRelationship}
        />
      ))}
    </>
  );
}
