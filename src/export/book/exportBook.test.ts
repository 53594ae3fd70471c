import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { buildCharacter, buildWorld } from '../../../dev/testing/builders';
import { cancelWhen } from '../../../dev/testing/cancelWhen';
import { CONNECTED_RECORDS, CONNECTED_WORLD } from '../../../dev/testing/connectedWorld';
import {
  buildOversizedWorld,
  createServicesWithImageFiles,
} from '../../../dev/testing/exportFixtures';
import { MAX_NOTES_LENGTH } from '../../domain/limits';
import { TaskCancelledError } from '../../domain/longTask';
import { BOOK_LIMITS } from './bookLimits';
import { DEFAULT_BOOK_OPTIONS } from './bookPlan';
import { exportBook } from './exportBook';

const REQUEST = { world: CONNECTED_WORLD, options: DEFAULT_BOOK_OPTIONS, fonts: [] };
const MAP_IMAGE_PATH = CONNECTED_RECORDS.map.imagePath;

function listPrintedImageWidths({ printedHtml }: FakeServices): number[] {
  const images = printedHtml.join('').match(/(?<=src="data:image\/\w+;base64,)[^"]+/g) ?? [];
  return images.map((base64) => JSON.parse(Buffer.from(base64, 'base64').toString()).width);
}

describe('exportBook', () => {
  let services: FakeServices;

  beforeEach(() => {
    services = createServicesWithImageFiles(CONNECTED_WORLD);
  });

  it('embeds each image at its print size', async () => {
    await exportBook(services, REQUEST);

    expect(listPrintedImageWidths(services)).toEqual([1600, 320, 1600]);
  });

  it('omits only the images of entries when includesEntryImages is false', async () => {
    const options = { ...DEFAULT_BOOK_OPTIONS, includesEntryImages: false };

    await exportBook(services, { ...REQUEST, options });

    expect(listPrintedImageWidths(services)).toEqual([1600, 1600]);
  });

  it('leaves no file but the PDF', async () => {
    const { file } = await exportBook(services, REQUEST);

    expect(services.cacheFiles.listPaths()).toEqual([file.path]);
    expect(services.temporaryFiles.listPaths()).toEqual([]);
  });

  it('counts a damaged image as missing', async () => {
    await services.documentFiles.writeText(MAP_IMAGE_PATH, 'damaged');

    const { missingImageCount } = await exportBook(services, REQUEST);

    expect(missingImageCount).toBe(1);
  });

  it('refuses more entries than the limit', async () => {
    const result = exportBook(services, { ...REQUEST, world: buildOversizedWorld() });

    await expect(result).rejects.toMatchObject({ limitName: 'entryCount' });
  });

  it('refuses more image bytes than the limit', async () => {
    const image = { width: 100, height: 100, pixels: 'x'.repeat(BOOK_LIMITS.imageBytes) };
    await services.documentFiles.writeText(MAP_IMAGE_PATH, JSON.stringify(image));

    const result = exportBook(services, REQUEST);

    await expect(result).rejects.toMatchObject({ limitName: 'imageBytes' });
  });

  it('refuses a document with more UTF-8 bytes than the limit', async () => {
    const notes = '字'.repeat(MAX_NOTES_LENGTH);
    const length = BOOK_LIMITS.textLength / MAX_NOTES_LENGTH;
    const characters = Array.from({ length }, () => buildCharacter({ notes }));

    const result = exportBook(services, { ...REQUEST, world: buildWorld({ characters }) });

    await expect(result).rejects.toMatchObject({ limitName: 'documentBytes' });
  });

  it('discards the PDF when it is cancelled during printing', async () => {
    const control = cancelWhen(() => services.printedHtml.length > 0);

    const result = exportBook(services, REQUEST, control);

    await expect(result).rejects.toThrow(TaskCancelledError);
    expect(services.cacheFiles.listPaths()).toEqual([]);
  });
});
