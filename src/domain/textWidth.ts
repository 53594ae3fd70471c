const NARROW_CHARACTERS = new Set(" .,:;!'’-fijlrtI");
const FIRST_FULL_WIDTH_CHARACTER = '\u2E80';

function estimateCharacterWidth(character: string): number {
  if (character >= FIRST_FULL_WIDTH_CHARACTER) {
    return 1.05;
  }
  if (NARROW_CHARACTERS.has(character)) {
    return 0.33;
  }
  return /[A-Zmw]/.test(character) ? 0.78 : 0.58;
}

/** React Native cannot measure text before it is rendered. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let emCount = 0;
  for (const character of text) {
    emCount += estimateCharacterWidth(character);
  }
  return emCount * fontSize;
}
