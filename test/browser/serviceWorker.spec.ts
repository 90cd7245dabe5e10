import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CanvasPage, note } from './CanvasPage';
import { button, expect, reload, signIn, test, untilCached } from './fixtures';
import { addClient } from './sitePage';

const BUILT = path.join(__dirname, '../../app/dist');
const SERVED = path.join(tmpdir(), `corkloom-served-${process.pid}`);

test.use({ serviceWorkers: 'allow', serverEnv: { WEB_APP_DIR: SERVED } });

const removeBuild = () => rm(SERVED, { recursive: true, force: true });
test.beforeEach(() =>
  cp(BUILT, SERVED, { recursive: true, filter: name => !/\.(br|gz)$/.test(name) }),
);
test.afterEach(removeBuild);

/** As after a real build, every script has a new name, and the server has none of the old ones. */
async function deployNextBuild(page) {
  const files = (await readdir(SERVED, { recursive: true })).filter(name =>
    /\.(js|html)$/.test(name),
  );
  const renamed = text => text.replace(/(?<=-[\w-]{8})\.js\b/g, '.next.js');
  for (const file of files) {
    const text = await readFile(path.join(SERVED, file), 'utf8');
    await rm(path.join(SERVED, file));
    await writeFile(
      path.join(SERVED, renamed(file)),
      renamed(text).replaceAll('"revision":"', '"revision":"next'),
    );
  }
  await page.evaluate(async () => {
    const { installing } = await (await navigator.serviceWorker.ready).update();
    await new Promise(resolve => installing.addEventListener('statechange', resolve));
  });
}

const nextScript = page => page.locator('script[src$=".next.js"]');

async function untilInstalled(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

async function forgetDownloads(page) {
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
}

test('the app starts with no network, and a queued edit outlives a new build', async ({
  page,
  context,
  newAccount,
}) => {
  const card = note('Before', 0, 0);
  const canvas = await CanvasPage.open(page, await newAccount(), [card]);
  await untilInstalled(page);
  await untilCached(page);
  const browser = await context.newCDPSession(page);
  expect((await browser.send('Page.getAppManifest')).errors).toEqual([]);
  await forgetDownloads(page);
  await context.setOffline(true);
  await reload(page);

  await page.getByText('Before', { exact: true }).click();
  await page.getByRole('textbox').fill('After');
  await page.keyboard.press('Escape');
  await expect(canvas.pending).toBeVisible();

  await context.route('**/api/**', route => route.abort());
  await context.setOffline(false);
  await deployNextBuild(page);
  await expect(nextScript(page)).not.toBeAttached();
  await reload(page);
  await expect(nextScript(page)).toBeAttached();
  await expect(canvas.view(card)).toContainText('After');
  await expect(canvas.pending).toBeVisible();

  await context.unroute('**/api/**');
  expect((await canvas.savedAs(card)).content.text).toBe('After');
});

test('an open tab keeps its build whole, and the next one starts offline in the same language', async ({
  page,
  context,
  newAccount,
}) => {
  const account = await newAccount();
  await signIn(page, account, '/settings');
  await untilInstalled(page);
  await deployNextBuild(page);
  await forgetDownloads(page);
  const otherTab = await context.newPage();
  await otherTab.goto('/firms');
  await expect(otherTab.getByText('Add your first firm')).toBeVisible();

  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  const heading = page.getByRole('heading', { name: 'Einstellungen' });
  await expect(heading).toBeVisible();
  await expect.poll(() => account.api('GET', '/me')).toMatchObject({ locale: 'de' });
  await expect(nextScript(otherTab)).not.toBeAttached();

  await otherTab.close();
  await context.setOffline(true);
  await reload(page);
  await expect(nextScript(page)).toBeAttached();
  await expect(heading).toBeVisible();

  const laterTab = await context.newPage();
  await laterTab.goto('/firms');
  await expect(nextScript(laterTab)).toBeAttached();

  // With every tab closed the next worker takes over, and clears away the old build.
  await Promise.all([page.close(), laterTab.close()]);
  const oldScripts = () =>
    context
      .serviceWorkers()
      .at(-1)
      .evaluate(async () => {
        const name = (await caches.keys()).find(each => each.includes('precache'));
        const kept = await (await caches.open(name)).keys();
        return kept.filter(({ url }) => /(?<!next)\.js$/.test(url)).length;
      });
  await expect.poll(oldScripts, { timeout: 45_000 }).toBe(0);
  const reopened = await context.newPage();
  await reopened.goto('/settings');
  await expect(reopened.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
});

test('where a page may not show a reminder the worker does, and a tap opens the client', async ({
  page,
  context,
  newAccount,
}) => {
  const account = await newAccount();
  const client = await addClient(account);
  await context.grantPermissions(['notifications']);
  await context.addInitScript(() => {
    window.Notification = new Proxy(Notification, {
      construct() {
        throw new TypeError('Illegal constructor');
      },
    });
    const { showNotification } = ServiceWorkerRegistration.prototype;
    window.shownCount = 0;
    ServiceWorkerRegistration.prototype.showNotification = async function (...parts) {
      await showNotification.apply(this, parts);
      window.shownCount += 1;
    };
  });
  await signIn(page, account);
  await untilInstalled(page);
  const [worker] = context.serviceWorkers();
  const tray = () =>
    worker.evaluate(async () =>
      (await self.registration.getNotifications()).map(({ body }) => body).sort(),
    );

  const times = { at: '2020-01-01T10:00:00Z', followUpAt: '2020-01-02T10:00:00Z' };
  for (const summary of ['Colours', 'Sizes']) await client.add('visits', { summary, ...times });
  // Chromium forgets a notification if the tray is read while it is being shown.
  await page.waitForFunction(() => window.shownCount === 2);
  expect(await tray()).toEqual(['Colours', 'Sizes']);
  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    const tap = new self.NotificationEvent('notificationclick', { notification });
    // Only a real tap may prolong the worker or bring a tab forward.
    self.dispatchEvent(Object.assign(tap, { waitUntil: work => work.catch(() => undefined) }));
  });
  await expect(page).toHaveURL(`${client.address}?tab=visits`);
  await expect.poll(tray).toHaveLength(1);

  const ticks = page.getByRole('checkbox', { name: 'Mark as followed up' });
  await ticks.nth(1).click();
  await ticks.first().click();
  await expect.poll(tray).toEqual([]);
});

test('with no worker, Retry brings a screen whose script failed to arrive', async ({
  browser,
  baseURL,
  newAccount,
}) => {
  // Unwatched, since React logs the failure.
  const page = await browser.newPage({ baseURL, serviceWorkers: 'block' });
  await page.route('**/laterScreens-*', route => route.abort());
  await signIn(page, await newAccount(), '/firms');
  await expect(button(page, 'Retry')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(page.getByText('Add your first firm')).toBeVisible();
  await page.close();
});
