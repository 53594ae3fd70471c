import { MAX_FILE_MEGABYTES } from '../utils/importLimits';
import { createLimitError, SpreadsheetError } from '../utils/spreadsheetErrors';

const BYTES_PER_MEBIBYTE = 1024 * 1024;
/** Excel, Numbers and OpenDocument workbooks are ZIP archives. */
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const SAVE_AS_ADVICE = 'In your spreadsheet app, save it as “CSV UTF-8”, then choose that file.';

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_MEGABYTES * BYTES_PER_MEBIBYTE) {
    throw createLimitError(`${MAX_FILE_MEGABYTES} MB`);
  }
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new SpreadsheetError(`This file isn’t UTF-8 text. ${SAVE_AS_ADVICE}`, { cause: error });
  }
}

/** Returns the text of `bytes` without a BOM and with LF line ends. Throws `SpreadsheetError`. */
export function decodeSpreadsheet(bytes: Uint8Array): string {
  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    throw new SpreadsheetError(
      `This is a workbook or another zipped file, not a CSV file. ${SAVE_AS_ADVICE}`,
    );
  }
  const text = decodeUtf8(bytes);
  // Latin text in UTF-16 without a BOM is also valid UTF-8, with a NUL beside each letter.
  if (text.includes('\0')) {
    throw new SpreadsheetError(
      `This file has hidden null characters, so it isn’t plain UTF-8 text. ${SAVE_AS_ADVICE}`,
    );
  }
  // Papa Parse accepts only one kind of line end per file.
  return text.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
}
