import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { containsPoint, type Point } from '../../domain/geometry';
import { useHaptics } from '../../shared/hooks/useHaptics';
import { ContentLayer } from '../../shared/viewport/ContentLayer';
import { Viewport } from '../../shared/viewport/Viewport';
import type { ViewportPress } from '../../shared/viewport/viewportGestures';
import { ViewportImage } from '../../shared/viewport/ViewportImage';
import type { MapScene } from '../hooks/useMapScene';
import type { PinEditing } from '../hooks/usePinEditing';
import { findCluster, shouldZoomIntoCluster } from '../utils/clusterPins';
import { createMarkerTarget, layoutMarkers } from '../utils/layoutMarkers';
import { MAX_MAP_SCALE } from '../utils/mapCamera';
import { toMapPoint, toPinPosition } from '../utils/pinPositions';
import { MapPlaceholder } from './MapPlaceholder';
import { MarkerLayer } from './MarkerLayer';

const PLACEMENT_TARGET_ID = 'placement';
const CLUSTER_ZOOM_FACTOR = 2.5;

interface MapCanvasProps {
  mapName: string;
  /** Null if the file is missing. */
  imagePath: string | null;
  scene: MapScene;
  editing: PinEditing;
}

/** The map image with its markers, and the meaning of each gesture on them. */
export function MapCanvas({ mapName, imagePath, scene, editing }: MapCanvasProps): ReactElement {
  const { viewport, contentBounds, clusters } = scene;
  const { selectedPinId, placement } = editing;
  const { fontScale } = useWindowDimensions();
  const playHaptic = useHaptics();
  const [draggedId, setDraggedId] = useState<string | null>(null);

  const markers = viewport.renderWindow
    ? layoutMarkers(clusters, viewport.renderWindow, selectedPinId, fontScale)
    : [];
  const targets = placement
    ? [createMarkerTarget(PLACEMENT_TARGET_ID, toMapPoint(placement.position, contentBounds), true)]
    : markers.map(({ pin, point, pinCount, isSelected }) =>
        createMarkerTarget(pin.id, point, pinCount === 1 || isSelected),
      );

  function movePlacement(point: Point): void {
    editing.setPlacement(
      placement && { ...placement, position: toPinPosition(point, contentBounds) },
    );
  }

  function selectMarker({ targetId, scale }: ViewportPress): void {
    const marker = markers.find(({ pin }) => pin.id === targetId);
    const cluster = findCluster(clusters, targetId);
    if (!marker || !cluster) {
      editing.selectPin(null);
    } else if (shouldZoomIntoCluster(cluster, MAX_MAP_SCALE)) {
      viewport.centerOn(marker.point, scale * CLUSTER_ZOOM_FACTOR);
    } else {
      editing.selectPin(targetId);
      scene.revealPoint(marker.point);
    }
  }

  function handleTap(press: ViewportPress): void {
    if (!placement) {
      selectMarker(press);
    } else if (containsPoint(contentBounds, press.point)) {
      movePlacement(press.point);
    }
  }

  function handleLongPress({ point, targetId }: ViewportPress): void {
    if (targetId !== null || !containsPoint(contentBounds, point)) {
      return;
    }
    playHaptic('drop');
    if (placement) {
      movePlacement(point);
    } else {
      editing.startNewPin(toPinPosition(point, contentBounds));
    }
  }

  async function handleDrop(targetId: string, point: Point): Promise<void> {
    const dropped = scene.pinnedEntries.find(({ pin }) => pin.id === targetId);
    if (dropped) {
      await editing.savePosition(dropped.pin, toPinPosition(point, contentBounds));
    } else {
      movePlacement(point);
    }
  }

  return (
    <Viewport
      label="Map"
      viewport={viewport}
      targets={targets}
      onTap={handleTap}
      onLongPress={handleLongPress}
      onDraggedIdChange={setDraggedId}
      onDrop={handleDrop}
    >
      <ContentLayer camera={viewport.camera}>
        <ViewportImage
          imagePath={imagePath}
          label={`Map of ${mapName}`}
          size={contentBounds}
          fallback={<MapPlaceholder iconSize={96} />}
        />
        <MarkerLayer
          scene={scene}
          markers={markers}
          placement={placement}
          draggedId={draggedId}
          onActivate={editing.selectPin}
        />
      </ContentLayer>
    </Viewport>
  );
}
