import { shortenNames } from './shortenNames';

describe('shortenNames', () => {
  it('returns the first word after any title', () => {
    expect(shortenNames('Maren Voss', 'Queen Sabe')).toEqual(['Maren', 'Sabe']);
  });

  it('splits Japanese names at a wide space or a middle dot', () => {
    expect(shortenNames('山田　太郎', 'アリス・リデル')).toEqual(['山田', 'アリス']);
  });

  it('keeps the full names if the first words are equal', () => {
    expect(shortenNames('Aldric III', 'Aldric IV')).toEqual(['Aldric III', 'Aldric IV']);
  });
});
