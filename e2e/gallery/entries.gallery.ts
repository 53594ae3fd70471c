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
import { scrollToHeading, tapButtons } from '../support/controls';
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

test('entry lists', async ({ app, page, captureScreen }) => {
  const { world, files } = loadSampleWorld();
  await app.launchInWorld(world, { files });

  await tapButtons(page, /^Characters:/);
  await expect(page.getByRole('button', { name: /^Aldric IV/ })).toBeVisible();
  await captureScreen('entry-list');

  await tapButtons(page, 'More actions');
  await captureScreen('entry-list-menu');
  await tapButtons(page, 'Cancel');

  await page.getByRole('checkbox', { name: 'Tags' }).tap();
  await page.getByRole('checkbox', { name: /^north/ }).tap();
  await captureScreen('entry-list-tags');

  await tapButtons(page, 'Done', 'World', /^Organisations:/);
  await expect(page.getByRole('button', { name: /^Ember Watch/ })).toBeVisible();
  await captureScreen('entry-list-categories');

  await page.getByRole('searchbox').fill('Salt Court');
  await expect(page.getByRole('heading', { name: 'No matches' })).toBeVisible();
  await captureScreen('entry-list-no-matches');
});

test('entry detail', async ({ app, page, captureScreen }) => {
  const { world, files } = loadSampleWorld();
  await app.launchInWorld(world, { files });

  await tapButtons(page, /^Maren Voss/);
  await expect(page.getByRole('heading', { name: 'Maren Voss' })).toBeVisible();
  await captureScreen('entry-detail');

  await scrollToHeading(page, 'Organisations');
  await captureScreen('entry-detail-links');

  await scrollToHeading(page, 'On the map');
  await captureScreen('entry-detail-pins');

  await tapButtons(page, 'More actions');
  await captureScreen('entry-detail-menu');

  await tapButtons(page, 'Delete');
  await captureScreen('entry-detail-delete');

  await tapButtons(page, 'Cancel', /^Siege of Highmere/);
  await expect(page.getByRole('heading', { name: 'Siege of Highmere' })).toBeVisible();
  await captureScreen('entry-detail-event');

  await page.getByRole('link', { name: 'The Reach' }).first().tap();
  await expect(page.getByRole('heading', { name: 'Places inside' })).toBeVisible();
  await captureScreen('entry-detail-location');

  await tapButtons(page, 'Highmere');
  await page.getByRole('link', { name: 'The Reach' }).first().tap();
  await tapButtons(page, 'More actions', 'Delete');
  await captureScreen('entry-detail-delete-location');

  await tapButtons(page, 'Delete', 'Back');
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

  await tapButtons(page, /^Items:/);
  await expect(page.getByRole('heading', { name: 'No items yet' })).toBeVisible();
  await captureScreen('entry-list-empty');

  await tapButtons(page, 'World', /^Characters:/);
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen('entry-list-unusual-names');

  await tapButtons(page, /^Aolfe/);
  await expect(page.getByRole('button', { name: 'The image is missing' })).toBeVisible();
  await captureScreen('entry-detail-longest');

  await scrollToHeading(page, 'Notes');
  await captureScreen('entry-detail-notes');

  await tapButtons(page, 'Create or link Old Nan');
  await captureScreen('entry-detail-unresolved-mention');

  await tapButtons(page, 'Link to an existing entry');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen('entry-picker');

  await page.getByRole('searchbox').fill('Nan');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen('entry-picker-no-matches');

  await tapButtons(page, 'Cancel');
  await scrollToHeading(page, 'Relationships');
  await captureScreen('entry-detail-relationships');

  await tapButtons(page, /^ليلى/);
  await expect(page.getByRole('button', { name: 'Write notes' })).toBeVisible();
  await captureScreen('entry-detail-sparse');

  await tapButtons(page, /^The Host/);
  await page.getByRole('button', { name: 'Read all notes' }).scrollIntoViewIfNeeded();
  await captureScreen('entry-detail-long-notes');

  await scrollToHeading(page, 'Members');
  await captureScreen('entry-detail-members');

  await tapButtons(page, /^Show all/);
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

  await tapButtons(page, /^Lantern Guild/, /^Maren Voss/, 'Back', 'Back', 'Clear search');
  await expect(page.getByRole('heading', { name: 'Recently opened' })).toBeVisible();
  await captureScreen('search-recent');
});
