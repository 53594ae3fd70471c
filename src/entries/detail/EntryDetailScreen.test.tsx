import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import {
  buildCharacter,
  buildLocation,
  buildMembership,
  buildOrganisation,
  buildRelationship,
  buildWorld,
  TEST_WORLD_ID,
} from '../../../dev/testing/builders';
import {
  enterText,
  pressControl,
  readStoredWorld,
  renderHub,
} from '../../../dev/testing/renderApp';
import type { World } from '../../domain/schemas/worldSchemas';

async function renderDetail(collections: Partial<World>): Promise<FakeServices> {
  const services = await renderHub(buildWorld(collections));
  await pressControl(/^Characters:/);
  await pressControl(/^Maren Voss/);
  return services;
}

async function deleteOpenEntry(): Promise<void> {
  await pressControl('More actions');
  await pressControl('Delete');
  await pressControl('Delete');
}

describe('EntryDetailScreen', () => {
  it('shows the path of locations from the outermost', async () => {
    const region = buildLocation({ name: 'The Reach' });
    const town = buildLocation({ name: 'Saltgate', locationId: region.id });

    await renderDetail({
      characters: [buildCharacter({ locationId: town.id })],
      locations: [town, region],
    });

    const [firstLink, secondLink] = screen.getAllByRole('link');
    expect(firstLink).toHaveTextContent('The Reach');
    expect(secondLink).toHaveTextContent('Saltgate');
  });

  it('links an unresolved mention to a chosen entry', async () => {
    const maren = buildCharacter({ notes: 'Owes [[the captain]].' });
    await renderDetail({ characters: [maren, buildCharacter({ name: 'Corin Hale' })] });

    await pressControl('Create or link the captain');
    await pressControl('Link to an existing entry');
    await enterText('Search by name', 'hale');
    await pressControl(/^Corin Hale/);

    expect(await screen.findByRole('link', { name: 'Corin Hale' })).toBeVisible();
  });

  it('stores the image that replaces a missing one', async () => {
    const maren = buildCharacter({ imagePath: `images/${TEST_WORLD_ID}/missing.jpg` });
    const services = await renderDetail({ characters: [maren] });
    services.imagePicker.chooseImage();

    await pressControl(/The image is missing/);
    await pressControl('Choose from library');

    expect(await screen.findByRole('button', { name: 'View image' })).toBeVisible();
    const { characters } = await readStoredWorld(services, TEST_WORLD_ID);
    expect(services.documentFiles.listPaths()).toContain(characters[0]?.imagePath);
  });

  it('renders only a preview of a long member list', async () => {
    const army = buildOrganisation({ name: 'The Host' });
    const soldiers = Array.from({ length: 49 }, () => buildCharacter({ name: 'Soldier' }));
    const characters = [buildCharacter(), ...soldiers];
    const memberships = characters.map((character) => buildMembership(army, character));
    await renderDetail({ characters, organisations: [army], memberships });

    await pressControl('The Host');

    expect(screen.getAllByRole('button', { name: 'Soldier' })).toHaveLength(11);
    expect(screen.getByRole('button', { name: 'Show all 50 characters' })).toBeVisible();
  });

  it('stays open when the deletion cannot be saved', async () => {
    const services = await renderDetail({ characters: [buildCharacter()] });
    services.keyValueStore.rejectWrites();

    await deleteOpenEntry();

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Maren Voss' })).toBeVisible();
  });

  it('restores an entry that was deleted while it was in the navigation history', async () => {
    const maren = buildCharacter();
    const corin = buildCharacter({ name: 'Corin Hale' });
    await renderDetail({
      characters: [maren, corin],
      relationships: [buildRelationship(maren, corin)],
    });
    await pressControl(/^Corin Hale/);
    await pressControl(/^Maren Voss/);
    await deleteOpenEntry();
    await pressControl('Back');

    await pressControl('Restore');

    expect(await screen.findByRole('heading', { name: 'Maren Voss' })).toBeVisible();
  });
});
