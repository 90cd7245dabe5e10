import sharp from 'sharp';
import { Fingers } from './Fingers';
import { button, expect } from './fixtures';

export const PRIVATE_WORDS = /650|Menu design|Slow to pay|Haggled|Rival Bakery|Total owed/;

export async function addClient({ api }) {
  const firm = await api('POST', '/firms', { name: 'Northlight Studio' });
  const other = await api('POST', '/clients', { firmId: firm.id, name: 'Rival Bakery' });
  const { id } = await api('POST', '/clients', {
    firmId: firm.id,
    name: 'Harbour Café',
    phone: '+441632960123',
    notes: 'Slow to pay',
  });
  const add = (resource, fields) => api('POST', `/${resource}`, { clientId: id, ...fields });
  await add('payments', {
    description: 'Menu design',
    amount: 65_000,
    currency: 'GBP',
    dueAt: '2020-01-01',
  });
  await add('promises', { text: 'Send the proof', dueAt: '2999-01-01T12:00:00Z' });
  const list = resource => api('GET', `/${resource}?clientId=${id}`);
  return { address: `/clients/${id}`, otherId: other.id, add, list };
}

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export async function choosePhoto(page, name, background, meanwhile = undefined) {
  const buffer = await sharp({ create: { width: 3000, height: 2250, channels: 3, background } })
    .jpeg()
    .toBuffer();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, name).click(),
  ]);
  await meanwhile?.();
  await chooser.setFiles({ name: 'Front.jpg', mimeType: 'image/jpeg', buffer });
}

/** Gives a point on the signature pad, by shares of its width and height. */
export async function padOf(page) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover();
  const { x, y, width, height } = await pad.boundingBox();
  return (across, down) => ({ x: x + width * across, y: y + height * down });
}

export async function signByFinger(page) {
  const [at, fingers] = [await padOf(page), await Fingers.on(page)];
  await fingers.drag(at(0.2, 0.2), at(0.3, 0.7));
  await fingers.drag(at(0.25, 0.5), at(0.8, 0.5));
  await button(page, 'Sign and save').click();
  await expect(page.getByText(/^Signed on/)).toBeVisible();
}

export const holdToLeave = page => button(page, 'Hold to leave').click({ delay: 1_500 });

/** A built-in fingerprint reader. Gives a switch for whether it knows the finger. */
export async function addAuthenticator(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  const { authenticatorId } = await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return isUserVerified =>
    session.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified });
}

/** Lets the browser's real notifications through, and gives a way to read those that are showing. */
export async function allowNotifications(page) {
  await page.context().grantPermissions(['notifications']);
  await page.context().addInitScript(() => {
    window.tray = new Map();
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.tray.set(this.tag, this);
      }
      close() {
        window.tray.delete(this.tag);
        super.close();
      }
    };
  });
  return (tab = page) =>
    tab.evaluate(() => [...window.tray.values()].map(({ title, body }) => `${title}: ${body}`));
}
