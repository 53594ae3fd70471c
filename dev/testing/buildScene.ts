import { buildChartScene, type ChartScene } from '../../src/chart/utils/chartScene';
import { buildChartGeometry } from '../../src/domain/chart/chartGeometry';
import { getCenteredRect } from '../../src/domain/chart/chartMetrics';
import { resolveChartPositions } from '../../src/domain/chart/chartPositions';
import { getCenter } from '../../src/domain/geometry';
import type { World } from '../../src/domain/schemas/worldSchemas';

/** Builds the scene of a phone-sized window at the centre of the chart. */
export function buildScene(world: World, scale: number): ChartScene {
  const geometry = buildChartGeometry(world, resolveChartPositions(world));
  const windowSize = { width: 660 / scale, height: 1_050 / scale };
  return buildChartScene(
    geometry,
    getCenteredRect(getCenter(geometry.bounds), windowSize),
    scale,
    null,
  );
}
