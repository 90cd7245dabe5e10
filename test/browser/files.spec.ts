import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { runSql } from '../../dev/server/databases';
import { CanvasPage, card, moved } from './CanvasPage';
import { Fingers } from './Fingers';
import { button, expect, PHONE, reload, test, untilCached } from './fixtures';

const MEGABYTE = 1024 * 1024;
const PLAN = { name: 'Table plan.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1') };

/** As a phone held upright takes it: lying on its side, with a tag that says so, and a location. */
async function photo() {
  const buffer = await sharp({
    create: { width: 4000, height: 3000, channels: 3, background: 'teal' },
  })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 10/1 44/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  return { name: 'Lawn.jpeg', mimeType: 'image/jpeg', buffer };
}

async function pick(page, press, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press()]);
  await chooser.setFiles(file);
}

/** A file with `size` in place of `buffer` is that many zeros. */
function deliver(page, type, files) {
  const sent = files.map(({ buffer, ...file }) => ({ ...file, data: buffer && [...buffer] }));
  return page.getByTestId('canvas').evaluate(
    (surface, [eventType, given]) => {
      const data = new DataTransfer();
      for (const { name, mimeType, size, data: bytes } of given)
        data.items.add(new File([new Uint8Array(bytes ?? size)], name, { type: mimeType }));
      const init = { bubbles: true, clientX: 800, clientY: 400 };
      surface.dispatchEvent(
        eventType === 'drop'
          ? new DragEvent('drop', { ...init, dataTransfer: data })
          : new ClipboardEvent('paste', { ...init, clipboardData: data }),
      );
    },
    [type, sent],
  );
}

async function downloadFrom(scope, page = scope) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(scope, 'Download').click(),
  ]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

const picture = (scope, name = 'Lawn.jpg') => scope.getByRole('img', { name });
const expectDrawn = (image, height) => expect(image).toHaveJSProperty('naturalHeight', height);
/** The page itself still loads, as it does from a browser's cache. */
const cutOff = page => page.route('**/api/**', route => route.abort());

test('a chosen photo is shrunk, captioned, and seen in another browser, offline too', async ({
  page,
  newAccount,
  newDevice,
}) => {
  const empty = card('image', {}, 0, 0);
  const canvas = await CanvasPage.open(page, await newAccount(), [empty]);
  await pick(page, () => button(page, 'Choose a picture').click(), await photo());
  await expectDrawn(picture(page), 2000);
  expect(await canvas.savedAs(empty)).toMatchObject({ w: 240, h: 319 });

  await canvas.click(await canvas.at(empty), { clickCount: 2 });
  await page.getByLabel('Caption').fill('South lawn');
  await expect.poll(async () => (await canvas.savedAs(empty)).h).toBe(355);
  await page.getByLabel('Caption').fill('');
  await expect.poll(async () => (await canvas.savedAs(empty)).h).toBe(319);
  await page.keyboard.press('Enter');

  await button(page, 'View full screen').click();
  const kept = await sharp((await downloadFrom(page)).buffer).metadata();
  expect(kept).toMatchObject({ format: 'jpeg', width: 1500, height: 2000 });
  expect(kept.exif).toBeUndefined();

  const other = (await canvas.openOn(await newDevice())).page;
  await expectDrawn(picture(other), 640);
  await untilCached(other);
  await cutOff(other);
  await reload(other);
  await expectDrawn(picture(other), 640);
});

test('dropped files wait offline, survive a reload, and count once', async ({
  page,
  newAccount,
  newDevice,
}) => {
  const canvas = await CanvasPage.open(page, await newAccount());
  await canvas.saved('cards');
  await cutOff(page);
  const drawing = { name: 'Logo.svg', mimeType: 'image/svg+xml', buffer: Buffer.from('<svg/>') };
  await deliver(page, 'drop', [await photo(), PLAN, drawing]);
  await expect(page.getByTestId('canvas').getByText('Pending')).toHaveCount(3);
  await reload(page);
  await expectDrawn(picture(page), 2000);

  await page.unroute('**/api/**');
  await reload(page);
  const cards = await canvas.saved('cards');
  expect(cards.map(({ kind }) => kind).sort()).toEqual(['file', 'file', 'image']);
  const other = await canvas.openOn(await newDevice());
  expect(PLAN).toMatchObject(await downloadFrom(other.cardWith(PLAN.name), other.page));

  await other.click(await other.at(picture(other.page)));
  await button(other.page, 'View full screen').click();
  const { buffer } = await downloadFrom(other.page.getByRole('dialog'), other.page);
  const { usage } = await canvas.account.api('GET', '/me');
  expect(usage.storage).toBe(buffer.length + PLAN.buffer.length + drawing.buffer.length);
});

test('a pasted picture is drawn in every frame of a drag', async ({ page, newAccount }) => {
  const canvas = await CanvasPage.open(page, await newAccount());
  await deliver(page, 'paste', [await photo()]);
  await expectDrawn(picture(page), 2000);
  const frames = await page.evaluateHandle(() => {
    const drawn = [];
    const look = () => {
      drawn.push(document.querySelector('[data-testid="canvas"] img')?.naturalHeight > 0);
      requestAnimationFrame(look);
    };
    look();
    return drawn;
  });
  const from = await canvas.at(picture(page));
  await canvas.drag(from, moved(from, 200, 0));
  expect((await canvas.at(picture(page))).x).toBeGreaterThan(from.x + 150);
  expect(new Set(await frames.jsonValue())).toEqual(new Set([true]));
});

test('the viewer zooms by wheel and by button, and a click in it edits nothing', async ({
  page,
  newAccount,
}) => {
  const canvas = await CanvasPage.open(page, await newAccount());
  await deliver(page, 'drop', [await photo()]);
  await expect(picture(page)).toBeVisible();
  await button(page, 'Outline').click();
  await button(page.getByTestId(/^outline-/), 'View full screen').click();
  const viewer = page.getByRole('dialog');
  const width = async () => (await canvas.box(picture(viewer))).width;
  await button(viewer, 'Zoom in').click();
  await expect.poll(width).toBeCloseTo(1440 * 1.6);
  await canvas.click({ x: 720, y: 450 });
  await page.mouse.wheel(0, 400);
  await expect.poll(width).toBe(1440);
  await expect(page.getByLabel('Caption')).toHaveCount(0);
  await page.keyboard.press('Escape');
  await expect(viewer).toBeHidden();
});

test('a missing file can be attached, and a bad one is refused by name', async ({
  page,
  newAccount,
}) => {
  const missing = card('file', { name: 'Vault/Plans/Seating.pdf' }, 0, 0, { w: 400, h: 550 });
  const canvas = await CanvasPage.open(page, await newAccount(), [
    missing,
    card('image', {}, 450, 0),
  ]);
  const dismiss = async message => {
    await expect(page.getByRole('dialog')).toContainText(message);
    await button(page, 'OK').click();
  };
  const attach = file => pick(page, () => button(page, 'Attach missing file').click(), file);

  await attach({ ...PLAN, buffer: Buffer.alloc(0) });
  await dismiss(/Table plan\.pdf. is empty/);
  await deliver(page, 'drop', [{ name: 'Film.mov', size: 50 * MEGABYTE + 1 }]);
  await dismiss('A file can be up to 50 MB');
  await pick(page, () => button(page, 'Choose a picture').click(), PLAN);
  await dismiss('as a picture');

  await attach(PLAN);
  await expect(canvas.view(missing)).toContainText('6 B');
  expect((await canvas.savedAs(missing)).content).toMatchObject({ name: PLAN.name, bytes: 6 });
});

test('a file that no longer fits waits in Not saved until there is room', async ({
  page,
  newAccount,
  newDevice,
  server,
}) => {
  const film = name => ({ name, mimeType: 'video/mp4', size: 450_000 });
  const account = await newAccount();
  await runSql(server.databaseUrl, 'update users set storage_bytes = $1 where id = $2', [
    99 * MEGABYTE,
    account.user.id,
  ]);
  const canvas = await CanvasPage.open(page, account);
  await canvas.saved('cards');
  await page.context().setOffline(true);
  await deliver(page, 'drop', [film('Late.mp4')]);
  await expect(canvas.cardWith('Late.mp4')).toBeVisible();

  const other = await canvas.openOn(await newDevice());
  await deliver(other.page, 'drop', [film('First.mp4'), film('Second.mp4')]);
  await expect(other.cardWith('Second.mp4')).toBeVisible();
  const [first] = await other.saved('cards');
  await deliver(other.page, 'drop', [film('Third.mp4')]);
  await expect(other.page).toHaveURL(/upgrade/);

  await page.context().setOffline(false);
  await expect(page).toHaveURL(/upgrade/);
  await page.goBack();
  await button(page, '1 change not saved').click();
  await expect(page.getByRole('group', { name: 'Plan' })).toContainText('Late.mp4');
  await canvas.account.api('DELETE', `/cards/${first.id}`);
  await button(page, 'Retry').click();
  await page.goBack();
  expect((await canvas.saved('cards')).map(({ content }) => content.name)).toContain('Late.mp4');
});

test.describe('on a phone', () => {
  test.use(PHONE);

  test('the viewer zooms by pinch and double tap', async ({ page, newAccount }) => {
    const empty = card('image', {}, 0, 0);
    const canvas = await CanvasPage.open(page, await newAccount(), [empty]);
    const fingers = await Fingers.on(page);
    await pick(page, () => button(page, 'Choose a picture').tap(), await photo());
    await fingers.tap(await canvas.at(picture(page)));
    await button(page, 'View full screen').tap();
    const width = async () => (await canvas.box(picture(page.getByRole('dialog')))).width;
    expect(await width()).toBe(390);

    const middle = { x: 195, y: 420 };
    await fingers.pinch(
      [moved(middle, -30, 0), moved(middle, -150, 0)],
      [moved(middle, 30, 0), moved(middle, 150, 0)],
    );
    await expect.poll(width).toBeGreaterThan(500);
    await fingers.doubleTap(middle);
    await expect.poll(width).toBe(390);
    await button(page, 'Close').tap();
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});

test('a shared picture waits for its photos, and a file that is gone can be attached', async ({
  page,
  newAccount,
  newDevice,
}) => {
  const lost = card('file', { name: PLAN.name, path: randomUUID(), bytes: 6 }, 0, 0);
  const canvas = await CanvasPage.open(page, await newAccount(), [lost]);
  await canvas.click(await canvas.at(lost, 0.9, 0.5));
  await button(canvas.view(lost), 'Download').click();
  await pick(page, () => button(page, 'Attach missing file').click(), PLAN);
  await expect
    .poll(async () => (await canvas.savedAs(lost)).content.path)
    .not.toBe(lost.fields.content.path);
  await deliver(page, 'drop', [await photo()]);
  await expect.poll(() => canvas.saved('cards')).toHaveLength(2);
  await canvas.account.api('DELETE', `/cards/${lost.id}`);

  const slow = await newDevice();
  let letThrough;
  const held = new Promise(resolve => (letThrough = resolve));
  await slow.route('**/api/files/**', route => held.then(() => route.continue()));
  await (await canvas.openOn(slow)).choose('Canvas menu', 'Share as picture or text…');
  const download = slow.waitForEvent('download');
  await slow.getByText('Save as picture').click();
  setTimeout(letThrough, 2_000);
  const { dominant } = await sharp(await (await download).path()).stats();
  expect(dominant.r).toBeLessThan(dominant.g / 2);
});
