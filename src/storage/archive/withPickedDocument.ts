import type { PickedDocument } from '../../services/documentServices';
import type { ReadHandle } from '../../services/fileStore';
import type { Services } from '../../services/services';
import { writeTransferFile, type TransferFile } from './transferFiles';

/** Throws to refuse a document of `size` bytes before it is copied. */
type SizeCheck = (size: number) => void | Promise<void>;

async function copyToCache(
  services: Services,
  document: PickedDocument,
  checkSize: SizeCheck,
): Promise<TransferFile> {
  try {
    if (document.size !== null) {
      await checkSize(document.size);
    }
    return await writeTransferFile(services, { baseName: 'picked', suffix: '' }, (path) =>
      services.cacheFiles.copyFromUri(document.uri, path),
    );
  } finally {
    await services.releaseTemporaryFile(document.uri).catch(services.logError);
  }
}

/**
 * Runs `operation` on a temporary copy of `document`, which itself cannot be read by offset.
 * `checkSize` runs only if the provider reports a size, so `operation` must also check `input.size`.
 */
export async function withPickedDocument<Result>(
  services: Services,
  document: PickedDocument,
  checkSize: SizeCheck,
  operation: (input: ReadHandle) => Promise<Result>,
): Promise<Result> {
  const file = await copyToCache(services, document, checkSize);
  try {
    const input = await services.cacheFiles.openForReading(file.path);
    // `operation` may have committed a change, so a failure to close must not reject.
    return await operation(input).finally(() => input.close().catch(services.logError));
  } finally {
    await file.remove();
  }
}
