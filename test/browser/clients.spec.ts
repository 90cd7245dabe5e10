import { button, expect, PHONE, signIn, test } from './fixtures';
import { addClient } from './sitePage';

const RED = 'rgb(200, 30, 30)';
const inDays = days => new Date(Date.now() + days * 86_400_000).toISOString();
const day = days => inDays(days).slice(0, 10);
const row = (scope, words) => scope.getByRole('button').filter({ hasText: words });
const tab = (page, name) => page.getByRole('tab', { name }).click();
const total = page => page.getByRole('group', { name: 'Total owed' });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test.use({ timezoneId: 'UTC' });

async function submit(page, fields, action = 'Save') {
  for (const [name, text] of Object.entries(fields)) await field(page, name).fill(text);
  await button(page, action).last().click();
}

async function chooseFromMenu(page, name) {
  await button(page, 'More').click();
  await page.getByRole('menuitem', { name }).click();
}

async function addCafe({ api }) {
  const firm = await api('POST', '/firms', { name: 'Studio' });
  const { id: clientId } = await api('POST', '/clients', { firmId: firm.id, name: 'Harbour Café' });
  for (const payment of [
    { description: 'Font licence', amount: 30000, dueAt: day(28), currency: 'eur' },
    { description: 'Menu design', amount: 65000, dueAt: day(-7) },
    { description: 'Shop sign', amount: 150000, dueAt: day(21) },
    { description: 'Deposit', amount: 50000, dueAt: day(-30), paidAt: day(-30) },
  ])
    await api('POST', '/payments', { clientId, currency: 'GBP', ...payment });
  return clientId;
}

test.describe('on a phone', () => {
  test.use(PHONE);

  test('acceptance 4: a payment due last week is red and owed, until it is paid', async ({
    page,
    newAccount,
  }) => {
    const account = await newAccount();
    await addCafe(account);
    await signIn(page, account, '/firms');
    await row(page, 'Studio').tap();
    await expect(row(page, 'Harbour Café')).toContainText('£650.00 overdue');
    await row(page, 'Harbour Café').tap();
    await tab(page, 'Payments');
    await expect(page.getByText('Menu design')).toHaveCSS('color', RED);
    await expect(page.getByText('Overdue by 7 days')).toHaveCSS('color', RED);
    await expect(page.getByText('Shop sign')).not.toHaveCSS('color', RED);
    await expect(total(page)).toContainText('1 overdue£2,150.00€300.00');

    await page.getByRole('checkbox', { name: 'Paid: Menu design' }).tap();
    await expect(total(page)).toHaveText(/^Total owed.*£1,500\.00/);
    await button(page, 'Undo').tap();
    await expect(total(page)).toContainText('£2,150.00');

    await row(page, 'Menu design').tap();
    await button(page, 'Part paid').tap();
    await submit(page, { 'Amount paid': '700' });
    await expect(page.getByText('That is more than the £650.00 owed.')).toBeVisible();
    await submit(page, { 'Amount paid': '٢٠٠٫٥' });
    await expect(row(page, 'Menu design')).toHaveText([/Overdue.*£449\.50/, /Paid today£200\.50/]);
    await expect(total(page)).toContainText('£1,949.50');
  });
});

test('a record made, edited and trimmed offline reaches another browser', async ({
  page,
  context,
  newDevice,
  newAccount,
}) => {
  const account = await newAccount();
  const elsewhere = await newDevice();
  await signIn(elsewhere, account, '/firms');
  await signIn(page, account, '/firms');
  await expect(page.getByText('Add your first firm')).toBeVisible();
  await context.setOffline(true);

  await button(page, 'Add a firm').click();
  await submit(page, { Name: 'Studio' }, 'Create');
  await button(page, 'Add a client').click();
  await submit(page, { Name: 'Mill Hall', Phone: '020 7946 0018' });
  await button(page, 'Add a contact').click();
  await submit(page, { Name: 'Priya', Phone: '001 202 555 0147', Email: ' Priya@Mill.example ' });

  await tab(page, 'Promises');
  for (const text of ['Send the proof', 'Entered by mistake']) {
    await button(page, 'Add a promise').click();
    await submit(page, { 'What you promised': text });
    await expect(row(page, text)).toContainText('Pending');
  }
  await row(page, 'Entered by mistake').click();
  await button(page, 'Delete').click();
  await page.getByText('Delete', { exact: true }).last().click();

  await tab(page, 'Payments');
  await button(page, 'Add a payment').click();
  await button(page, 'Other').click();
  await page.getByRole('searchbox').fill('kuwait');
  await page.keyboard.press('Enter');
  await submit(page, { Description: 'Survey', Amount: '1,250' });
  await expect(button(page, 'KWD 1.250')).toBeVisible();
  await button(page, 'KWD 1,250.000').click();
  await button(page, 'Save').click();
  await row(page, 'Survey').click();
  await submit(page, { Description: 'Site survey' });
  await tab(page, 'Notes');
  await field(page, 'Private notes').pressSequentially('Ring twice');

  await context.setOffline(false);
  await row(elsewhere, 'Studio').click();
  await row(elsewhere, 'Mill Hall').click();
  await expect(elsewhere.getByText('+44 20 7946 0018')).toBeVisible();
  await expect(row(elsewhere, 'Priya')).toContainText('+1 202 555 0147 priya@mill.example');
  await tab(elsewhere, 'Notes');
  await expect(field(elsewhere, 'Private notes')).toHaveValue('Ring twice');
  await field(page, 'Private notes').fill('Knock');
  await expect(field(elsewhere, 'Private notes')).toHaveValue('Knock');
  await tab(elsewhere, 'Payments');
  await expect(row(elsewhere, 'Site survey')).toContainText('KWD 1,250.000');
  await tab(elsewhere, 'Promises');
  await expect(elsewhere.getByRole('checkbox')).toHaveAccessibleName('Kept: Send the proof');
});

test('firms are searched together, limited, renamed, and deleted with a warning', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  const clientId = await addCafe(account);
  for (const name of ['Events', 'Print']) await account.api('POST', '/firms', { name });
  await signIn(page, account, '/firms');
  await expect(page.getByText('3/3 firms')).toBeVisible();
  await button(page, 'New firm').click();
  await expect(page).toHaveURL(/upgrade\?limit=firms/);
  await button(page, 'Back').click();

  await page.getByRole('searchbox').fill('cafe');
  await row(page, 'Harbour Café').click();
  await expect(page.getByRole('region', { name: 'Studio' })).toContainText('Harbour Café');
  await chooseFromMenu(page, 'Move to another firm');
  await button(page, 'Events').click();
  await expect(page.getByRole('region', { name: 'Events' })).toContainText('Harbour Café');
  await button(page, 'Back').click();

  await page.getByRole('searchbox').clear();
  await row(page, '1 client').click();
  await chooseFromMenu(page, 'Rename');
  await submit(page, { Name: 'Weddings' });
  await expect(page.getByRole('heading', { name: 'Weddings' })).toBeVisible();
  await chooseFromMenu(page, 'Delete firm');
  await expect(page.getByText(/It also deletes/)).toContainText('• 1 client • 4 payments');
  await button(page, 'Delete').click();
  await expect(page.getByText('2/3 firms')).toBeVisible();
  await expect.poll(() => account.api('GET', `/clients/${clientId}`).catch(() => null)).toBeNull();
  await page.goto(`/clients/${clientId}`);
  await expect(page.getByText('This client is not here')).toBeVisible();
});

test('Today gathers what is due from clients and boards, each one tap away', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  const post = (route, body) => account.api('POST', route, body);
  const clientId = await addCafe(account);
  await post('/promises', { clientId, text: 'Send the proof', dueAt: inDays(2) });
  await post('/visits', {
    clientId,
    summary: 'Confirm colours',
    at: inDays(-2),
    followUpAt: inDays(-1),
  });
  await post('/visits', { clientId, summary: 'Not due yet', followUpAt: inDays(2) });
  const { id: projectId } = await post('/projects', { name: 'Studio work', kind: 'board' });
  const { id: columnId } = await post('/columns', { projectId, title: 'Waiting', order: 0 });
  await post('/columns', { projectId, title: 'Finished', order: 99 });
  const card = await post('/work-cards', {
    projectId,
    columnId,
    title: 'Order paint',
    dueAt: inDays(-1),
  });

  await signIn(page, account);
  const link = row(page.getByRole('navigation'), 'Today');
  await expect(link).toContainText('3 late');
  await link.click();
  for (const [section, words, address] of [
    ['Due follow-ups', 'Confirm colours', `/clients/${clientId}?tab=visits`],
    ['Overdue payments', 'Menu design', `/clients/${clientId}?tab=payments`],
    ['Promises coming due', 'Send the proof', `/clients/${clientId}?tab=promises`],
    ['Late work', 'Order paint', `/projects/${projectId}/cards/${card.id}`],
  ]) {
    await row(page.getByRole('group', { name: section }), words).click();
    await expect(page).toHaveURL(address);
    await page.goBack();
  }
  await page.getByRole('checkbox', { name: 'Paid: Menu design' }).click();
  await expect(link).toContainText('2 late');
  await page.getByRole('checkbox', { name: 'Followed up: Confirm colours' }).click();
  await expect(page.getByText('Due follow-ups')).toBeHidden();
});

test('a part typed in pounds is not taken off a payment that has become yen', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  const client = await addClient(account);
  await signIn(page, account, `${client.address}?tab=payments`);
  await row(page, 'Menu design').click();
  await button(page, 'Part paid').click();
  const [{ id }] = await client.list('payments');
  await account.api('PATCH', `/payments/${id}`, { currency: 'JPY' });
  await expect(page.locator('main')).toContainText('¥65,000');
  await page.getByLabel('Amount paid').fill('30');
  await page.getByLabel('Amount paid').press('Enter');
  await expect(page.getByText(/^The payment had been changed/)).toBeVisible();
  expect(await client.list('payments')).toMatchObject([{ amount: 65_000, currency: 'JPY' }]);
});
