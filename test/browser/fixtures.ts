import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { createAccount, PASSWORD } from '../support/accounts';

export { expect };

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };

const ROOT = path.join(__dirname, '../..');
// A refused request or a lost connection is logged by the browser itself, and tests cause both on purpose.
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection/;

export const test = base.extend({
  serverEnv: [{}, { scope: 'worker', option: true }],

  /** The real server and PostgreSQL, serving the production build of the web app. */
  server: [
    async ({ serverEnv }, provide) => {
      const child = fork(path.join(ROOT, 'test/support/serve.ts'), {
        cwd: path.join(ROOT, 'dev'),
        execArgv: ['--require', '@swc-node/register'],
        env: { WEB_APP_DIR: path.join(ROOT, 'app/dist'), ...process.env, ...serverEnv },
      });
      const exited = once(child, 'exit');
      const [started] = await Promise.race([once(child, 'message'), exited]);
      if (!started?.url) throw new Error('The server did not start');
      const mails = [];
      child.on('message', ({ mail }) => mails.push(mail));
      await provide({ ...started, mails });
      child.disconnect();
      await exited;
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ server }, provide) => provide(server.url.replace('127.0.0.1', 'localhost')),

  /** Fails the test on a console error, an uncaught error, or a request that leaves this machine. */
  watch: [
    async ({ context }, provide) => {
      const problems = [];
      const watch = async watched => {
        watched.on('weberror', error => problems.push(error.error().stack));
        watched.on('console', message => {
          if (message.type() === 'error' && !NETWORK_NOISE.test(message.text()))
            problems.push(message.text());
        });
        await watched.route(/^https?:\/\/(?!(localhost|127\.0\.0\.1)[:/])/, route => {
          problems.push(`Request to ${route.request().url()}`);
          return route.abort();
        });
      };
      await watch(context);
      await provide(watch);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],

  newAccount: ({ server }, provide) => provide(options => createAccount(server, options)),

  /** A page in a second browser, which shares nothing with the first. */
  newDevice: async ({ browser, baseURL, watch }, provide) => {
    const contexts = [];
    await provide(async (options = {}) => {
      const context = await browser.newContext({ baseURL, ...options });
      contexts.push(context);
      await watch(context);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export function button(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export async function signIn(page, { email }, address = '/projects') {
  await page.goto(address);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(page.getByLabel('Password')).toBeHidden();
}

/** Waits until the browser has stored the open project, which it shows a moment earlier. */
export async function untilCached(page) {
  const storedKeys = () =>
    page.evaluate(async () => {
      const resultOf = request =>
        new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
      const database = await resultOf(indexedDB.open('corkloom'));
      return resultOf(database.transaction('entries').objectStore('entries').getAllKeys());
    });
  await expect.poll(storedKeys).toContain(`records/${path.basename(page.url())}`);
}

export const asksBeforeLeaving = page =>
  page.evaluate(() => !window.dispatchEvent(new Event('beforeunload', { cancelable: true })));

/** Playwright agrees to leave whatever a page asks, so this waits until there is nothing to ask. */
export async function reload(page) {
  await expect.poll(() => asksBeforeLeaving(page)).toBe(false);
  await page.reload();
}
