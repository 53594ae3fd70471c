import { buildPinnedEntry, buildScatteredPins } from '../../../dev/testing/pinBuilders';
import { getRenderWindow } from '../../shared/viewport/renderWindow';
import { clusterPins } from './clusterPins';
import { layoutMarkers, type Marker } from './layoutMarkers';
import type { PinnedEntry } from './pinnedEntries';

function layoutPins(pins: PinnedEntry[], selected?: PinnedEntry, scale = 1): Marker[] {
  const renderWindow = getRenderWindow({ x: -100, y: -200, scale }, { width: 390, height: 740 }, 3);
  return layoutMarkers(clusterPins(pins, scale), renderWindow, selected?.pin.id ?? null, 1);
}

describe('layoutMarkers', () => {
  it('culls a pin outside the render window', () => {
    expect(layoutPins([buildPinnedEntry(1000, 100)])).toEqual([]);
  });

  it('labels pins that are far apart', () => {
    const markers = layoutPins([buildPinnedEntry(100, 100), buildPinnedEntry(300, 100)]);

    expect(markers).toMatchObject([{ hasLabel: true }, { hasLabel: true }]);
  });

  it('keeps one of two labels that would overlap', () => {
    const markers = layoutPins([buildPinnedEntry(100, 100), buildPinnedEntry(160, 100)]);

    expect(markers.filter(({ hasLabel }) => hasLabel)).toHaveLength(1);
  });

  it('omits a label that would cover another marker', () => {
    const markers = layoutPins([buildPinnedEntry(100, 100), buildPinnedEntry(100, 150)]);

    expect(markers).toMatchObject([{ hasLabel: false }, { hasLabel: true }]);
  });

  it('draws the selected marker last, with its label', () => {
    const selected = buildPinnedEntry(100, 100);

    const markers = layoutPins([selected, buildPinnedEntry(100, 150)], selected);

    expect(markers.at(-1)).toMatchObject({ pin: selected.pin, hasLabel: true });
  });

  it('represents a cluster by its selected pin', () => {
    const selected = buildPinnedEntry(110, 100);

    const markers = layoutPins([buildPinnedEntry(100, 100), selected], selected);

    expect(markers).toMatchObject([{ point: selected.point, pinCount: 2 }]);
  });

  it.each([0.4, 0.7, 1, 1.5, 2, 3, 5])('mounts at most 160 of 500 pins at scale %d', (scale) => {
    expect(layoutPins(buildScatteredPins(500), undefined, scale).length).toBeLessThanOrEqual(160);
  });
});
