import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../../dev/fakes/createFakeServices';
import { buildCharacter, buildWorld } from '../../../dev/testing/builders';
import { CONNECTED_WORLD } from '../../../dev/testing/connectedWorld';
import {
  buildOversizedWorld,
  createServicesWithImageFiles,
  unzipTexts,
} from '../../../dev/testing/exportFixtures';
import { pressControl, renderHub } from '../../../dev/testing/renderApp';

async function renderExportScreen(
  title: RegExp,
  world = CONNECTED_WORLD,
  services = createServicesWithImageFiles(world),
): Promise<FakeServices> {
  await renderHub(world, services);
  await pressControl('World settings');
  await pressControl(title);
  return services;
}

function waitForSharedFile(services: FakeServices): Promise<void> {
  return waitFor(() => expect(services.sharedFiles).toHaveLength(1));
}

describe('BookExportScreen', () => {
  it('shares a PDF named after the world', async () => {
    const services = await renderExportScreen(/World book/);

    await pressControl('Export PDF');

    await waitForSharedFile(services);
    expect(services.sharedFiles).toMatchObject([
      {
        name: expect.stringMatching(/^Test World world book .*\.pdf$/),
        mimeType: 'application/pdf',
      },
    ]);
  });

  it('omits a section that is unchecked', async () => {
    const services = await renderExportScreen(/World book/);
    await pressControl(/^Timeline/, 'checkbox');

    await pressControl('Export PDF');

    await waitForSharedFile(services);
    expect(services.printedHtml[0]).not.toContain('<h2>Timeline');
  });

  it('omits the notes when their switch is off', async () => {
    const world = buildWorld({ characters: [buildCharacter({ notes: 'She is the spy.' })] });
    const services = await renderExportScreen(/World book/, world);
    await pressControl('Include notes', 'switch');

    await pressControl('Export PDF');

    await waitForSharedFile(services);
    expect(services.printedHtml[0]).not.toContain('She is the spy.');
  });

  it('disables the export while no section is selected', async () => {
    await renderExportScreen(/World book/);

    await pressControl('Clear all');

    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
  });

  it('offers the sections that fit for a world beyond the limit', async () => {
    await renderExportScreen(/World book/, buildOversizedWorld());

    await pressControl('Export PDF');
    await pressControl('Make it smaller');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/^Locations/);
  });

  it('explains a failure of the printer', async () => {
    const services = await renderExportScreen(/World book/);
    services.pdfPrinter.printToFile = () => Promise.reject(new Error('printToFile failed'));

    await pressControl('Export PDF');

    expect(
      await screen.findByRole('heading', { name: 'The export didn’t finish' }),
    ).toBeOnTheScreen();
  });

  it('shows an empty state for a world without content', async () => {
    await renderExportScreen(/World book/, buildWorld());

    expect(await screen.findByRole('heading', { name: 'Nothing to export yet' })).toBeOnTheScreen();
  });
});

describe('MarkdownExportScreen', () => {
  it('omits the pictures when their switch is off', async () => {
    const services = await renderExportScreen(/Markdown/);
    await pressControl('Include pictures', 'switch');

    await pressControl('Export Markdown');

    await waitForSharedFile(services);
    const paths = services.sharedFiles.flatMap(({ bytes }) => Object.keys(unzipTexts(bytes)));
    expect(new Set(paths.map((path) => path.split('.').at(-1)))).toEqual(new Set(['md']));
  });

  it('saves the archive to a directory', async () => {
    const services = await renderExportScreen(/Markdown/);

    await pressControl('Save to a folder');

    await screen.findByText('Saved to your folder');
    expect(services.savedFiles).toMatchObject([
      { name: expect.stringMatching(/^Test World Markdown .*\.zip$/) },
    ]);
  });

  it('reports the images that the export left out', async () => {
    await renderExportScreen(/Markdown/, CONNECTED_WORLD, createFakeServices());

    await pressControl('Export Markdown');

    expect(
      await screen.findByRole('heading', { name: 'Exported without 3 images' }),
    ).toBeOnTheScreen();
  });
});
