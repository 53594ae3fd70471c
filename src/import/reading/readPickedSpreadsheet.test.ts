import { createFakeServices, type FakeServices } from '../../../dev/fakes/createFakeServices';
import { createYieldPoint } from '../../domain/longTask';
import type { PickedDocument } from '../../services/documentServices';
import { readPickedSpreadsheet } from './readPickedSpreadsheet';

const OVERSIZED_BYTE_COUNT = 41 * 1024 * 1024;

async function pickDocument(
  services: FakeServices,
  content: string | Uint8Array,
): Promise<PickedDocument> {
  services.documentPicker.chooseDocument('cast.csv', content);
  const document = await services.documentPicker.pickDocument();
  if (document === null) {
    throw new Error('pickDocument() returned null');
  }
  return document;
}

describe('readPickedSpreadsheet', () => {
  it('leaves no copy of the file', async () => {
    const services = createFakeServices();
    const document = await pickDocument(services, 'Name\nAda');

    await readPickedSpreadsheet(services, document, createYieldPoint());

    expect([...services.cacheFiles.listPaths(), ...services.temporaryFiles.listPaths()]).toEqual(
      [],
    );
  });

  it('rejects a file by its reported size', async () => {
    const services = createFakeServices();
    const document = { ...(await pickDocument(services, 'Name\nAda')), size: OVERSIZED_BYTE_COUNT };

    const result = readPickedSpreadsheet(services, document, createYieldPoint());

    await expect(result).rejects.toThrow('up to 40 MB');
  });

  it('rejects an oversized file whose size is not reported', async () => {
    const services = createFakeServices();
    const document = await pickDocument(services, new Uint8Array(OVERSIZED_BYTE_COUNT));

    const result = readPickedSpreadsheet(services, { ...document, size: null }, createYieldPoint());

    await expect(result).rejects.toThrow('up to 40 MB');
  });
});
