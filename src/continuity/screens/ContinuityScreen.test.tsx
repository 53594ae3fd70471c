import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { buildCharacter, buildEvent } from '../../../dev/testing/builders';
import { enterText, pressControl, renderHub } from '../../../dev/testing/renderApp';
import { buildEventLinkWorld, buildRelationshipWorld } from '../../../dev/testing/twoEntryWorlds';
import type { World } from '../../domain/schemas/worldSchemas';

const king = buildCharacter({ name: 'Aldric IV', endYear: 151 });
const treatyWorld = buildEventLinkWorld(buildEvent({ name: 'The Treaty', startYear: 153 }), king);

async function renderContinuity(world: World): Promise<FakeServices> {
  const services = await renderHub(world);
  await pressControl(/add up/);
  return services;
}

describe('ContinuityScreen', () => {
  it('states a finding with the year label', async () => {
    await renderContinuity({ ...treatyWorld, yearLabel: 'AE' });

    expect(
      await screen.findByText('Aldric IV died in 151 AE but takes part in The Treaty in 153 AE.'),
    ).toBeOnTheScreen();
  });

  it('returns an intended finding to review', async () => {
    await renderContinuity(treatyWorld);
    await pressControl('It’s intended');
    await pressControl('Intended · 1', 'radio');

    await pressControl('Review again');

    expect(await screen.findByRole('radio', { name: 'To review · 1' })).toBeOnTheScreen();
  });

  it('keeps a finding to review when the write is rejected', async () => {
    const services = await renderContinuity(treatyWorld);
    services.keyValueStore.rejectWrites();

    await pressControl('It’s intended');

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'To review · 1' })).toBeOnTheScreen();
  });

  it('fixes a relationship in its sheet', async () => {
    await renderContinuity(buildRelationshipWorld(king, buildCharacter(), { fromYear: 160 }));

    await pressControl('Fix');
    await enterText('From (optional)', '151');
    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'All clear' })).toBeOnTheScreen();
  });
});
