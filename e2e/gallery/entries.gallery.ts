import type { Page } from '@playwright/test';

import {
  buildCharacter,
  buildCustomField,
  buildMembership,
  buildOrganisation,
  buildRelationship,
  buildWorld,
  TEST_WORLD_ID,
} from '../../dev/testing/builders';
import { loadSampleWorld } from '../../dev/testing/loadSampleWorld';
import { expect, test } from '../support/fixtures';

const LONGEST_NAME = 'Wolfeschlegelsteinha'.repeat(5);
const UNUSUAL_NAMES = ['我', '𠮷田', 'Иван', 'ليلى بنت طارق', '🐉', LONGEST_NAME];
const FORMATTED_NOTES = `# Early life
Born in **Saltgate**, *or so she says*.
Her teacher was [[Old Nan]].

## Wants
- A ship of her own
  - with ***red*** sails
- To be left alone

120. Born
139. Ran away

> The sea keeps no ledger.

---
<b>HTML</b> and https://example.com/_a_/b stay text.`;

function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().tap();
}

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.parentElement?.scrollIntoView());
}

test('entry lists', async ({ app, page, captureScreen }) => {
  const { world, files } = loadSampleWorld();
  await app.launchInWorld(world, { files });

  await tapButton(page, /^Characters:/);
  await expect(page.getByRole('button', { name: /^Aldric IV/ })).toBeVisible();
  await captureScreen('entry-list');

  await page.getByRole('checkbox', { name: 'Tags' }).tap();
  await page.getByRole('checkbox', { name: /^north/ }).tap();
  await captureScreen('entry-list-tags');

  await tapButton(page, 'Done');
  await tapButton(page, 'World');
  await tapButton(page, /^Organisations:/);
  await expect(page.getByRole('button', { name: /^Ember Watch/ })).toBeVisible();
  await captureScreen('entry-list-categories');

  await page.getByRole('searchbox').fill('Salt Court');
  await expect(page.getByRole('heading', { name: 'No matches' })).toBeVisible();
  await captureScreen('entry-list-no-matches');
});

test('entry detail', async ({ app, page, captureScreen }) => {
  const { world, files } = loadSampleWorld();
  await app.launchInWorld(world, { files });

  await tapButton(page, /^Maren Voss/);
  await expect(page.getByRole('heading', { name: 'Maren Voss' })).toBeVisible();
  await captureScreen('entry-detail');

  await scrollToHeading(page, 'Organisations');
  await captureScreen('entry-detail-links');

  await scrollToHeading(page, 'On the map');
  await captureScreen('entry-detail-pins');

  await tapButton(page, 'More actions');
  await captureScreen('entry-detail-menu');

  await tapButton(page, 'Delete');
  await captureScreen('entry-detail-delete');

  await tapButton(page, 'Cancel');
  await tapButton(page, /^Siege of Highmere/);
  await expect(page.getByRole('heading', { name: 'Siege of Highmere' })).toBeVisible();
  await captureScreen('entry-detail-event');

  await page.getByRole('link', { name: 'The Reach' }).first().tap();
  await expect(page.getByRole('heading', { name: 'Places inside' })).toBeVisible();
  await captureScreen('entry-detail-location');

  await tapButton(page, 'Highmere');
  await page.getByRole('link', { name: 'The Reach' }).first().tap();
  await tapButton(page, 'More actions');
  await tapButton(page, 'Delete');
  await captureScreen('entry-detail-delete-location');

  await tapButton(page, 'Delete');
  await tapButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'This entry was deleted' })).toBeVisible();
  await captureScreen('entry-detail-deleted');
});

test('entries at their limits', async ({ app, page, captureScreen }) => {
  const subject = buildCharacter({
    name: `A${LONGEST_NAME.slice(1)}`,
    summary: 'She has been everywhere twice and liked none of it. '.repeat(4),
    notes: FORMATTED_NOTES,
    imagePath: `images/${TEST_WORLD_ID}/missing.jpg`,
    startYear: -999_999,
    endYear: 999_999,
    customFields: [buildCustomField({ label: 'Voice', value: 'Low and unhurried. '.repeat(6) })],
  });
  const namedCharacters = UNUSUAL_NAMES.map((name) => buildCharacter({ name, startYear: 120 }));
  const soldiers = Array.from({ length: 1_000 }, (_, index) =>
    buildCharacter({ name: `🛡 Soldier ${index + 1}` }),
  );
  const members = [...namedCharacters, ...soldiers];
  const army = buildOrganisation({ name: 'The Host', notes: 'They marched on. '.repeat(1_000) });
  await app.launchInWorld(
    buildWorld({
      characters: [subject, ...members],
      organisations: [army],
      memberships: members.map((member) =>
        buildMembership(army, member, { fromYear: 140, toYear: 150 }),
      ),
      relationships: namedCharacters.map((other) => buildRelationship(subject, other)),
    }),
  );

  await tapButton(page, /^Items:/);
  await expect(page.getByRole('heading', { name: 'No items yet' })).toBeVisible();
  await captureScreen('entry-list-empty');

  await tapButton(page, 'World');
  await tapButton(page, /^Characters:/);
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen('entry-list-unusual-names');

  await tapButton(page, /^Aolfe/);
  await expect(page.getByRole('button', { name: 'The image is missing' })).toBeVisible();
  await captureScreen('entry-detail-longest');

  await scrollToHeading(page, 'Notes');
  await captureScreen('entry-detail-notes');

  await tapButton(page, 'Create or link Old Nan');
  await captureScreen('entry-detail-unresolved-mention');

  await tapButton(page, 'Link to an existing entry');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen('entry-picker');

  await page.getByRole('searchbox').fill('Nan');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen('entry-picker-no-matches');

  await tapButton(page, 'Cancel');
  await scrollToHeading(page, 'Relationships');
  await captureScreen('entry-detail-relationships');

  await tapButton(page, /^ليلى/);
  await expect(page.getByRole('button', { name: 'Write notes' })).toBeVisible();
  await captureScreen('entry-detail-sparse');

  await tapButton(page, /^The Host/);
  await page.getByRole('button', { name: 'Read all notes' }).scrollIntoViewIfNeeded();
  await captureScreen('entry-detail-long-notes');

  await scrollToHeading(page, 'Members');
  await captureScreen('entry-detail-members');

  await tapButton(page, /^Show all/);
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen('entry-connection-list');
});

test('search', async ({ app, page, captureScreen }) => {
  const { world, files } = loadSampleWorld();
  await app.launchInWorld(world, { files });

  await page.getByRole('tab', { name: 'Search' }).tap();
  await expect(page.getByRole('heading', { name: 'Find anything' })).toBeVisible();
  await captureScreen('search-empty');

  await page.getByRole('searchbox').fill('Zephyr');
  await expect(page.getByRole('heading', { name: 'No matches' })).toBeVisible();
  await captureScreen('search-no-matches');

  await page.getByRole('searchbox').fill('lantern');
  await expect(page.getByRole('button', { name: /^Lantern Guild/ })).toBeVisible();
  await captureScreen('search-results');

  await tapButton(page, /^Lantern Guild/);
  await tapButton(page, /^Maren Voss/);
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await tapButton(page, 'Clear search');
  await expect(page.getByRole('heading', { name: 'Recently opened' })).toBeVisible();
  await captureScreen('search-recent');
});
