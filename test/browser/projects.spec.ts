import { BoardPage } from './BoardPage';
import { CanvasPage, note } from './CanvasPage';
import { button, expect, PHONE, reload, signIn, test } from './fixtures';

async function createProject(page, name) {
  await button(page, 'New project').click();
  await page.getByLabel('Name').fill(name);
  await button(page, 'Create').click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

test('acceptance 1: a fourth project on the free plan opens Upgrade', async ({
  newDevice,
  newAccount,
}) => {
  const [page, account] = [await newDevice(PHONE), await newAccount()];
  await signIn(page, account);
  for (const name of ['First plan', 'Second plan', 'Third plan']) {
    await createProject(page, name);
    await button(page, 'Menu').tap();
    await button(page, 'Projects').tap();
    await expect(button(page, 'Settings')).toBeHidden();
  }
  await expect(page.getByRole('main').getByText('3/3 projects')).toBeVisible();
  await button(page, 'New project').tap();
  await expect(page.getByRole('heading', { name: 'Upgrade', exact: true })).toBeVisible();
  expect(await account.api('GET', '/projects')).toHaveLength(3);
});

test('acceptance 2: a note past fifty elements prompts, and the count stays', async ({
  page,
  newAccount,
}) => {
  const notes = Array.from({ length: 50 }, (_, at) =>
    note(`Note ${at}`, (at % 10) * 220, Math.floor(at / 10) * 110),
  );
  const canvas = await CanvasPage.open(page, await newAccount(), notes);
  await button(page, 'Note').click();
  await expect(page.getByRole('dialog')).toContainText('It holds 50 of 50 elements');
  await expect(canvas.counter).toContainText('50/50');
  expect(await canvas.saved('cards')).toHaveLength(50);
  await button(page, 'Upgrade').click();
  await expect(page).toHaveURL(/\/upgrade/);
});

test('projects are renamed and deleted, and their addresses survive a reload and Back', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  await signIn(page, account);
  await createProject(page, 'Spring');
  await createProject(page, 'Autumn');
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Spring' })).toBeVisible();
  await reload(page);
  await expect(page).toHaveTitle('Spring · Corkloom');

  const canvas = new CanvasPage(page, account, '');
  await canvas.choose('Canvas menu', 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('<b>Summer</b>');
  await page.keyboard.press('Enter');
  await button(page, 'Projects').click();
  await canvas.choose('Actions for Autumn', 'Delete project');
  await button(page, 'Delete').click();
  await expect(page.getByRole('listitem')).toHaveText([/<b>Summer<\/b>/]);
  await expect
    .poll(() => account.api('GET', '/projects'))
    .toMatchObject([{ name: '<b>Summer</b>' }]);
});

test('a project is found by name and duplicated whole, unless the plan has no room', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount({ plan: 'pro' });
  const big = await account.api('POST', '/projects', { name: 'Café plan' });
  const operations = Array.from({ length: 51 }, () => ({
    action: 'create',
    resource: 'strokes',
    id: crypto.randomUUID(),
    fields: { points: [[0, 0]] },
  }));
  await account.api('POST', `/projects/${big.id}/batch`, { operations });
  await account.setPlan('free');
  const board = await BoardPage.open(page, account, [['A', 'B'], [], ['C']]);

  await button(page, 'Projects').click();
  await button(page, 'Search projects').click();
  await page.getByRole('searchbox', { name: 'Search projects' }).fill('CAFE');
  await expect(page.getByRole('main').getByRole('listitem')).toHaveText([/Café plan/]);
  await board.choose('Actions for Café plan', 'Duplicate project');
  await expect(page.getByText('A copy would need 51 elements')).toBeVisible();
  await button(page, 'Cancel').click();

  await button(page, 'Close search').click();
  await board.choose('Actions for Studio', 'Duplicate project');
  await expect(page.getByRole('heading', { name: 'Studio (copy)' })).toBeVisible();
  await expect.poll(() => account.api('GET', '/projects')).toHaveLength(3);
  const copy = new BoardPage(page, account, page.url().split('/').at(-1));
  await copy.expectSaved([['A', 'B'], [], ['C']]);
  await copy.choose('Board menu', 'Duplicate project');
  await expect(page).toHaveURL(/\/upgrade/);
});

test('a tablet’s keyboard leaves the layout, and the field that called it up', async ({
  newDevice,
  newAccount,
}) => {
  const page = await newDevice({ ...PHONE, viewport: { width: 1180, height: 746 } });
  await signIn(page, await newAccount(), '/today');
  await button(page, 'New project').tap();
  await page.getByLabel('Name').fill('Roof');
  await page.setViewportSize({ width: 1180, height: 346 });
  await page.waitForFunction(() => window.visualViewport.height < 400);
  await page.keyboard.type(' garden');
  await button(page, 'Create').tap();
  await expect(page.getByRole('heading', { name: 'Roof garden' })).toBeVisible();
});
