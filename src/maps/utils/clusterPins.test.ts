import { buildPinnedEntry, buildScatteredPins } from '../../../dev/testing/pinBuilders';
import { clusterPins, shouldZoomIntoCluster } from './clusterPins';

describe('clusterPins', () => {
  it('groups pins whose markers would overlap', () => {
    const pins = [buildPinnedEntry(110, 110), buildPinnedEntry(125, 125)];

    expect(clusterPins(pins, 1)).toEqual([pins]);
  });

  it('separates those pins at a larger scale', () => {
    const pins = [buildPinnedEntry(110, 110), buildPinnedEntry(125, 125)];

    expect(clusterPins(pins, 2)).toHaveLength(2);
  });

  it('puts each of 500 pins in exactly one cluster', () => {
    const pins = buildScatteredPins(500);

    const clusteredPins = clusterPins(pins, 1).flat();

    expect(clusteredPins).toHaveLength(500);
    expect(new Set(clusteredPins).size).toBe(500);
  });
});

describe('shouldZoomIntoCluster', () => {
  const firstPin = buildPinnedEntry(0, 0);

  it('is true for many pins that a zoom separates', () => {
    const otherPins = [10, 20, 30].map((x) => buildPinnedEntry(x, 0));

    expect(shouldZoomIntoCluster([firstPin, ...otherPins], 5)).toBe(true);
  });

  it('is false for many pins at one position', () => {
    const otherPins = [0, 0, 0].map((x) => buildPinnedEntry(x, 0));

    expect(shouldZoomIntoCluster([firstPin, ...otherPins], 5)).toBe(false);
  });

  it('is false for two pins', () => {
    expect(shouldZoomIntoCluster([firstPin, buildPinnedEntry(30, 0)], 5)).toBe(false);
  });
});
