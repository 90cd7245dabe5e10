import { lastCodeFor } from '../support/accounts';
import { button, expect, PHONE, test } from './fixtures';

test.use({ serverEnv: { WITH_PROVIDER: '1' } });

async function visitProvider(page, login, answer = 'Allow') {
  await button(page, 'Continue with Studio').click();
  await page.locator('[name=login]').fill(login);
  await button(page, answer).click();
}

test('a provider signs someone in, on the page that they asked for', async ({ page }) => {
  await page.goto('/signin/studio?code=stray&state=stray');
  await expect(page.getByRole('alert')).toContainText('That sign-in was not confirmed.');
  await page.goto('/settings');
  await visitProvider(page, '', 'Decline');
  await expect(button(page, 'Continue with Studio')).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();

  await visitProvider(page, 'noor@studio.test');
  await expect(button(page, 'Set a password')).toBeVisible();
  await expect(page.getByRole('main').getByText('Noor Haddad')).toBeVisible();
  await expect(page).toHaveURL(/\/settings$/);
});

test('an address that the provider does not run joins its account by a mailed code', async ({
  server,
  newAccount,
  newDevice,
}) => {
  const [{ email, api }, page] = [await newAccount(), await newDevice(PHONE)];
  await api('POST', '/projects', { name: 'Already mine' });
  await page.goto('/');
  await visitProvider(page, email);
  await expect.poll(() => server.mails.filter(({ to }) => to === email)).toHaveLength(2);
  await page.getByLabel('Code').fill(lastCodeFor(server, email));
  await button(page, 'Sign in').tap();
  await expect(page.getByRole('main').getByText('Already mine')).toBeVisible();
});
