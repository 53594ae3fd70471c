import type { Locator, Page } from '@playwright/test';

import {
  buildCharacter,
  buildEvent,
  buildItem,
  buildLink,
  buildLocation,
  buildMap,
  buildPin,
  buildRelationship,
  buildWorld,
} from '../dev/testing/builders';
import { createPngImage } from '../dev/testing/createPngImage';
import { ChartPage } from './support/ChartPage';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { MapPage } from './support/MapPage';

const maren = buildCharacter({ name: 'Maren Voss' });
const corin = buildCharacter({ name: 'Corin Hale' });
const ilya = buildCharacter({ name: 'Ilya Senn' });
const blade = buildItem({ name: 'Cinder Edge' });
const siege = buildEvent({ name: 'Siege of Highmere' });
const map = buildMap({ name: 'The Reach', width: 600, height: 800 });
const files = { [map.imagePath]: createPngImage(map) };
const connectedWorld = buildWorld({
  characters: [maren, corin, ilya],
  items: [blade],
  events: [siege],
  links: [buildLink(blade, maren), buildLink(siege, maren), buildLink(siege, corin)],
  relationships: [
    buildRelationship(maren, corin, { label: 'rivals' }),
    buildRelationship(corin, ilya, { label: 'friends' }),
  ],
  maps: [map],
  pins: [buildPin(map, maren, { x: 0.3, y: 0.3, note: 'Her workshop' }), buildPin(map, siege)],
});

function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true }).last();
}

async function openEntry(page: Page, name: string): Promise<void> {
  await getButton(page, new RegExp(`^${name}`)).tap();
  await expect(getHeading(page, name)).toBeVisible();
}

async function deleteOpenEntry(page: Page): Promise<void> {
  await getButton(page, 'More actions').tap();
  await getButton(page, 'Delete').tap();
  await page
    .getByRole('dialog', { name: /^Delete/ })
    .getByRole('button', { name: 'Delete' })
    .tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance 9: deleting a character removes every connection to it', async ({ app, page }) => {
  const chartPage = new ChartPage(page);
  const mapPage = new MapPage(page);
  await app.launchInWorld(connectedWorld, { files });
  await openEntry(page, maren.name);

  await deleteOpenEntry(page);
  await app.restart();
  await app.openWorld(connectedWorld.name);

  for (const { name } of [corin, blade, siege]) {
    await openEntry(page, name);
    await expect(getButton(page, /Maren Voss/)).toHaveCount(0);
    await getButton(page, 'Back').tap();
  }
  await chartPage.openTab();
  await expect(chartPage.getElement('friends')).toBeVisible();
  await expect(chartPage.getElement('rivals')).toHaveCount(0);
  await mapPage.openMap(map.name);
  await expect(mapPage.getMarker(siege.name)).toBeVisible();
  await expect(mapPage.getMarker(maren.name)).toHaveCount(0);
});

test('Undo restores a deleted entry with its connections', async ({ app, page }) => {
  await app.launchInWorld(connectedWorld, { files });
  await openEntry(page, blade.name);
  await openEntry(page, maren.name);
  await deleteOpenEntry(page);
  await expect(getButton(page, maren.name)).toBeHidden();

  await getButton(page, 'Undo').tap();

  await expect(getButton(page, maren.name)).toBeVisible();
});

test('the backdrop does not close a confirmation that is saving', async ({ app, page, touch }) => {
  const dialog = page.getByRole('dialog', { name: `Delete ${maren.name}?` });
  await app.launchInWorld(connectedWorld, { files });
  await openEntry(page, maren.name);
  await app.setConditions({ writeDelayMs: 60_000 });
  await getButton(page, 'More actions').tap();
  await getButton(page, 'Delete').tap();
  await dialog.getByRole('button', { name: 'Delete' }).tap();

  await touch.tap({ x: 5, y: 5 });

  await expect(dialog).toBeVisible();
});

test('the hub is one tap away from ten links deep', async ({ app, page }) => {
  await app.launchInWorld(connectedWorld, { files });
  for (let depth = 0; depth < 10; depth += 1) {
    await openEntry(page, depth % 2 === 0 ? corin.name : ilya.name);
  }

  await getButton(page, 'Go to overview').tap();

  await expect(getButton(page, 'Characters: 3')).toBeVisible();
});

test('the hub is one tap away from a map at the end of several links', async ({ app, page }) => {
  await app.launchInWorld(connectedWorld, { files });
  for (const { name } of [ilya, corin, maren]) {
    await openEntry(page, name);
  }
  await getButton(page, /^Open map The Reach/).tap();
  await expect(getHeading(page, map.name)).toBeVisible();

  await getButton(page, 'Go to overview').tap();

  await expect(getButton(page, 'Characters: 3')).toBeVisible();
});

test('a duplicate opens with the links of its original', async ({ app, page }) => {
  await app.launchInWorld(connectedWorld, { files });
  await openEntry(page, blade.name);

  await getButton(page, 'More actions').tap();
  await getButton(page, 'Duplicate').tap();

  await expect(getHeading(page, 'Cinder Edge (copy)')).toBeVisible();
  await expect(getButton(page, maren.name)).toBeVisible();
});

test('a mention leads to its renamed target, which lists the source', async ({ app, page }) => {
  const ren = buildCharacter({ name: 'Ren Storm' });
  const mentions = [{ label: 'Ren Vale', entryId: ren.id }];
  const events = [{ ...siege, notes: 'Led by [[Ren Vale]].', mentions }];
  await app.launchInWorld(buildWorld({ characters: [ren], events }));
  await openEntry(page, siege.name);

  await page.getByRole('link', { name: 'Ren Storm' }).tap();

  await expect(getButton(page, 'Siege of Highmere Led by Ren Storm.')).toBeVisible();
});

test('a mention with no target offers to create the entry', async ({ app, page }) => {
  await app.launchInWorld(buildWorld({ characters: [{ ...maren, notes: 'From [[Saltgate]].' }] }));
  await openEntry(page, maren.name);

  await getButton(page, 'Saltgate').tap();
  await getButton(page, 'Create “Saltgate”').tap();
  await getButton(page, 'Location').tap();

  await expect(page.getByRole('link', { name: 'Saltgate' })).toBeVisible();
});

test('deleting a location keeps its child locations', async ({ app, page }) => {
  const region = buildLocation({ name: 'The Meres' });
  const town = buildLocation({ name: 'Saltgate', locationId: region.id });
  await app.launchInWorld(buildWorld({ locations: [region, town] }));
  await openEntry(page, town.name);
  await page.getByRole('link', { name: region.name }).tap();

  await deleteOpenEntry(page);

  await expect(getHeading(page, town.name)).toBeVisible();
  await expect(page.getByRole('link', { name: region.name })).toBeHidden();
});

test('a tag filters an entry list', async ({ app, page }) => {
  await app.launchInWorld(buildWorld({ characters: [{ ...maren, tags: ['north'] }, corin] }));
  await getButton(page, /^Characters:/).tap();

  await page.getByRole('checkbox', { name: 'Tags' }).tap();
  await page.getByRole('checkbox', { name: /^north/ }).tap();
  await getButton(page, 'Done').tap();

  await expect(getButton(page, maren.name)).toBeVisible();
  await expect(getButton(page, corin.name)).toBeHidden();
});

test('search opens the editor with a name that it did not find', async ({ app, page }) => {
  await app.launchInWorld(connectedWorld, { files });
  await page.getByRole('tab', { name: 'Search' }).tap();
  await page.getByRole('searchbox').fill('Old Nan');

  await getButton(page, 'Create “Old Nan”').tap();
  await getButton(page, 'Character').tap();

  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toHaveValue('Old Nan');
});

test('an opened search result is under "Recently opened" after a restart', async ({
  app,
  page,
}) => {
  await app.launchInWorld(buildWorld({ characters: [maren, buildCharacter({ name: 'Éowyn' })] }));
  await page.getByRole('tab', { name: 'Search' }).tap();
  await page.getByRole('searchbox').fill('eowyn');
  await openEntry(page, 'Éowyn');

  await app.restart();
  await app.openWorld('Test World');
  await page.getByRole('tab', { name: 'Search' }).tap();

  await expect(getHeading(page, 'Recently opened')).toBeVisible();
  await expect(getButton(page, /^Éowyn/)).toBeVisible();
});

test('a second tap on the Search tab focuses the search field', async ({ app, page }) => {
  await app.launchInWorld(buildWorld({ characters: [maren] }));
  await page.getByRole('tab', { name: 'Search' }).tap();
  await page.getByRole('searchbox').blur();

  await page.getByRole('tab', { name: 'Search' }).tap();

  await expect(page.getByRole('searchbox')).toBeFocused();
});
