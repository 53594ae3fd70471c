import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { moveChartNode } from '../../domain/chart/chartPositions';
import { getCenter } from '../../domain/geometry';
import { useWorldUpdate } from '../../shared/state/useWorldUpdate';
import { useTheme } from '../../shared/theme/useTheme';
import { ContentLayer } from '../../shared/viewport/ContentLayer';
import type { ViewportController } from '../../shared/viewport/useViewport';
import { Viewport } from '../../shared/viewport/Viewport';
import type { ViewportPress } from '../../shared/viewport/viewportGestures';
import { WindowLayer } from '../../shared/viewport/WindowLayer';
import type { ChartActions } from '../hooks/useChartActions';
import { findEdgeAt, findNameAt, listHitTargets } from '../utils/chartHitTest';
import type { ChartScene } from '../utils/chartScene';
import { DotGrid } from './DotGrid';
import { DragOverlay } from './DragOverlay';
import { SceneView } from './SceneView';

interface ChartCanvasProps {
  viewport: ViewportController;
  /** Null until the viewport has a size. */
  scene: ChartScene | null;
  actions: ChartActions;
}

export function ChartCanvas({ viewport, scene, actions }: ChartCanvasProps): ReactElement {
  const { tw } = useTheme();
  const updateWorld = useWorldUpdate();
  const { camera, dragPosition, renderWindow } = viewport;
  const [draggedId, setDraggedId] = useState<string | null>(null);
  const draggedNode = scene?.nodes.find(({ character }) => character.id === draggedId);

  function findCharacterId({ targetId, point }: ViewportPress): string | null {
    return targetId ?? (scene && findNameAt(scene, point));
  }

  function handleTap(press: ViewportPress): void {
    const characterId = findCharacterId(press);
    if (characterId !== null) {
      actions.pressCharacter(characterId);
      return;
    }
    const edge = scene && findEdgeAt(scene, press.point);
    if (actions.selectedCharacter) {
      actions.clearSelection();
    } else if (edge) {
      actions.editRelationship(edge.relationship);
    }
  }

  function handleLongPress(press: ViewportPress): void {
    const characterId = findCharacterId(press);
    if (characterId !== null) {
      actions.selectCharacter(characterId);
    }
  }

  function handleDraggedIdChange(characterId: string | null): void {
    setDraggedId(characterId);
    // A long press that turns into a drag is a move, not the start of a relationship.
    if (characterId === actions.selectedCharacter?.id) {
      actions.clearSelection();
    }
  }

  return (
    <Viewport
      label="Relationship chart"
      viewport={viewport}
      targets={scene ? listHitTargets(scene) : undefined}
      onTap={handleTap}
      onLongPress={handleLongPress}
      onDraggedIdChange={handleDraggedIdChange}
      onDrop={(id, position) => updateWorld((world) => moveChartNode(world, id, position))}
    >
      <DotGrid camera={camera} />
      <ContentLayer camera={camera}>
        {scene && renderWindow && (
          <WindowLayer renderWindow={renderWindow}>
            {/* Children are placed relative to the chart's origin, so a pan changes no props. */}
            <View
              style={[
                tw`absolute size-full`,
                { left: renderWindow.camera.x, top: renderWindow.camera.y },
              ]}
              collapsable={false}
            >
              <SceneView scene={scene} draggedId={draggedId} actions={actions} />
              {draggedNode && (
                <DragOverlay
                  scene={scene}
                  node={draggedNode}
                  viewportCenter={getCenter(renderWindow.contentRect)}
                  dragPosition={dragPosition}
                />
              )}
            </View>
          </WindowLayer>
        )}
      </ContentLayer>
    </Viewport>
  );
}
