import { CanvasPage, note } from './CanvasPage';
import { button, expect, test } from './fixtures';

test('the trial lets a refused note through, and Upgrade then offers the operator', async ({
  page,
  context,
  newAccount,
}) => {
  const account = await newAccount();
  const canvas = await CanvasPage.open(
    page,
    account,
    Array.from({ length: 49 }, () => note('Filler', 0, 0)),
  );
  await context.setOffline(true);
  await page.mouse.dblclick(500, 200);
  await page.keyboard.type('One too many');
  const [{ id: projectId }] = await account.api('GET', '/projects');
  await account.api('POST', '/cards', { projectId, x: 0, y: 0 });
  await context.setOffline(false);

  await expect(page.getByText('That project has no room for more elements')).toBeVisible();
  await expect(page.getByText('Fullest project: 50')).toBeVisible();
  await button(page, 'Start a free trial of 14 days').click();
  await expect(page.getByText(/^Pro until/)).toBeVisible();
  await expect
    .poll(async () => (await canvas.saved('cards')).map(({ content }) => content.text))
    .toContain('One too many');
  await expect(button(page, /not saved|trial|Restore/)).toHaveCount(0);

  await page.evaluate(() => (window.open = address => void (window.opened = address)));
  await button(page, 'Ask by email to keep Pro').click();
  const mail = new URL(await page.evaluate(() => window.opened));
  expect(mail.pathname).toBe('hello@example.test');
  expect(mail.searchParams.get('body')).toContain(account.email);
});
