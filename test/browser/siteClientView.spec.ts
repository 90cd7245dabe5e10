import { runSql } from '../../dev/server/databases';
import { PASSWORD } from '../support/accounts';
import { Fingers } from './Fingers';
import { button, expect, PHONE, reload, signIn, test } from './fixtures';
import {
  addAuthenticator,
  addClient,
  allowNotifications,
  holdToLeave,
  PRIVATE_WORDS,
  signByFinger,
} from './sitePage';

async function expectLocked(page) {
  await expect(button(page, 'Hold to leave')).toBeAttached();
  await expect(page.getByText('Send the proof')).toBeVisible();
  // Hidden text and labels count too.
  const words = await page.evaluate(() => [
    document.title,
    document.body.textContent,
    ...[...document.querySelectorAll('[aria-label]')].map(element => element.ariaLabel),
  ]);
  expect(words.join()).not.toMatch(PRIVATE_WORDS);
}

test('Client view hides what is private, and holds until the device knows its owner', async ({
  page,
  context,
  newAccount,
}) => {
  const account = await newAccount();
  const client = await addClient(account);
  const followUp = minutes =>
    client.add('visits', {
      clientId: client.otherId,
      summary: 'Haggled',
      followUpAt: Date.now() + minutes * 60_000,
    });
  await followUp(-5);
  await followUp(5);
  const tray = await allowNotifications(page);
  const setVerified = await addAuthenticator(page);
  await page.clock.install();
  await signIn(page, account, '/firms');
  await page.getByRole('main').getByText('Northlight Studio').click();
  await page.getByText('Harbour Café').click();
  await expect.poll(tray).toEqual([expect.stringMatching(/Haggled/)]);
  const otherTab = await context.newPage();
  await otherTab.goto(`/clients/${client.otherId}`);
  await expect(otherTab).toHaveTitle(/Rival Bakery/);

  await page.bringToFront();
  await button(page, 'Client view').click();
  await expectLocked(page);
  await expect(page.getByText('+44 1632 960123')).toBeVisible();
  await expectLocked(otherTab);
  await expect.poll(tray).toEqual([]);

  await page.clock.fastForward('05:00');
  await expect
    .poll(async () => [...(await tray()), ...(await tray(otherTab))])
    .toEqual(['A follow-up is due: ']);
  for (const tab of [page, otherTab]) {
    await tab.evaluate(() => window.tray.forEach(shown => shown.dispatchEvent(new Event('click'))));
    await expectLocked(tab);
  }
  for (const escape of [() => page.goBack(), () => page.reload(), () => page.goto('/today')]) {
    await escape();
    await expectLocked(page);
  }

  await page.bringToFront();
  await button(page, 'Hold to leave').click();
  await expect(page.getByText('Press and hold to leave Client view.')).toBeVisible();
  await setVerified(false);
  await holdToLeave(page);
  await expect(page.getByText(/has not confirmed/)).toBeVisible();
  await expectLocked(page);

  await page.keyboard.press('Escape');
  await setVerified(true);
  await button(page, 'Hold to leave').press('Enter');
  await expect(page.getByRole('group', { name: 'Total owed' })).toContainText('£650.00');
  await expect(page).toHaveURL(new RegExp(client.address));
  await expect(otherTab).toHaveTitle(/Rival Bakery/);
});

test.describe('on a phone with no check of its own', () => {
  test.use(PHONE);

  async function enter(page) {
    await button(page, 'Client view').click();
    await page.getByLabel('Exit PIN', { exact: true }).fill('2468');
    await page.getByLabel('Repeat the PIN').fill('٢٤٦٨');
    await button(page, 'Open Client view').click();
    await expectLocked(page);
  }

  async function tryPin(page, pin) {
    await page.getByLabel('Exit PIN').fill(pin);
    await button(page, 'Unlock').click();
  }

  test('the client signs, and only the PIN or the password lets the owner out', async ({
    page,
    server,
    newAccount,
  }) => {
    const account = await newAccount();
    const client = await addClient(account);
    await client.add('agreements', { title: 'Shop sign', terms: 'Two proofs.' });
    await signIn(page, account, client.address);
    await enter(page);
    await page.getByText('Shop sign').click();
    await expect(page.getByRole('dialog').getByRole('button')).toHaveText([
      /./,
      'Clear',
      'Sign and save',
    ]);
    await signByFinger(page);
    await button(page, 'Close').click();
    await expect.poll(() => client.list('agreements')).toMatchObject([{ state: 'signed' }]);
    const { x, y } = await button(page, 'Hold to leave').boundingBox();
    await (await Fingers.on(page)).hold({ x: x + 40, y: y + 20 }, 1_500);
    await tryPin(page, '2468');

    await enter(page);
    await holdToLeave(page);
    for (const left of ['4 tries', '3 tries', '2 tries', 'One try', 'in 5 minutes']) {
      await tryPin(page, '1111');
      await expect(page.getByRole('alert')).toContainText(left);
    }
    await runSql(server.databaseUrl, 'delete from sessions where user_id = $1', [account.user.id]);
    await reload(page);
    await expect(page.getByText(/until the owner signs in again/)).toBeVisible();
    await holdToLeave(page);
    await tryPin(page, '2468');
    await expect(page.getByRole('alert')).toContainText('Too many attempts');

    await button(page, 'Sign in with your password instead').click();
    await expect(page.getByText(/forgot|code/i)).toHaveCount(0);
    await page.getByLabel('Password').fill('a guess');
    await button(page, 'Sign in').click();
    await expect(page.getByRole('alert')).toContainText('password is wrong');
    await expectLocked(page);
    await page.getByLabel('Password').fill(PASSWORD);
    await button(page, 'Sign in').click();
    await expect(page.getByRole('group', { name: 'Total owed' })).toContainText('£650.00');
  });
});
