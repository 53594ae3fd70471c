import type { TextSegment } from '../excerpts';
import { foldText } from '../text';

const foldedLengthByCharacter = new Map<string, number>();

/** Folding changes lengths: "ß" becomes two units and a combining accent becomes none. */
function getFoldedLength(character: string): number {
  let length = foldedLengthByCharacter.get(character);
  if (length === undefined) {
    length = foldText(character).length;
    foldedLengthByCharacter.set(character, length);
  }
  return length;
}

/** Returns the index in `text` of the first match of any of the folded `words`, or -1. */
export function findFirstMatchIndex(text: string, words: readonly string[]): number {
  const foldedText = foldText(text);
  const indexes = words.map((word) => foldedText.indexOf(word)).filter((index) => index !== -1);
  if (indexes.length === 0) {
    return -1;
  }
  let remainingLength = Math.min(...indexes);
  let matchIndex = 0;
  for (const character of text) {
    remainingLength -= getFoldedLength(character);
    if (remainingLength < 0) {
      break;
    }
    matchIndex += character.length;
  }
  return matchIndex;
}

/** Returns, for each UTF-16 unit of `foldedText`, whether one of `words` covers it. */
function markMatches(foldedText: string, words: readonly string[]): boolean[] {
  const marks = new Array<boolean>(foldedText.length).fill(false);
  for (const word of words) {
    let index = foldedText.indexOf(word);
    while (index !== -1) {
      marks.fill(true, index, index + word.length);
      index = foldedText.indexOf(word, index + word.length);
    }
  }
  return marks;
}

/** Splits `text` at each match of the folded `words`, keeping its original characters. */
export function highlightWords(text: string, words: readonly string[]): TextSegment[] {
  const marks = markMatches(foldText(text), words);
  const segments: TextSegment[] = [];
  let foldedIndex = 0;
  for (const character of text) {
    const length = getFoldedLength(character);
    const isHighlighted = marks.slice(foldedIndex, foldedIndex + length).includes(true);
    const lastSegment = segments.at(-1);
    if (lastSegment && (length === 0 || lastSegment.isHighlighted === isHighlighted)) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isHighlighted });
    }
    foldedIndex += length;
  }
  return segments;
}
