import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { buildCharacter, buildWorld, TEST_WORLD_ID } from '../../../dev/testing/builders';
import { pressControl, readStoredWorld, renderHub } from '../../../dev/testing/renderApp';

async function chooseSpreadsheet(
  content: string | Uint8Array,
  world = buildWorld(),
): Promise<FakeServices> {
  const services = await renderHub(world);
  await pressControl('World settings');
  await pressControl(/Import a spreadsheet/);
  services.documentPicker.chooseDocument('cast.csv', content);
  await pressControl('Choose a file');
  return services;
}

async function readStoredNames(services: FakeServices): Promise<string[]> {
  const { characters } = await readStoredWorld(services, TEST_WORLD_ID);
  return characters.map(({ name }) => name).sort();
}

describe('SpreadsheetImportScreen', () => {
  it('stores nothing during the preview', async () => {
    const services = await chooseSpreadsheet('Name\nAda\nBo');

    await pressControl('Preview');
    await screen.findByRole('button', { name: 'Import 2 characters' });

    expect(await readStoredNames(services)).toEqual([]);
  });

  it('explains a file in another encoding', async () => {
    await chooseSpreadsheet(Uint8Array.of(0x5a, 0x6f, 0xeb));

    expect(await screen.findByText(/isn’t UTF-8 text/)).toBeOnTheScreen();
  });

  it('disables the preview without a name column', async () => {
    await chooseSpreadsheet('Codename,Mood\nWren,calm');

    expect(await screen.findByRole('button', { name: 'Preview' })).toBeDisabled();
  });

  it('imports the column that the user maps to the name', async () => {
    const services = await chooseSpreadsheet('Codename,Mood\nWren,calm');

    await pressControl(/^Codename: Custom field/);
    await pressControl('Name', 'radio');
    await pressControl('Preview');
    await pressControl('Import 1 character');
    await screen.findByRole('button', { name: 'Done' });

    expect(await readStoredNames(services)).toEqual(['Wren']);
  });

  it('adds a matching row when the user chooses to', async () => {
    const world = buildWorld({ characters: [buildCharacter({ name: 'Ada' })] });
    const services = await chooseSpreadsheet('Name\nAda', world);

    await pressControl('Preview');
    await pressControl('Add anyway', 'radio');
    await pressControl('Continue');
    await pressControl('Import 1 character');
    await screen.findByRole('button', { name: 'Done' });

    expect(await readStoredNames(services)).toEqual(['Ada', 'Ada']);
  });

  it('keeps the preview when the write is rejected', async () => {
    const services = await chooseSpreadsheet('Name\nAda');
    await pressControl('Preview');
    services.keyValueStore.rejectWrites();

    await pressControl('Import 1 character');

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 1 character' })).toBeEnabled();
  });
});
