import { buildChartScene, type ChartScene } from '../../src/chart/utils/chartScene';
import { buildSceneSource } from '../../src/chart/utils/sceneSource';
import { sortByPriority } from '../../src/chart/utils/sortByPriority';
import { getCenteredRect } from '../../src/domain/chart/chartMetrics';
import { resolveChartPositions } from '../../src/domain/chart/chartPositions';
import { getCenter } from '../../src/domain/geometry';
import type { World } from '../../src/domain/schemas/worldSchemas';

/** Builds the scene of a phone-sized window at the centre of the chart. */
export function buildScene(world: World, scale: number): ChartScene {
  const positions = resolveChartPositions(world);
  const source = buildSceneSource(sortByPriority(world, positions), positions, 1);
  const windowSize = { width: 660 / scale, height: 1_050 / scale };
  return buildChartScene(
    source,
    getCenteredRect(getCenter(source.bounds), windowSize),
    scale,
    null,
  );
}
