import { screen } from '@testing-library/react-native';

import { buildCharacter, buildOrganisation, buildWorld } from '../../../dev/testing/builders';
import { enterText, pressControl, renderHub } from '../../../dev/testing/renderApp';

async function renderSearch(query: string): Promise<void> {
  await renderHub(
    buildWorld({
      characters: [buildCharacter({ name: 'Ilya Senn', notes: 'Carries a **lantern**.' })],
      organisations: [buildOrganisation({ name: 'Lantern Guild' })],
    }),
  );
  await pressControl('Search', 'tab');
  await enterText('Search this world', query);
}

describe('SearchScreen', () => {
  it('shows an excerpt of the matching notes', async () => {
    await renderSearch('lantern');

    expect(await screen.findByText('Carries a lantern.')).toBeVisible();
  });

  it('limits the results to the type of a chip', async () => {
    await renderSearch('lantern');

    await pressControl('Characters 1', 'checkbox');

    expect(screen.getByText('Ilya Senn')).toBeVisible();
    expect(screen.queryByText('Lantern Guild')).toBeNull();
  });

  it('says when nothing matches', async () => {
    await renderSearch('Zephyr');

    expect(await screen.findByRole('heading', { name: 'No matches' })).toBeVisible();
  });
});
