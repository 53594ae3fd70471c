import { truncateText } from './text';

describe('truncateText', () => {
  it('does not split a surrogate pair', () => {
    expect(truncateText('🐉🐉🐉🐉', 3)).toBe('🐉🐉…');
  });
});
