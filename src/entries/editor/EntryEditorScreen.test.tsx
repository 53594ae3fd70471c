import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import {
  buildCharacter,
  buildLocation,
  buildOrganisation,
  buildWorld,
  TEST_WORLD_ID,
} from '../../../dev/testing/builders';
import {
  enterText,
  pressControl,
  readStoredWorld,
  renderApp,
  renderHub,
} from '../../../dev/testing/renderApp';
import type { World } from '../../domain/schemas/worldSchemas';
import { createDraftStore } from '../../storage/drafts/draftStore';

async function startCharacter(world = buildWorld()): Promise<FakeServices> {
  const services = await renderHub(world);
  await pressControl('Add entry');
  await pressControl('Character');
  await enterText('Name', 'Ilya Senn');
  return services;
}

async function startMembership(organisation = buildOrganisation()): Promise<FakeServices> {
  const services = await startCharacter(buildWorld({ organisations: [organisation] }));
  const rowName = new RegExp(`^${organisation.name}`);
  await pressControl('Join');
  await pressControl(rowName, 'checkbox');
  await pressControl('Done');
  await pressControl(rowName);
  return services;
}

async function saveForm(services: FakeServices): Promise<World> {
  await pressControl('Save');
  return readStoredWorld(services, TEST_WORLD_ID);
}

async function openPhotoLibrary(): Promise<void> {
  await pressControl('Add image');
  await pressControl('Choose from library');
}

describe('EntryEditorScreen', () => {
  it('creates one entry for two quick presses of Save', async () => {
    const services = await startCharacter();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect((await readStoredWorld(services, TEST_WORLD_ID)).characters).toHaveLength(1);
  });

  it('stores each entry of a series made with "Save and add another"', async () => {
    const services = await startCharacter();

    await pressControl('Save and add another');
    await screen.findByText('Saved Ilya Senn');
    await enterText('Name', 'Corin Hale');
    const { characters } = await saveForm(services);

    expect(characters.map(({ name }) => name).sort()).toEqual(['Corin Hale', 'Ilya Senn']);
  });

  it('keeps the form open with an error after a rejected save', async () => {
    const services = await startCharacter();
    services.keyValueStore.rejectWrites();

    await pressControl('Save');

    expect(await screen.findByRole('alert', { name: /Couldn’t save/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ilya Senn');
  });

  it('clears the search of a picker when its only match is checked', async () => {
    await startCharacter(buildWorld({ organisations: [buildOrganisation({ name: 'Watch' })] }));
    await pressControl('Join');
    await enterText('Search by name', 'wat');

    await pressControl(/^Watch/, 'checkbox');

    expect(screen.getByLabelText('Search by name')).toHaveDisplayValue('');
  });

  it('clears the end year of a character who is still alive', async () => {
    const services = await startCharacter();
    await enterText('End year', '180');

    await pressControl('Still alive', 'switch');

    expect((await saveForm(services)).characters).toMatchObject([{ alive: true, endYear: null }]);
  });

  it('reorders the fields of a template without a gesture', async () => {
    const fieldTemplates = { ...buildWorld().fieldTemplates, character: ['Fears', 'Wants'] };
    const services = await startCharacter(buildWorld({ fieldTemplates }));
    await enterText('Value of Fears', 'Deep water');
    await enterText('Value of Wants', 'A name');

    await pressControl('Reorder Wants');
    await pressControl('Move up');

    const { characters } = await saveForm(services);
    expect(characters[0]?.customFields).toMatchObject([{ label: 'Wants' }, { label: 'Fears' }]);
  });

  it('saves a membership despite the warning about its years', async () => {
    const services = await startMembership(buildOrganisation({ startYear: 100 }));

    await enterText('Join year', '90');
    await pressControl('Done');

    expect(await screen.findByRole('status', { name: /90 is outside/ })).toBeOnTheScreen();
    expect((await saveForm(services)).memberships).toMatchObject([{ fromYear: 90 }]);
  });

  it('does not save a role that was discarded', async () => {
    const services = await startMembership();
    await enterText('Role', 'Spy');

    await pressControl('Cancel');
    await pressControl('Discard');

    expect((await saveForm(services)).memberships).toMatchObject([{ role: '' }]);
  });

  it('binds a mention to the chosen one of two entries with equal names', async () => {
    const elder = buildCharacter({ name: 'Ren', summary: 'The elder' });
    const younger = buildCharacter({ name: 'Ren', summary: 'The younger' });
    const services = await startCharacter(buildWorld({ characters: [elder, younger] }));

    await pressControl('Mention');
    await pressControl(/The younger/);

    expect((await saveForm(services)).characters).toContainEqual(
      expect.objectContaining({
        notes: '[[Ren]]',
        mentions: [{ label: 'Ren', entryId: younger.id }],
      }),
    );
  });

  it('creates a location from the picker without leaving the form', async () => {
    const services = await startCharacter();
    await pressControl('Choose location');
    await enterText('Search by name', 'Saltgate');

    await pressControl('Create “Saltgate”');

    const { characters, locations } = await saveForm(services);
    expect(locations).toMatchObject([{ id: characters[0]?.locationId, name: 'Saltgate' }]);
  });

  it('refuses to put a location inside its own child', async () => {
    const region = buildLocation({ name: 'The Reach' });
    await renderHub(buildWorld({ locations: [region, buildLocation({ locationId: region.id })] }));
    await pressControl(/^The Reach/);
    await pressControl('Edit');

    await pressControl('Choose location');
    await pressControl(/^Saltgate/);

    expect(screen.getByRole('alert', { name: /Saltgate is inside/ })).toBeOnTheScreen();
  });

  it('adds the image that was picked before a restart to the restored draft', async () => {
    const services = await startCharacter();
    await openPhotoLibrary();
    // A killed process writes nothing when it ends.
    const [draft] = await createDraftStore(services).listDrafts();
    await screen.unmountAsync();
    await createDraftStore(services).saveDraft(draft!);
    services.imagePicker.setPendingImage();
    await renderApp([], services);

    await pressControl('Continue editing Ilya Senn');

    expect((await saveForm(services)).characters).toMatchObject([
      { name: 'Ilya Senn', imagePath: expect.stringMatching(/\.jpg$/) },
    ]);
  });

  it.each([
    ['saving', ['Save']],
    ['discarding', ['Cancel', 'Discard']],
  ])('removes the draft after %s', async (_, controlNames) => {
    const services = await startCharacter();
    services.imagePicker.chooseImage();
    await openPhotoLibrary();

    for (const controlName of controlNames) {
      await pressControl(controlName);
    }

    expect(await createDraftStore(services).listDrafts()).toEqual([]);
  });
});
