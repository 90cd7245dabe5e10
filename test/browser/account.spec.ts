import { lastCodeFor, PASSWORD } from '../support/accounts';
import { CanvasPage, note } from './CanvasPage';
import { button, expect, test } from './fixtures';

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
  await page.reload();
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
