import {
  button,
  byId,
  choose,
  expect,
  expectAccessible,
  field,
  heading,
  openApp,
  test,
  text,
} from './support/app.js';

const SAMPLE = {bench: 'sample', tab: 'Hooks'};
const toggle = (page, name) =>
  page.getByRole('checkbox', {name, exact: true}).filter({visible: true});

async function openMatch(page, query) {
  await field(page, 'Search hooks').fill(query);
  await byId(page, 'hook').first().getByRole('button').click();
}

test('a tier whose 94840 is gone sees at once which owned hook will do', async ({page}) => {
  const answer = /You own a close match:\s*Tiemco 100 #18, 52 in Top drawer\. Wider gape\./;
  await openApp(page, SAMPLE);
  await field(page, 'Search hooks').fill('94840 #18');
  await expect(byId(page, 'owned-answer')).toContainText(answer);

  await page.keyboard.press('Enter');
  await expect(heading(page, 'Mustad 94840')).toBeVisible();
  await expect(byId(page, 'owned-answer')).toContainText(answer);
  await expect(byId(page, 'swaps')).toContainText('flyfishingthesierra.com');
  await expectAccessible(page);

  await button(byId(page, 'on-your-bench'), /Tiemco 100/).click();
  await expect(byId(page, 'overlay')).toContainText('Tiemco 100 (copper) over Mustad 94840');
  await expectAccessible(page);
  await button(page, 'Close').click();
  await button(page, 'Size 2').click();
  await expect(byId(page, 'owned-answer')).toContainText(
    /You own nothing that will do in #2\s*Best to buy/,
  );
});

test('Acceptance 6: Hook Match on a discontinued hook lists ten by score, with owned hooks badged', async ({
  page,
}) => {
  await openApp(page, SAMPLE);
  await openMatch(page, 'dai riki 300');
  const rows = byId(page, 'nearest').getByTestId('hook');
  await expect(text(page, 'Discontinued').first()).toBeVisible();
  await expect(rows).toHaveCount(10);
  await expect(rows.filter({hasText: 'Daiichi 1180'})).toContainText(/Owned ×100.*Top drawer/);

  await toggle(page, 'Owned only').click();
  await expect(rows.filter({hasText: 'Owned ×'})).toHaveCount(10);
  const scores = (await rows.allInnerTexts()).map(row => Number(/Score ([\d.]+)/.exec(row)[1]));
  expect(scores).toEqual([...scores].sort((a, b) => a - b));
  expect(scores.at(-1)).toBeGreaterThan(scores[0]);
});

test('Acceptance 7: three hooks are compared by shank, wire, gape and eye', async ({page}) => {
  await openApp(page, {tab: 'Hooks'});
  for (const name of ['Tiemco 100', 'Tiemco 2457', 'Tiemco 5263']) {
    await field(page, 'Search hooks').fill(name);
    await toggle(page, `Compare ${name}`).click();
  }
  await button(page, 'Compare 3 hooks').click();
  for (const label of ['Shank length', 'Wire strength', 'Eye type'])
    await expect(text(page, label)).toBeVisible();
  await expect(byId(page, 'column')).toContainText([
    /Tiemco 100.*Standard length.*1X fine.*Wide gape.*Down eye/,
    /Tiemco 2457.*2X short.*2X heavy.*Wide gape.*Down eye.*Curved/,
    /Tiemco 5263.*3X long.*2X heavy.*Standard gape.*Down eye/,
  ]);
  await expectAccessible(page);
});

test('a hook outside the chart is described, matched and owned', async ({page}) => {
  await openApp(page, SAMPLE);
  await field(page, 'Search hooks').fill('Sprite S1401 #16');
  await button(page, 'Describe this hook').click();
  await choose(page, 'Wire strength', '1X fine');
  await choose(page, 'Gape', 'Wide gape');
  await expectAccessible(page);
  await button(page, 'Save and find matches').click();
  await expect(byId(page, 'owned-answer')).toContainText(
    /You own a substitute:\s*Tiemco 100 #16, 98: 83 in Top drawer/,
  );

  await button(page, 'I own this').click();
  await expect(field(page, 'Name')).toHaveValue('Sprite S1401');
  await button(page, 'Save').click();
  await expect(byId(page, 'owned-answer')).toContainText('You own this hook');
});

test('a chart hook is corrected from its packet, and the correction undone', async ({page}) => {
  await openApp(page, SAMPLE);
  await openMatch(page, '94840 #18');
  await button(page, 'Correct ratings').click();
  await choose(page, 'Gape', 'Wide gape');
  await button(page, 'Save').click();
  await expect(byId(page, 'owned-answer')).toContainText('You own a substitute');

  await button(page, 'Correct ratings').click();
  await button(page, 'Undo my correction').click();
  await expect(byId(page, 'owned-answer')).toContainText('You own a close match');
  await button(page, 'About this chart').click();
  await expect(text(page, /710 hooks from 25 makers.*model-labelled/)).toBeVisible();
  await expectAccessible(page);
});

test('filters narrow the chart', async ({page}) => {
  await openApp(page, SAMPLE);
  await toggle(page, 'Owned').click();
  await choose(page, 'Maker', 'Tiemco');
  await choose(page, 'Eye', 'Straight eye');
  await choose(page, 'Wire', 'Fine wire');
  await expect(byId(page, 'hook')).toContainText(['Tiemco 101', 'Tiemco 2488']);
  await expect(byId(page, 'hook')).toHaveCount(2);
});
