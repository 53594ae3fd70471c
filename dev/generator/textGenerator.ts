import type { Random } from './random';

const VOCABULARY_SIZE = 3_000;
const SENTENCE_POOL_SIZE = 1_500;
const SENTENCES_PER_PARAGRAPH = 4;

const LATIN = 'ma ren vos cor in il ya or la tam des sa al dric hol mer gate wyn bel ith fen ka';
const ACCENTED_LATIN = 'ré mø ña ël çe ün sko ła vi ár dor an the li’ os ber ga';
const CYRILLIC = 'ма рен вос кор ин ля ор там де са гор ми ра слав на вет';
const GREEK = 'μα ρεν κο ρί να θα λη δέ σα φως το λυ μπο ξε';
const JAPANESE = 'マ レン コ リ ン の と は が し た 王 国 剣 海 山 光 影 城';

/** Seven in ten entries use a Latin script. */
const SYLLABLE_SETS = [
  { syllables: LATIN, weight: 5 },
  { syllables: ACCENTED_LATIN, weight: 2 },
  { syllables: CYRILLIC, weight: 1 },
  { syllables: GREEK, weight: 1 },
  { syllables: JAPANESE, weight: 1 },
];

/** Generates text in one script. */
interface TextGenerator {
  createWord: () => string;
  createName: () => string;
  createSentence: () => string;
  /** Returns Markdown of about `length` UTF-16 units, and never more. */
  createNotes: (length: number) => string;
}

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function createTextGenerator(random: Random, syllables: readonly string[]): TextGenerator {
  function joinParts(min: number, max: number, separator: string, create: () => string): string {
    return Array.from({ length: random.getInteger(min, max) }, create).join(separator);
  }

  function inventWord(): string {
    return joinParts(2, 3, '', () => random.pickValue(syllables));
  }

  const vocabulary = Array.from({ length: VOCABULARY_SIZE }, inventWord);

  /** Word frequencies follow Zipf's law, as in natural text. */
  function createWord(): string {
    return vocabulary[Math.floor(VOCABULARY_SIZE ** random.getFraction()) - 1]!;
  }

  const sentences = Array.from(
    { length: SENTENCE_POOL_SIZE },
    () => `${capitalize(joinParts(6, 14, ' ', createWord))}.`,
  );

  function createSentence(): string {
    return random.pickValue(sentences);
  }

  function createNotes(length: number): string {
    let notes = `## ${capitalize(createWord())}\n\n- **${createWord()}**\n- *${createWord()}*`;
    while (notes.length < length) {
      notes += `\n\n${Array.from({ length: SENTENCES_PER_PARAGRAPH }, createSentence).join(' ')}`;
    }
    return notes.slice(0, length).trimEnd();
  }

  return {
    createWord,
    createName: () => `${capitalize(inventWord())} ${capitalize(inventWord())}`,
    createSentence,
    createNotes,
  };
}

/** Returns one generator per script, repeated by its weight. The first one is plain Latin. */
export function createTextGenerators(random: Random): TextGenerator[] {
  return SYLLABLE_SETS.flatMap(({ syllables, weight }) =>
    Array<TextGenerator>(weight).fill(createTextGenerator(random, syllables.split(' '))),
  );
}
