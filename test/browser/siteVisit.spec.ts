import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { Fingers } from './Fingers';
import { button, expect, PHONE, signIn, test } from './fixtures';
import {
  addClient,
  allowNotifications,
  choosePhoto,
  openTab,
  padOf,
  signByFinger,
} from './sitePage';

const followUps = page => page.getByRole('group', { name: 'Due follow-ups' });

async function logVisit(page, summary) {
  await button(page, 'Log a visit').click();
  await page.getByLabel('Summary').fill(summary);
  await button(page, 'Tomorrow').click();
  await button(page, 'Save').click();
}

test.use({ timezoneId: 'Asia/Dubai' });

test('a follow-up rings at its time, and the notification opens the client', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  const client = await addClient(account);
  const tray = await allowNotifications(page);
  await page.clock.install({ time: '2040-03-01T10:00:00+04:00' });
  await signIn(page, account, `${client.address}?tab=visits`);

  await button(page, 'Log a visit').click();
  await expect(page.getByText(/only while Corkloom is open/)).toBeVisible();
  await page.getByLabel('Summary').fill('Confirm sign colours');
  const time = page.getByLabel('Follow-up time', { exact: true });
  await time.fill('09:59');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/in the past/);
  await page.clock.setSystemTime('2040-03-01T11:00:00+04:00');
  await time.fill('11:02');
  await button(page, 'Save').click();
  await expect(followUps(page)).toContainText('Today 11:02');
  await expect
    .poll(() => client.list('visits'))
    .toMatchObject([{ followUpAt: '2040-03-01T07:02:00.000Z' }]);

  await button(page, 'Back').click();
  expect(await tray()).toEqual([]);
  await page.clock.fastForward('02:00');
  await expect.poll(tray).toEqual([expect.stringMatching(/Harbour Café.*Confirm sign colours/)]);
  await page.evaluate(() => window.tray.forEach(shown => shown.dispatchEvent(new Event('click'))));
  await expect(page).toHaveURL(new RegExp(client.address));

  await expect(followUps(page)).toContainText('Overdue');
  await button(page, 'Postpone by a day').click();
  await expect(followUps(page)).toContainText('Tomorrow 11:02');
  await page.getByRole('checkbox', { name: 'Mark as followed up' }).click();
  await expect(followUps(page)).toBeHidden();
  await expect.poll(() => client.list('visits')).toMatchObject([{ followedUp: true }]);
});

test('with notifications denied, a banner says so and the follow-up is listed', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  const client = await addClient(account);
  await page.context().grantPermissions([]);
  await signIn(page, account, `${client.address}?tab=visits`);
  expect(await page.evaluate(() => Notification.permission)).toBe('denied');
  await logVisit(page, 'Confirm sign colours');
  await expect(page.getByText(/Reminders are off/)).toBeVisible();
  await expect(followUps(page)).toContainText('Confirm sign colours');
});

test('a signature binds the words on screen, and the copy keeps them as text', async ({
  page,
  newAccount,
  newDevice,
}) => {
  const words = { title: 'Sign </title><b>& menu', terms: 'Pay half.\n<img src=x> "on signing"' };
  const account = await newAccount();
  const client = await addClient(account);
  const { id } = await client.add('agreements', words);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.addInitScript(
    () => (window.print = () => (window.top.printed = document.body.textContent)),
  );
  await signIn(page, account, `${client.address}?tab=agreements`);
  await page.getByText(words.title).click();

  const at = await padOf(page);
  await button(page, 'Sign and save').click();
  await expect(page.getByRole('alert')).toHaveText(/Sign on the pad first/);
  await page.mouse.click(at(0.1, 0.2).x, at(0.1, 0.2).y);
  await button(page, 'Sign and save').click();
  await expect(page.getByRole('alert')).toHaveText(/Sign on the pad first/);

  await account.api('PATCH', `/agreements/${id}`, {
    title: 'Changed',
    terms: `${words.terms}\nNo refunds.`,
  });
  await expect(page.getByText('Changed', { exact: true })).toBeAttached();
  await page.mouse.move(at(0.2, 0.5).x, at(0.2, 0.5).y);
  await page.mouse.down();
  await page.mouse.move(at(0.8, 0.5).x, at(0.8, 0.5).y, { steps: 8 });
  await page.mouse.up();
  await button(page, 'Sign and save').click();
  await expect(page.getByLabel('Title')).toBeDisabled();
  await expect(page.getByLabel('Terms')).toBeDisabled();
  await expect(button(page, 'Edit draft')).toBeHidden();
  await expect.poll(() => client.list('agreements')).toMatchObject([{ ...words, state: 'signed' }]);
  await expect(account.api('PATCH', `/agreements/${id}`, { terms: 'Other' })).rejects.toThrow(
    /sealed/,
  );

  await button(page, 'Share or print').click();
  await expect.poll(() => page.evaluate(() => window.printed ?? '')).toContain(words.terms);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Save a copy').click(),
  ]);
  const copy = await newDevice();
  await copy.setContent(await readFile(await download.path(), 'utf8'));
  await expect(copy).toHaveTitle(words.title);
  await expect(copy.getByRole('main')).toHaveText(words.terms);
  const picture = sharp(
    Buffer.from((await copy.locator('img').getAttribute('src')).split(',')[1], 'base64'),
  );
  const { format, width, height } = await picture.metadata();
  const grey = await picture.greyscale().raw().toBuffer();
  expect(format).toBe('jpeg');
  expect(grey[0]).toBeGreaterThan(250);
  expect(grey[(height / 2) * width + width / 2]).toBeLessThan(60);
});

test('a photo that was chosen but never saved waits in Not saved, unless it was discarded', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  const { address } = await addClient(account);
  const choose = async () => {
    await button(page, 'Add photos').click();
    await choosePhoto(page, 'Add the before photo', 'sienna');
    await expect(button(page, 'Replace the before photo')).toBeVisible();
  };
  await signIn(page, account, `${address}?tab=photos`);
  await choose();
  await page.keyboard.press('Escape');
  await button(page, 'Discard').click();
  await choose();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await choose();

  await account.api('DELETE', address);
  await button(page, /not saved/i).click();
  const entry = page.getByRole('group', { name: 'Harbour Café · Before' });
  await expect(entry).toContainText('You added this photo');
  await expect(entry.locator('img')).toHaveJSProperty('naturalWidth', 2000);
});

test('an after photo whose pair is deleted meanwhile waits in Not saved', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  const client = await addClient(account);
  await signIn(page, account, `${client.address}?tab=photos`);
  await button(page, 'Add photos').click();
  await choosePhoto(page, 'Add the before photo', 'sienna');
  await expect(button(page, 'Replace the before photo')).toBeVisible();
  await button(page, 'Save').click();
  await expect.poll(() => client.list('photo-pairs')).toHaveLength(1);

  await choosePhoto(page, 'Add the after photo', 'teal', async () => {
    const [{ id }] = await client.list('photo-pairs');
    await account.api('DELETE', `/photo-pairs/${id}`);
    await expect(page.getByText('No photos yet')).toBeVisible();
  });
  await button(page, /not saved/i).click();
  await expect(page.getByRole('group', { name: 'Harbour Café · After' })).toBeVisible();
});

test.describe('on a phone', () => {
  test.use(PHONE);

  test('a site visit with no signal, for a new client, is all on the web that evening', async ({
    page,
    context,
    newAccount,
    newDevice,
  }) => {
    test.slow();
    const account = await newAccount();
    const earlier = await addClient(account);
    await earlier.add('agreements', { title: 'Standard terms', terms: 'Half on signing.' });
    const [firm] = await account.api('GET', '/firms');
    await signIn(page, account, `/firms/${firm.id}`);
    await expect(page.getByText('Harbour Café')).toBeVisible();
    await context.setOffline(true);

    await button(page, 'New client').click();
    await page.getByLabel('Name', { exact: true }).fill('Mill House');
    await button(page, 'Save').click();

    await openTab(page, 'Photos');
    await button(page, 'Add photos').click();
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('Add the before photo first.');
    await choosePhoto(page, 'Add the before photo', 'sienna');
    await expect(button(page, 'Replace the before photo')).toBeVisible();
    await page.getByLabel('Caption').fill('Front door');
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await choosePhoto(page, 'Add the after photo', 'teal');

    await button(page, 'Compare').click();
    const slider = page.getByRole('slider');
    await slider.hover();
    const { x, y, width } = await slider.boundingBox();
    await (
      await Fingers.on(page)
    ).drag({ x: x + width / 2, y: y + 60 }, { x: x + width / 4, y: y + 70 });
    await expect(slider).toHaveAttribute('aria-valuenow', '25');
    await slider.press('ArrowRight');
    await expect(slider).toHaveAttribute('aria-valuenow', '30');
    await button(page.getByRole('dialog'), 'Close').click();

    await openTab(page, 'Agreements');
    await button(page, 'New agreement').click();
    await button(page, 'Start from an earlier one').click();
    await page.getByText('Standard terms').click();
    await button(page, 'Save').click();
    await signByFinger(page);
    await expect(page.getByRole('dialog').locator(':focus')).toBeVisible();
    await button(page.getByRole('dialog'), 'Close').click();

    await openTab(page, 'Visits');
    await logVisit(page, 'Wants the door green');
    await expect(page.getByRole('tabpanel')).toContainText('Pending');
    expect(await account.api('GET', `/clients?firmId=${firm.id}`)).toHaveLength(2);

    await context.setOffline(false);
    await expect(page.getByText('Pending', { exact: true })).toHaveCount(0);
    const desk = await newDevice();
    await signIn(desk, account, page.url());
    await expect(followUps(desk)).toContainText('Wants the door green');
    await openTab(desk, 'Photos');
    await expect(desk.getByText('Front door')).toBeVisible();
    await button(desk, 'Compare').click();
    await openTab(desk, 'Side by side');
    for (const name of ['Before', 'After'])
      await expect(desk.getByRole('dialog').getByAltText(name)).toHaveJSProperty(
        'naturalWidth',
        2000,
      );
    await desk.keyboard.press('Escape');
    await openTab(desk, 'Agreements');
    await desk.getByRole('button', { name: /Standard terms.*Signed/ }).click();
    await expect(desk.getByLabel('Terms', { exact: true })).toHaveText('Half on signing.');
    await expect(desk.getByAltText('Signature')).toHaveJSProperty('naturalWidth', 1200);
  });
});
