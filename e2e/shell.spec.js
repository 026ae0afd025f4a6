import {button, expect, expectAccessible, heading, openApp, openTab, test} from './support/app.js';

test('the Shop check is one tap from the top of every tab', async ({page}) => {
  await openApp(page);
  for (const tab of ['Tie', 'Hooks', 'Settings', 'Materials']) {
    await openTab(page, tab);
    await expectAccessible(page);
    await button(page, 'Shop check').click();
    await expect(heading(page, /Shop ?check/i)).toBeVisible();
    await button(page, 'Back').click();
  }
});
