import {
  button,
  byId,
  expect,
  expectAccessible,
  field,
  heading,
  openApp,
  setDevice,
  test,
  text,
} from './support/app.js';
import {showToCamera} from './support/steps.js';

const verdict = page => byId(page, 'verdict');
const ask = (page, query) => field(page, 'Search your stash').fill(query);

async function scan(page, code) {
  await button(page, 'Scan a barcode').click();
  await showToCamera(page, code);
}

test.beforeEach(async ({page, context}) => {
  await openApp(page, {bench: 'sample'});
  await button(page, 'Shop check').click();
  await context.setOffline(true);
});

for (const [query, answer] of [
  ['tiemco 100 sz 16', /You have this\s*98: 83 in Top drawer, 15 in Travel kit/],
  ['yelow maribou', /You’ve run out\s*None left in Closet bin/],
  ['uni thread camel 6/0', /You have it in 8\/0, not 6\/0/],
  ['uni thread olive 8/0', /You have it in Olive Dun, not Olive/],
  ['jungle cock', /Not in your stash/],
  ['marabou', /Black, Brown, Fl\. Chartreuse, Olive, White.*Run out: Yellow/],
]) {
  test(`offline, "${query}" is answered`, async ({page}) => {
    await ask(page, query);
    await expect(verdict(page)).toContainText(answer);
    await expectAccessible(page);
  });
}

test('a negative verdict waits while the last word may be unfinished', async ({page}) => {
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await ask(page, 'tmc 100 1');
  await expect(verdict(page)).toContainText('Keep typing');
  await expect(byId(page, 'shop-row').first()).toContainText('TMC 100');
  await page.keyboard.press('Enter');
  await expect(verdict(page)).toContainText('Something similar');
});

test('a hook that is not owned leads to the owned one that will do', async ({page}) => {
  await ask(page, 'daiichi 1180 size 18');
  await expect(verdict(page)).toContainText(
    'Not this one, but your Tiemco 100 #18 is a close match',
  );
  await button(page, 'Hook Match').click();
  await expect(heading(page, 'Daiichi 1180')).toBeVisible();
});

test('a new barcode is attached, and the next scan gives the verdict', async ({page}) => {
  await scan(page, '036000291452');
  await expect(verdict(page)).toContainText('New barcode');
  await expectAccessible(page);
  await button(page, 'Find it and attach the code').click();
  await ask(page, 'ice dub peacock');
  await button(page, 'Attach code').click();

  await scan(page, '0036000291452');
  await expect(verdict(page)).toContainText(/You have this\s*2 packs in Middle drawer.*Ice Dub/);
});

test('a refused camera is explained, and the digits can be typed', async ({page}) => {
  await setDevice(page, {camera: 'denied'});
  await button(page, 'Scan a barcode').click();
  await expect(button(page, 'Open settings')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Or type its digits').fill('4006381333931');
  await button(page, 'Use this code').click();
  await expect(verdict(page)).toContainText('New barcode');
});

test('"Bought it" adds to what is owned, with undo, and asks how many hooks', async ({page}) => {
  await ask(page, 'yellow marabou');
  await button(page, 'Bought it').click();
  await expect(verdict(page)).toContainText(/You have this\s*1 bag in Closet bin/);
  await button(page, 'Undo').click();
  await expect(verdict(page)).toContainText('run out');

  await ask(page, 'TMC 100 Dry Fly Hook - 18 - 100 Pack');
  await button(page, 'Bought it').click();
  await expectAccessible(page);
  await button(page, 'Add to stash').click();
  await expect(verdict(page)).toContainText('152 in Top drawer');
});

test('"Bought it" on something new opens the editor filled in', async ({page}) => {
  await ask(page, 'uni thread purple 8/0');
  await button(page, 'Bought it').click();
  await expect(button(page, 'Category: Thread')).toBeVisible();
  for (const [label, value] of Object.entries({
    Name: 'UNI-Thread',
    Brand: 'UNI',
    Colour: 'Purple',
    Size: '8/0',
  })) {
    await expect(field(page, label)).toHaveValue(value);
  }
  await button(page, 'Save').click();
  await expect(verdict(page)).toContainText('You have this');
});

test('with no query it is the shopping list, of what ran out and what patterns need', async ({
  page,
}) => {
  const list = byId(page, 'shopping-list');
  await expect(list).toContainText('Run out');
  await expectAccessible(page);
  await button(page, /^Bought it: Premium CDC/).click();
  await expect(list).not.toContainText('Premium CDC');
  await expect(async () => {
    await list.hover();
    await page.mouse.wheel(0, 400);
    await expect(text(page, 'For The Usual')).toBeVisible({timeout: 300});
  }).toPass();
});
