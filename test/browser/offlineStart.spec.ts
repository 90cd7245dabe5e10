import { CanvasPage, note } from './CanvasPage';
import { expect, test, untilCached } from './fixtures';

test.use({ serviceWorkers: 'allow' });

test('after one visit the app starts with no network, and sends what was written meanwhile', async ({
  page,
  context,
  newAccount,
}) => {
  const card = note('Before', 0, 0);
  const canvas = await CanvasPage.open(page, await newAccount(), [card]);
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  const browser = await context.newCDPSession(page);
  expect((await browser.send('Page.getAppManifest')).errors).toEqual([]);
  await browser.send('Network.clearBrowserCache');
  await untilCached(page);
  await context.setOffline(true);
  await page.reload();

  await page.getByText('Before', { exact: true }).click();
  await page.getByRole('textbox').fill('After');
  await page.keyboard.press('Escape');
  await expect(canvas.pending).toBeVisible();
  await page.reload();
  await expect(canvas.view(card)).toContainText('After');

  await context.setOffline(false);
  expect((await canvas.savedAs(card)).content.text).toBe('After');
});
