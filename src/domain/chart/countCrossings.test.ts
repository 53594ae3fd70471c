import { countCrossings } from './countCrossings';

describe('countCrossings', () => {
  const diagonal = { source: { x: 0, y: 0 }, target: { x: 10, y: 10 } };

  it('counts the diagonals of a square as one crossing', () => {
    expect(countCrossings([diagonal, { source: { x: 0, y: 10 }, target: { x: 10, y: 0 } }])).toBe(
      1,
    );
  });

  it('does not count a shared end', () => {
    expect(countCrossings([diagonal, { source: diagonal.target, target: { x: 10, y: 0 } }])).toBe(
      0,
    );
  });
});
