import type { YieldPoint } from '../../domain/longTask';
import type { PickedDocument } from '../../services/documentServices';
import type { Services } from '../../services/services';
import { writeTransferFile, type TransferFile } from '../../storage/archive/transferFiles';
import { withHandle } from '../../storage/archive/withHandle';
import { assertFileSize } from './decodeSpreadsheet';
import { parseSpreadsheet, type Spreadsheet } from './parseSpreadsheet';

async function copyToCache(services: Services, document: PickedDocument): Promise<TransferFile> {
  try {
    assertFileSize(document.size ?? 0);
    return await writeTransferFile(services, { baseName: 'import', suffix: '.csv' }, (path) =>
      services.cacheFiles.copyFromUri(document.uri, path),
    );
  } finally {
    await services.releaseTemporaryFile(document.uri).catch(services.logError);
  }
}

/** Parses `document` and leaves no copy of it on the device. */
export async function readPickedSpreadsheet(
  services: Services,
  document: PickedDocument,
  yieldPoint: YieldPoint,
): Promise<Spreadsheet> {
  const file = await copyToCache(services, document);
  const bytes = await withHandle(services.cacheFiles.openForReading(file.path), (handle) => {
    // A document provider does not always report `document.size`.
    assertFileSize(handle.size);
    return handle.read(0, handle.size);
  }).finally(() => file.remove());
  return parseSpreadsheet(bytes, yieldPoint);
}
