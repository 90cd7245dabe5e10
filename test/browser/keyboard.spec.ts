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

  await button(page, 'More').press('Space');
  const items = page.getByRole('menuitem');
  await expect(items.first()).toBeFocused();
  await page.keyboard.press('ArrowUp');
  await expect(items.last()).toBeFocused();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Space');
  await expect(page.getByRole('dialog', { name: 'Edit client' })).toBeVisible();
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
