import { CanvasPage, note } from './CanvasPage';
import { asksBeforeLeaving, button, expect, reload, signIn, test } from './fixtures';
import { addClient } from './sitePage';

async function retype(page, from, to) {
  await page.getByText(from, { exact: true }).click();
  await page.getByRole('textbox').fill(to);
  await page.keyboard.press('Escape');
}

test('acceptance 9: a card added offline is Pending, then reaches another browser', async ({
  page,
  context,
  newDevice,
  newAccount,
}) => {
  const canvas = await CanvasPage.open(page, await newAccount());
  const elsewhere = await canvas.openOn(await newDevice());
  await context.setOffline(true);
  await page.mouse.dblclick(860, 440);
  await page.keyboard.type('Written on the plane');
  await page.keyboard.press('Escape');
  await expect(canvas.pending).toBeVisible();
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await expect(elsewhere.counter).toContainText('0/50');

  await context.setOffline(false);
  await expect(page.getByText('Pending')).toBeHidden();
  await expect(elsewhere.cardWith('Written on the plane')).toBeVisible();
});

test('unsent edits outlive their tab, and another tab sends them', async ({
  page,
  context,
  newAccount,
}) => {
  const card = note('Before', 0, 0);
  const canvas = await CanvasPage.open(page, await newAccount(), [card]);
  await context.route('**/api/**', route => route.abort());
  await retype(page, 'Before', 'After');
  await expect(canvas.pending).toBeVisible();

  const tab = new CanvasPage(await context.newPage(), canvas.account, canvas.projectId);
  await expect(async () => {
    await tab.page.goto(page.url());
    await expect(tab.view(card)).toContainText('After', { timeout: 5_000 });
    await expect(tab.pending).toBeVisible();
  }).toPass();
  await page.close();
  await context.unroute('**/api/**');
  await reload(tab.page);
  expect((await tab.savedAs(card)).content.text).toBe('After');
});

test('a form’s words go to Not saved when its tab is closed, and not before', async ({
  page,
  context,
  newAccount,
}) => {
  const account = await newAccount();
  await signIn(page, account, `${(await addClient(account)).address}?tab=visits`);
  const describeVisit = async summary => {
    await button(page, 'Log a visit').click();
    await page.getByLabel('Summary').fill(summary);
  };
  await describeVisit('Measured the front');
  await button(page, 'Save').click();
  await describeVisit('Oak, not ash');

  const tab = await context.newPage();
  await tab.goto('/not-saved');
  await expect(tab.getByText('Nothing was refused')).toBeVisible();
  await page.close();
  await expect(tab.getByRole('group', { name: 'Harbour Café · Log a visit' })).toContainText(
    'Oak, not ash',
  );
});

test('words that were replaced unseen can be restored', async ({ page, context, newAccount }) => {
  const card = note('Start', 0, 0);
  const canvas = await CanvasPage.open(page, await newAccount(), [card]);
  await context.setOffline(true);
  await retype(page, 'Start', 'Mine');
  await canvas.account.api('PATCH', `/cards/${card.id}`, { content: { text: 'Theirs' } });
  await context.setOffline(false);
  expect((await canvas.savedAs(card)).content.text).toBe('Mine');
  await button(page, 'Other version').click();
  await button(page, 'Restore').click();
  await expect(canvas.view(card)).toHaveText('Theirs');
  expect(await canvas.savedAs(card)).toMatchObject({ content: { text: 'Theirs' }, replaced: [] });
});

test('a late 402 opens Upgrade, and Not saved keeps the words until a retry', async ({
  page,
  context,
  newAccount,
}) => {
  const account = await newAccount({ plan: 'pro' });
  const canvas = await CanvasPage.open(
    page,
    account,
    Array.from({ length: 50 }, () => note('Filler', 0, 0)),
  );
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await context.setOffline(true);
  await page.mouse.dblclick(500, 200);
  await page.keyboard.type('The fifty-first');
  await account.setPlan('free');
  await context.setOffline(false);
  await expect(page).toHaveURL(/\/upgrade/);

  await button(page, '1 change not saved').click();
  await button(page, 'Copy').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('The fifty-first');
  await account.setPlan('pro');
  await button(page, 'Retry').click();
  await expect(page.getByText('Nothing was refused')).toBeVisible();
  expect(await canvas.saved('cards')).toHaveLength(51);
});

test('the page asks before it closes on an edit that a full device could not store', async ({
  page,
  newAccount,
}) => {
  const tent = note('Tent', 0, 0);
  const canvas = await CanvasPage.open(page, await newAccount(), [tent]);
  await canvas.click(await canvas.at(tent));
  await page.context().setOffline(true);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The device is full', 'QuotaExceededError');
    };
  });
  expect(await asksBeforeLeaving(page)).toBe(false);
  await page.keyboard.press('ArrowRight');
  await expect(canvas.pending).toBeVisible();
  expect(await asksBeforeLeaving(page)).toBe(true);
  await page.context().setOffline(false);
  await expect.poll(() => asksBeforeLeaving(page)).toBe(false);
  expect((await canvas.savedAs(tent)).x).toBe(4);
});
