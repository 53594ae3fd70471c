import { listInvalidCaptures } from '../../../dev/testing/listInvalidCaptures';
import { getCurvePoint, toArrowheadPath, toCurvePath } from '../../domain/chart/edgeCurves';
import { getDraggedCurve } from './draggedEdges';

describe('the functions that a drag calls on the UI thread', () => {
  it.each(Object.entries({ getDraggedCurve, getCurvePoint, toCurvePath, toArrowheadPath }))(
    '%s captures only worklets that are already defined',
    (name, worklet) => {
      expect(listInvalidCaptures(name, worklet)).toEqual([]);
    },
  );
});
