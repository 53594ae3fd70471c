import { compareByName, sortByNameInSteps } from './nameOrder';
import { runSteps } from './steps';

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

describe('sortByNameInSteps', () => {
  it('has the order of compareByName', () => {
    const names = ['Éowyn', 'Earl 10', 'eowyn', '𠮷田', 'Earl 2', 'Eowyn', 'Иван', 'Earl 2', 'ｱﾘｽ'];
    const records = names.map((name, index) => ({ name, index }));

    expect(runSteps(sortByNameInSteps(records))).toEqual([...records].sort(compareByName));
  });
});
