import { CanvasPage, note } from './CanvasPage';
import { button, expect, signIn, test } from './fixtures';
import { addClient } from './sitePage';

test('the space bar works tabs, ticks, menu items and choices', async ({ page, newAccount }) => {
  const account = await newAccount();
  const client = await addClient(account);
  await signIn(page, account, client.address);
  await page.getByRole('tab', { name: 'Promises' }).press('Space');
  const kept = page.getByRole('checkbox', { name: /Send the proof/ });
  await kept.press('Space');
  await expect(kept).toBeChecked();

  // So low that the menu scrolls.
  await page.setViewportSize({ width: 1440, height: 140 });
  await button(page, 'More').press('Space');
  const items = page.getByRole('menuitem');
  await expect(items.first()).toBeFocused();
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.keyboard.press('ArrowUp');
  await expect(items.last()).toBeFocused();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Space');
  await expect(button(page.getByRole('dialog', { name: 'Edit client' }), 'Close')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'More')).toBeFocused();

  await button(page, 'Settings').press('Enter');
  const dark = page.getByRole('radio', { name: 'Dark' });
  await dark.press('Space');
  await expect(dark).toBeChecked();
});

test('the drawer takes the focus from the page, and Escape gives it back', async ({
  page,
  newAccount,
}) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await CanvasPage.open(page, await newAccount(), [note('Draft', 0, 0)]);
  await button(page, 'Menu').press('Enter');
  const drawer = page.getByRole('dialog', { name: 'Menu' });
  await expect(drawer).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(button(drawer, 'Projects')).toBeFocused();
  for (let presses = 0; presses < 12; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('main :focus')).toHaveCount(0);
  }
  expect(await drawer.boundingBox()).toMatchObject({ x: 0 });
  await button(drawer, 'Projects').press('Escape');
  await expect(drawer).toBeHidden();
  await expect(button(page, 'Menu')).toBeFocused();
});

test('a form takes the focus, even over another, and gives it back', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  await signIn(page, account, `${(await addClient(account)).address}?tab=payments`);
  const openers = [button(page, 'Add a payment'), button(page, 'Other')];
  await openers[0].press('Enter');
  await expect(page.getByRole('textbox').first()).toBeFocused();
  await openers[1].press('Enter');
  await expect(page.getByRole('searchbox')).toBeFocused();
  for (const opener of openers.reverse()) {
    await page.keyboard.press('Escape');
    await expect(opener).toBeFocused();
  }
});
