/** A file that cannot be imported. `message` is shown to the user and names the next step. */
export class SpreadsheetError extends Error {}

/** `limitText` is the exceeded limit with its unit, such as "40 MB". */
export function createLimitError(limitText: string): SpreadsheetError {
  return new SpreadsheetError(
    `One import can take up to ${limitText}. Split this file into smaller ones and import them in turn.`,
  );
}
