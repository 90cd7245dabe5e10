import { lastCodeFor, PASSWORD } from '../support/accounts';
import { CanvasPage, note } from './CanvasPage';
import { button, expect, PHONE, reload, signIn, test } from './fixtures';

async function proveAddress(page, server, email) {
  await page.getByLabel('Email').fill(email);
  await button(page, 'Send code').click();
  await expect(page.getByLabel('Code')).toBeFocused();
  await page.getByLabel('Code').fill(lastCodeFor(server, email.trim().toLowerCase()));
}

test('a new person signs up with a mailed code, and stays signed in', async ({ page, server }) => {
  await page.goto('/');
  await button(page, 'Create an account').click();
  await proveAddress(page, server, 'New.Person@Example.test');
  await page.getByLabel('Your name').fill('Noor');
  await page.getByLabel('Password').fill('short');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText('Use at least 8 characters.');
  await page.getByLabel('Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await expect(page.getByText('Create your first project')).toBeVisible();
  await reload(page);
  await expect(page.getByText('Create your first project')).toBeVisible();
});

test('a failed sign-in says why and can be retried, and a password can be reset', async ({
  page,
  context,
  server,
  newAccount,
}) => {
  const { email } = await newAccount();
  await page.goto('/');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill('not the password');
  await context.setOffline(true);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('cannot reach the server');
  await context.setOffline(false);
  await button(page, 'Retry').click();
  await expect(page.getByRole('alert')).toContainText('The email or password is wrong.');

  await button(page, 'Forgot password?').click();
  await proveAddress(page, server, email);
  await page.getByLabel('Password').fill('another long password');
  await button(page, 'Save and sign in').click();
  await expect(page.getByRole('heading', { name: 'Projects' })).toBeVisible();
});

test('signing out warns of changes that were never sent', async ({ page, context, newAccount }) => {
  const card = note('Draft', 0, 0);
  const canvas = await CanvasPage.open(page, await newAccount(), [card]);
  await context.setOffline(true);
  await canvas.drag(await canvas.at(card), { x: 600, y: 300 });
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 change has not reached the server');
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('acceptance 11 and 12: Arabic and dark apply offline, and follow to another device', async ({
  page,
  context,
  newAccount,
  newDevice,
}) => {
  const account = await newAccount();
  await signIn(page, account, '/settings');
  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'داكن' }).click();
  const title = shown => shown.getByRole('heading', { name: 'الإعدادات' });
  await expect(title(page)).toHaveCSS('color', 'rgb(243, 244, 246)');
  await context.setOffline(false);
  await expect.poll(() => account.api('GET', '/me')).toMatchObject({ theme: 'dark', locale: 'ar' });

  const phone = await newDevice(PHONE);
  await signIn(phone, account, '/settings');
  await expect(title(phone)).toHaveCSS('color', 'rgb(243, 244, 246)');
  await button(phone, /^اللغة/).tap();
  await phone.getByRole('radio', { name: 'حسب لغة الجهاز' }).tap();
  await expect.poll(() => account.api('GET', '/me')).toMatchObject({ localeChosen: false });
  await reload(page);
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a name and a password are changed, and then the account is deleted', async ({
  page,
  newAccount,
  newDevice,
}) => {
  const [account, phone] = [await newAccount(), await newDevice(PHONE)];
  await account.api('POST', '/projects', { name: 'Private plan' });
  await signIn(page, account);
  await signIn(phone, account, '/settings');
  await button(phone, 'Change name').tap();
  await phone.getByLabel('Your name').fill(' Robin Hale ');
  await button(phone, 'Save').tap();
  await expect(phone.getByRole('main').getByText('Robin Hale')).toBeVisible();

  await button(phone, 'Change password').tap();
  await phone.getByLabel('Current password').fill('a guess');
  await phone.getByLabel('New password').fill('another long password');
  await button(phone, 'Save').tap();
  await expect(phone.getByRole('alert')).toContainText('That is not your password.');
  await phone.getByLabel('Current password').fill(PASSWORD);
  await button(phone, 'Save').tap();
  await expect(page.getByText('Your session has ended.')).toBeVisible();

  const stored = async () =>
    JSON.stringify(await phone.context().storageState({ indexedDB: true }));
  expect(await stored()).toContain('Private plan');
  await button(phone, 'Delete account').tap();
  await phone.getByLabel('Current password').fill('another long password');
  await button(phone, 'Delete everything').tap();
  await expect(phone.getByText('Your account has been deleted')).toBeVisible();
  await expect(phone.getByLabel('Email')).toBeEmpty();
  await expect
    .poll(stored)
    .not.toMatch(new RegExp(`Private plan|Robin|refreshToken|${account.email}|${account.user.id}`));
});
