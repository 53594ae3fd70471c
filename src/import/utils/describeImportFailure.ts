import type { FailureDescription } from '../../shared/overlay/describeLowStorage';
import { SpreadsheetError } from './spreadsheetErrors';

const UNEXPECTED_FAILURE_MESSAGE =
  'Nothing has changed. Check that the file is on this device and that there’s some free storage, then try again.';

export function describeImportFailure(error: unknown): FailureDescription {
  return {
    title: 'This file can’t be imported',
    message: error instanceof SpreadsheetError ? error.message : UNEXPECTED_FAILURE_MESSAGE,
  };
}
