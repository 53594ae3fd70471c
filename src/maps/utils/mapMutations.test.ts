import { buildEvent, buildMap, buildPin, buildWorld } from '../../../dev/testing/builders';
import { movePin, removePin, updateMap } from './mapMutations';

const MAP = buildMap({ width: 4096, height: 2048 });
const EVENT = buildEvent();
const PIN = buildPin(MAP, EVENT, { x: 0.25, y: 0.75, note: 'North gate' });
const OTHER_PIN = buildPin(MAP, EVENT);
const WORLD = buildWorld({ maps: [MAP], events: [EVENT], pins: [PIN, OTHER_PIN] });

describe('updateMap', () => {
  it('keeps the pins when the image changes shape', () => {
    expect(updateMap(WORLD, MAP.id, { width: 1000, height: 1000 }).pins).toBe(WORLD.pins);
  });

  it('rejects a blank name', () => {
    expect(() => updateMap(WORLD, MAP.id, { name: ' ' })).toThrow('Enter a name');
  });

  it('rejects a deleted map', () => {
    expect(() => updateMap(buildWorld(), MAP.id, { name: 'North' })).toThrow('has been deleted');
  });
});

describe('movePin', () => {
  it('changes only the position', () => {
    const { pins } = movePin(WORLD, PIN.id, { x: 1, y: 0 });

    expect(pins).toEqual([{ ...PIN, x: 1, y: 0 }, OTHER_PIN]);
  });

  it('does not recreate a removed pin', () => {
    const world = removePin(WORLD, PIN.id);

    expect(() => movePin(world, PIN.id, { x: 1, y: 0 })).toThrow('has been removed');
  });
});

describe('removePin', () => {
  it('keeps the other pins of the entry', () => {
    expect(removePin(WORLD, PIN.id).pins).toEqual([OTHER_PIN]);
  });
});
