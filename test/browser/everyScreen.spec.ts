import AxeBuilder from '@axe-core/playwright';
import sharp from 'sharp';
import en from '../../app/src/i18n/locales/en.json';
import { button, expect, PHONE, signIn, test } from './fixtures';
import { everyScreen, visit } from './screens';
import { spoiltText } from './spoiltText';

const textsOf = texts =>
  typeof texts === 'string' ? [texts] : Object.values(texts).flatMap(textsOf);
// The samples use some single words too, and the phrases that the app gives as examples.
const ENGLISH_PHRASES = textsOf(en).filter(
  text => text.includes(' ') && !/^(Corkloom|Northlight|Three logo)/.test(text),
);

async function seriousFindings(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test.describe.configure({ timeout: 300_000 });

test('no screen has a serious accessibility finding', async ({ page, server, newAccount }) => {
  const account = await newAccount({ plan: 'pro' });
  const screens = await everyScreen(server, account);
  await page.goto('/');
  await page.getByLabel('Email').waitFor();
  expect.soft(await seriousFindings(page), 'sign-in').toEqual([]);
  await signIn(page, account);
  for (const [name, screen] of Object.entries(screens)) {
    await visit(page, screen);
    expect.soft(await seriousFindings(page), name).toEqual([]);
  }
});

test('acceptance 11 and 12: every screen is dark, Arabic and right to left', async ({
  server,
  newAccount,
  newDevice,
}) => {
  const [account, page] = [await newAccount({ plan: 'pro' }), await newDevice(PHONE)];
  const screens = await everyScreen(server, account);
  await account.api('PATCH', '/me', { locale: 'ar', theme: 'dark' });
  await signIn(page, account);
  for (const [name, screen] of Object.entries(screens)) {
    await visit(page, screen);
    await expect.soft(page.getByRole('main'), name).toHaveCSS('direction', 'rtl');
    const lines = (await page.locator('body').innerText()).split('\n');
    expect
      .soft(
        lines.filter(line => ENGLISH_PHRASES.includes(line)),
        name,
      )
      .toEqual([]);
    const { channels } = await sharp(await page.screenshot()).stats();
    expect.soft(channels[1].mean, name).toBeLessThan(70);
    expect.soft(await seriousFindings(page), name).toEqual([]);
  }
});

test('at twice the text size nothing spills, sheets stay accessible, and the canvas keeps its sizes', async ({
  server,
  newAccount,
  newDevice,
}) => {
  const account = await newAccount({ plan: 'pro' });
  const page = await newDevice({
    ...PHONE,
    viewport: { width: 360, height: 640 },
    reducedMotion: 'reduce',
  });
  const screens = await everyScreen(server, account);
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await signIn(page, account);
  await expect(page.getByRole('main').getByText('Café rebrand')).toHaveCSS('font-size', '32px');

  const openers = {
    projects: 'New project',
    canvas: 'Canvas menu',
    visits: 'Log a visit',
    agreements: /^Shop sign/,
    settings: 'Sign out',
  };
  for (const [name, screen] of Object.entries(screens)) {
    await visit(page, screen);
    expect.soft(await spoiltText(page), name).toEqual([]);
    if (name === 'canvas')
      await expect(page.getByText('Hand-painted shop sign')).toHaveCSS('font-size', '14px');
    if (!openers[name]) continue;
    await button(page.getByRole('main'), openers[name]).tap();
    await expect(page.getByRole('dialog').locator('[tabindex="0"] > *').first()).toBeInViewport();
    expect.soft(await spoiltText(page), `over ${name}`).toEqual([]);
    expect.soft(await seriousFindings(page), `over ${name}`).toEqual([]);
  }
});
