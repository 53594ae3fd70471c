import { compareByName } from './nameOrder';

function sortNames(names: string[]): string[] {
  return names
    .map((name) => ({ name }))
    .sort(compareByName)
    .map(({ name }) => name);
}

describe('compareByName', () => {
  it('orders numbers by value', () => {
    expect(sortNames(['Earl 10', 'Earl 2'])).toEqual(['Earl 2', 'Earl 10']);
  });

  it('orders an accented letter with its base letter', () => {
    expect(sortNames(['Faramir', 'Éowyn', 'Erestor', 'Elrond'])).toEqual([
      'Elrond',
      'Éowyn',
      'Erestor',
      'Faramir',
    ]);
  });

  it('ignores case', () => {
    expect(sortNames(['Zed', 'de Witt'])).toEqual(['de Witt', 'Zed']);
  });
});
