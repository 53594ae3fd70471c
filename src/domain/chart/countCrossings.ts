import type { Point } from '../geometry';

interface Segment {
  source: Point;
  target: Point;
}

/** The sign of the result tells on which side of `segment` the `point` is. */
function getSide({ source, target }: Segment, point: Point): number {
  return (
    (target.x - source.x) * (point.y - source.y) - (target.y - source.y) * (point.x - source.x)
  );
}

function separatesEnds(line: Segment, { source, target }: Segment): boolean {
  return getSide(line, source) * getSide(line, target) < 0;
}

/** Counts the pairs of `segments` that cross, in quadratic time. A shared end is no crossing. */
export function countCrossings(segments: readonly Segment[]): number {
  let crossingCount = 0;
  segments.forEach((first, index) => {
    for (const second of segments.slice(index + 1)) {
      if (separatesEnds(first, second) && separatesEnds(second, first)) {
        crossingCount += 1;
      }
    }
  });
  return crossingCount;
}
