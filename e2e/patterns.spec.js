import {aLocation, aMaterial, aPattern, aRecipeLine} from '../test/builders.js';
import {
  button,
  byId,
  choose,
  expect,
  expectAccessible,
  field,
  heading,
  openApp,
  openTab,
  test,
  text,
} from './support/app.js';
import {editMaterial, restart} from './support/steps.js';

const travel = aLocation({name: 'Travel'});
const thread = aMaterial({name: 'UNI-Thread', colour: 'Black', size: '8/0'});
const hook = aMaterial({
  category: 'hook',
  name: 'Dry hooks',
  hookId: 'mustad-94840',
  size: '14',
  quantity: 30,
  locationId: travel.id,
});
const bench = {location: [travel], material: [thread, hook]};
const threadLine = {role: 'Thread', category: 'thread', materialId: thread.id};
const hookLine = hookId => ({role: 'Hook', category: 'hook', hookId, hookSize: '#14'});
const lines = page => byId(page, 'line');

async function openAdams(page, ...recipe) {
  const adams = aPattern();
  const recipeLine = recipe.map((line, position) =>
    aRecipeLine({...line, position, patternId: adams.id}),
  );
  await openApp(page, {records: {...bench, pattern: [adams], recipeLine}});
  await button(page, /Adams/).click();
}

test('Acceptance 3: of three lines two show Have with their location, and the badge reads Missing 1', async ({
  page,
}) => {
  await openApp(page, {records: bench});
  await expect(text(page, 'No patterns yet')).toBeVisible();
  await button(page, 'Add pattern').click();
  await field(page, 'Name').fill('Adams');

  await button(page, 'Add line').click();
  await button(page, /^Hook: /).click();
  await field(page, 'Search hooks').fill('94840 #14');
  await page.keyboard.press('Enter');
  await button(page, 'Done').click();
  for (const [role, description, link] of [
    ['Thread', 'black thread', /^Use UNI-Thread/],
    ['Hackle', 'grizzly hackle'],
  ]) {
    await button(page, 'Add line').click();
    await button(page, role).click();
    await field(page, 'Description').fill(description);
    await button(page, 'Close').click();
    await button(page, 'Keep editing').click();
    await expectAccessible(page);
    if (link) await button(page, link).click();
    await button(page, 'Done').click();
  }
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(lines(page)).toContainText([
    /Have\s*30 in Travel/,
    /Have\s*1 in Home/,
    /Grizzly hackle.*Missing/,
  ]);
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(byId(page, 'pattern')).toContainText('Missing 1');
});

test('Acceptance 4: checked against Travel, a line held only at Home is Missing', async ({
  page,
}) => {
  await openAdams(page, hookLine('mustad-94840'), threadLine);
  await expect(lines(page)).toContainText(['Have', 'Have']);
  await choose(page, 'Location', 'Travel');
  await expect(lines(page)).toContainText(['Have', 'Missing']);
});

test('Acceptance 5: a hook within 0.5 in the same size shows Substitute owned', async ({page}) => {
  await openAdams(page, hookLine('orvis-1509'));
  await expect(lines(page)).toContainText(/Substitute owned\s*Mustad 94840 #14, 30 in Travel/);
  await lines(page).getByRole('button').click();
  await expect(button(page, 'Size: #14')).toBeVisible();
});

test('Acceptance 12: a deleted material’s line stays as free text and shows Missing', async ({
  page,
}) => {
  await openAdams(page, threadLine);
  await editMaterial(page, 'UNI-Thread');
  await button(page, 'Delete').click();
  await expect(text(page, /Its line in Adams stays/)).toBeVisible();
  await button(page, 'Delete material').click();
  await openTab(page, 'Tie');
  await expect(lines(page)).toContainText(/UNI-Thread, Black, 8\/0.*Missing/);
});

test('lines are reordered by dragging or by buttons, and a pattern is deleted after a question', async ({
  page,
}) => {
  await openAdams(page, ...['Tail', 'Body', 'Wing'].map(role => ({role, description: 'moose'})));
  await button(page, 'Edit').click();
  const {x, y} = await button(page, 'Drag Tail').boundingBox();
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.waitForTimeout(400);
  await page.mouse.move(x + 20, y + 170, {steps: 30});
  await page.waitForTimeout(400);
  await page.mouse.up();
  await expect(byId(page, 'draft-line')).toContainText(['Body', 'Wing', 'Tail']);
  await button(page, 'Move Wing up').click();
  await button(page, 'Save').click();

  await restart(page);
  await button(page, /Adams/).click();
  await expect(lines(page)).toContainText(['Wing', 'Body', 'Tail']);
  await button(page, 'Delete').click();
  await expect(heading(page, 'Delete Adams?')).toBeVisible();
  await button(page, 'Delete pattern').click();
  await expect(text(page, 'No patterns yet')).toBeVisible();
});
