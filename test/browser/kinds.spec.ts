import { CanvasPage } from './CanvasPage';
import { button, expect, reload, test } from './fixtures';

const choose = (card, name) => card.getByRole('radio', { name }).click();

/** What is typed straight after adding each kind, what else is done to it, and what must come of that. */
const KINDS = [
  {
    name: 'Note',
    keys: '# Flowers\n**Sweet** peas <b>too</b>',
    shows: 'FlowersSweet peas <b>too</b>',
    content: { text: '# Flowers\n**Sweet** peas <b>too</b>' },
  },
  {
    name: 'Checklist',
    keys: 'Tent\nChairs',
    act: card => card.getByRole('checkbox', { name: 'Tent' }).click(),
    shows: '1/2',
    content: {
      items: [
        { text: 'Tent', done: true },
        { text: 'Chairs', done: false },
      ],
    },
  },
  {
    name: 'Heading',
    keys: 'Saturday',
    act: card => choose(card, 'Small'),
    shows: 'Saturday',
    content: { text: 'Saturday', level: 3 },
  },
  { name: 'Text', keys: 'Just *words*', shows: 'Just *words*', content: { text: 'Just *words*' } },
  {
    name: 'Link',
    keys: 'www.example.com/form\nReplies',
    shows: 'Repliesexample.com',
    content: { url: 'www.example.com/form', title: 'Replies' },
  },
  {
    name: 'Table',
    keys: 'Who\tCost\tRye\t55\n41\n48',
    shows: 'WhoCostRye554148',
    content: {
      rows: [{ c1: 'Who', c2: 'Cost' }, { c1: 'Rye', c2: '55' }, { c2: '41' }, { c2: '48' }].map(
        cells => ({ cells }),
      ),
    },
  },
  {
    name: 'Date',
    keys: 'Deposit',
    async act(card) {
      await card.getByLabel('Date').fill('2099-02-14');
      await card.getByLabel('Time').fill('17:00');
    },
    shows: /Feb14Depositin \d+ days2099 · 17:00/,
    content: { label: 'Deposit', date: '2099-02-14', time: '17:00' },
  },
  {
    name: 'Timer',
    keys: '1h 30m\nSpeeches',
    shows: 'Speeches1:30:00',
    content: { label: 'Speeches', seconds: 5400 },
  },
  {
    name: 'Counter',
    keys: 'Plates\n١٨',
    async act(card) {
      await card.getByRole('textbox', { name: 'Step' }).fill('2,5');
      await button(card, 'Add 2.5').click();
    },
    shows: 'Plates20.5',
    content: { label: 'Plates', count: 20.5, step: 2.5 },
  },
  {
    name: 'Map',
    keys: `51°30'N 1°15'W\nGate`,
    shows: 'Gate51.5, −1.25',
    content: { label: 'Gate', pin: [51.5, -1.25] },
  },
  {
    name: 'Quote',
    keys: 'A long lunch\nAnna',
    shows: '“A long lunch”Anna',
    content: { text: 'A long lunch', source: 'Anna' },
  },
  {
    name: 'Swatch',
    keys: '#abc\nMist',
    shows: 'Mist#AABBCC',
    content: { name: 'Mist', hex: '#aabbcc' },
  },
];

test('every kind is created, edited, synced and reloaded', async ({
  page,
  newAccount,
  newDevice,
}) => {
  test.slow();
  const canvas = await CanvasPage.open(page, await newAccount());
  const other = await canvas.openOn(await newDevice({ viewport: { width: 1800, height: 1400 } }));
  const made = new Map();

  for (const { name, keys, act, shows, content } of KINDS) {
    await test.step(name, async () => {
      await button(page, 'Add card').click();
      await page.getByRole('group', { name: 'Add card' }).getByText(name, { exact: true }).click();
      const typedIn = page.locator('[data-testid^="card-"]:focus-within');
      const record = {
        resource: 'cards',
        id: (await typedIn.getAttribute('data-testid')).slice('card-'.length),
      };
      for (const piece of keys.split(/(\t)/))
        await (piece === '\t' ? page.keyboard.press('Tab') : page.keyboard.type(piece));
      await act?.(canvas.view(record));
      await page.keyboard.press('Escape');

      await expect(other.view(record)).toContainText(shows);
      await expect.poll(async () => (await canvas.savedAs(record)).content).toMatchObject(content);
      made.set(record, shows);
    });
  }

  await reload(other.page);
  for (const [record, shows] of made) await expect(other.view(record)).toContainText(shows);
});
