import type { YieldPoint } from '../../domain/longTask';
import type { PickedDocument } from '../../services/documentServices';
import type { Services } from '../../services/services';
import { withPickedDocument } from '../../storage/archive/withPickedDocument';
import { assertFileSize } from './decodeSpreadsheet';
import { parseSpreadsheet, type Spreadsheet } from './parseSpreadsheet';

/** Parses `document` and leaves no copy of it on the device. */
export async function readPickedSpreadsheet(
  services: Services,
  document: PickedDocument,
  yieldPoint: YieldPoint,
): Promise<Spreadsheet> {
  const bytes = await withPickedDocument(services, document, assertFileSize, (input) => {
    // A document provider does not always report `document.size`.
    assertFileSize(input.size);
    return input.read(0, input.size);
  });
  return parseSpreadsheet(bytes, yieldPoint);
}
