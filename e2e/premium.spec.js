import {readFileSync} from 'node:fs';
import {aMaterial, aPattern} from '../test/builders.js';
import {
  button,
  byId,
  expect,
  expectAccessible,
  field,
  heading,
  openApp,
  openTab,
  setDevice,
  test,
  text,
} from './support/app.js';
import {pickFile} from './support/steps.js';

const records = {material: Array.from({length: 5}, (_, at) => aMaterial({name: `Thread ${at}`}))};

async function fromMenu(page, choice) {
  await button(page, 'More').click();
  await button(page, choice).click();
}

test('Acceptance 1: with five materials, Add opens the Paywall and no sixth is made', async ({
  page,
}) => {
  await openApp(page, {records, tab: 'Materials'});
  await button(page, 'Add material').click();
  await expect(text(page, 'The free plan holds 5 materials')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(byId(page, 'material')).toHaveCount(5);
});

test('Acceptance 2: with two patterns, Add opens the Paywall', async ({page}) => {
  await openApp(page, {records: {pattern: [aPattern(), aPattern()]}});
  await button(page, 'Add pattern').click();
  await expect(text(page, 'The free plan holds 2 patterns')).toBeVisible();
});

test('Acceptance 11: Import CSV opens the Paywall for a free user', async ({page}) => {
  await openApp(page, {tab: 'Materials'});
  await fromMenu(page, 'Import CSV');
  await expect(text(page, 'CSV import and export need Premium')).toBeVisible();
});

test('Acceptance 8: ten rows with one empty name give 9 added and 1 skipped; they export again', async ({
  page,
}) => {
  const rows = Array.from(
    {length: 10},
    (_, at) => `feather,${at === 3 ? '' : `Coq de León ${at}`},2`,
  );
  await openApp(page, {premium: true, tab: 'Materials'});
  await fromMenu(page, 'Import CSV');
  await pickFile(
    page,
    button(page, 'Choose a file'),
    'bench.csv',
    ['Category,Item,Qty', ...rows].join('\r\n'),
  );
  await expect(byId(page, 'preview-row').nth(3)).toContainText('The name is empty');
  await expectAccessible(page);
  await button(page, 'Import 10 rows').click();
  await expect(text(page, '9 added, 1 skipped')).toBeVisible();
  await expect(text(page, 'Line 5, skipped')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Done').click();
  const downloading = page.waitForEvent('download');
  await fromMenu(page, 'Export CSV');
  const exported = readFileSync(await (await downloading).path(), 'utf8');
  expect(exported).toMatch(/^\ufeffcategory,name,.*\r\nfeather,Coq de León 0,,,,2,pcs,Home,,,\r\n/);
});

test('"Bought it" meets the limit too; only a successful purchase lifts it, and returns', async ({
  page,
}) => {
  await openApp(page, {records, billing: 'cancel'});
  await button(page, 'Shop check').click();
  await field(page, 'Search your stash').fill('jungle cock ');
  await button(page, 'Bought it').click();
  await button(page, 'Buy').click();
  await button(page, 'Restore purchases').click();
  await expect(byId(page, 'toast')).toContainText('No purchase');

  await setDevice(page, {billing: 'fail'});
  await button(page, 'Buy').click();
  await expect(byId(page, 'toast')).toContainText('The purchase failed');
  await setDevice(page, {billing: 'slow'});
  await button(page, 'Buy').click();
  await expect(button(page, 'Buy')).toBeDisabled();

  await button(page, 'Bought it').click();
  await expect(heading(page, 'New material')).toBeVisible();
  await openTab(page, 'Settings');
  await expect(text(page, 'Premium, lifetime')).toBeVisible();
});
