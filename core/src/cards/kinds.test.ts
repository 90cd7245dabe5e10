import { ownCardOf, portableNodeOf } from '../jsonCanvas/cardNodes';
import { mergeValues } from '../writes/merge';
import {
  CARD_KIND_NAMES,
  CARD_KINDS,
  cardMarkdown,
  cardText,
  noteBlocks,
  readTimer,
  retypedItem,
  stepped,
  timerEnd,
  toggledTimer,
} from '.';

const body = (kind, content) => ({ kind, content: CARD_KINDS[kind].schema.parse(content) });

test.each(CARD_KIND_NAMES)('an empty %s parses to itself again', kind => {
  const empty = body(kind, {});
  expect(body(kind, empty.content)).toEqual(empty);
});

test.each([
  [
    'note',
    { text: '# The **plan**\n- [x] `one`\n- <b>two</b>' },
    'The plan\none\n<b>two</b>',
    '# The **plan**\n- [x] `one`\n- <b>two</b>',
  ],
  ['text', { text: '- a *b*\n1. c' }, '- a *b*\n1. c', '\\- a \\*b\\*  \n1\\. c'],
  ['heading', { text: 'Room #2', level: 2 }, 'Room #2', '## Room \\#2'],
  [
    'quote',
    { text: 'Long lunch', source: 'Anna' },
    'Long lunch\nAnna',
    '> Long lunch\n> \n> — Anna',
  ],
  [
    'checklist',
    { title: 'Venue', items: [{ text: 'Visit', done: true }, {}, { text: '[rain]' }] },
    'Venue\nVisit\n[rain]',
    '**Venue**\n\n- [x] Visit\n- [ ] \\[rain\\]',
  ],
  [
    'link',
    { title: 'A [b]', url: 'example.com/(c)' },
    'A [b]\nexample.com/(c)',
    '[A \\[b\\]](https://example.com/\\(c\\))',
  ],
  [
    'link',
    { title: 'Run', url: 'javascript:alert(1)' },
    'Run\njavascript:alert(1)',
    '**Run**: javascript:alert(1)',
  ],
  [
    'table',
    { rows: [{ cells: { c1: 'Who', c2: 'Cost' } }, { cells: { c1: 'a|b' } }] },
    'Who · Cost\na|b',
    '| Who | Cost |\n| --- | --- |\n| a\\|b |  |',
  ],
  [
    'map',
    { label: 'Gate', pin: [51.5, -1] },
    'Gate\n51.5, -1',
    '**Gate**: [51.5, -1](https://www.google.com/maps/search/?api=1&query=51.5%2C-1)',
  ],
  [
    'timer',
    { label: 'Speeches', seconds: 720, startedAt: 5 },
    'Speeches\n12:00',
    '**Speeches**: 12:00',
  ],
  [
    'date',
    { label: 'Deposit', date: '2027-02-14', time: '17:00' },
    'Deposit\n2027-02-14 17:00',
    '**Deposit**: 2027-02-14 17:00',
  ],
  ['colorSwatch', { name: 'Sage', hex: '#8A9a7b' }, 'Sage\n#8A9A7B', '**Sage**: `#8A9A7B`'],
  ['counter', { label: 'Plates', count: 0 }, 'Plates\n0', '**Plates**: 0'],
])('a %s has text and Markdown, and survives JSON Canvas', (kind, content, text, markdown) => {
  const card = body(kind, content);
  expect([cardText(card), cardMarkdown(card)]).toEqual([text, markdown]);
  expect(ownCardOf(portableNodeOf(card), JSON.parse(JSON.stringify(card)))).toEqual(card);
});

test.each([
  ['heading', { level: 4 }],
  ['date', { date: '2027-02-30' }],
  ['date', { time: '24:00' }],
  ['map', { pin: [91, 0] }],
  ['timer', { seconds: 0 }],
  ['counter', { step: 0 }],
  ['colorSwatch', { hex: 'red' }],
  ['checklist', { items: Array(201).fill({}) }],
  ['checklist', { items: Array(30).fill({ text: 'x'.repeat(2000) }) }],
  ['table', { columns: Array(21).fill({}) }],
  ['table', { columns: [{ id: 'constructor' }] }],
  ['table', { rows: 'none' }],
  ['table', { rows: [{ cells: { c1: 'x'.repeat(2001) } }] }],
  ['table', { rows: Array(201).fill(null) }],
])('a %s refuses bad content (%#)', (kind, content) => {
  expect(CARD_KINDS[kind].schema.safeParse(content).success).toBe(false);
});

describe('notes', () => {
  test('plain text is not parsed', () => {
    expect(noteBlocks('Rain plan: 2 tents - maybe 3!\n\n  Ask (Tom) <soon>.')).toBeNull();
  });

  test('only safe addresses become links, and the rest stays as typed', () => {
    const [{ spans }] = noteBlocks(
      '[a](https://example.com)[b](javascript:c)[d](notes.md)<img src=x>',
    );
    expect(spans.filter(({ href }) => href)).toEqual([
      { text: 'a', marks: [], href: 'https://example.com' },
    ]);
    expect(spans.map(({ text }) => text).join('')).toBe(
      'a[b](javascript:c)[d](notes.md)<img src=x>',
    );
  });

  test.each(['>'.repeat(20_000), '> '.repeat(30), '*a*\n\n      '])(
    'words survive odd nesting (%#)',
    start => {
      expect(cardText(body('note', { text: `${start}words` }))).toContain('words');
    },
  );
});

describe('checklists', () => {
  test('missing and repeated ids are filled in without a clash', () => {
    const { items } = body('checklist', { items: [{}, { id: 'i1' }, { id: 'i1' }] }).content;
    expect(items.map(({ id }) => id)).toEqual(['i2', 'i1', 'i3']);
  });

  test('blank rows are not counted', () => {
    const { content } = body('checklist', {
      items: [{ text: 'a', done: true }, { text: 'b' }, {}],
    });
    expect(CARD_KINDS.checklist.progress(content)).toEqual({ done: 1, total: 2 });
  });

  test('pasted lines become items', () => {
    expect(
      retypedItem({ id: 'a', text: '', done: false }, '- [x] Tent\r\n\r\n• Chairs\n-5 degrees\n'),
    ).toMatchObject([
      { id: 'a', text: 'Tent', done: true },
      { text: 'Chairs', done: false },
      { text: '-5 degrees' },
    ]);
  });
});

test('a timer follows from its instants', () => {
  const started = toggledTimer(body('timer', { seconds: 60 }).content, 1_000);
  expect(readTimer(started, 0)).toMatchObject({ state: 'running', seconds: 60 });
  const paused = toggledTimer(started, 21_500);
  expect(readTimer(paused, 900_000)).toMatchObject({ state: 'paused', seconds: 40 });
  const resumed = toggledTimer(paused, 100_000);
  expect([timerEnd(paused), timerEnd(resumed)]).toEqual([undefined, 139_500]);
  expect(readTimer(resumed, 139_499)).toMatchObject({ state: 'running', seconds: 1 });
  expect(readTimer(resumed, 139_500)).toMatchObject({ state: 'ended', seconds: 0 });
  expect(readTimer({ ...resumed, mode: 'stopwatch' }, 149_500)).toMatchObject({
    state: 'running',
    seconds: 70,
  });
});

test('a counter adds exactly, also on two devices at once', () => {
  expect([stepped(0.1, 0.2), stepped(100.1, -100), stepped(999_999_999_999, 1)]).toEqual([
    0.3, 0.1, 999_999_999_999,
  ]);
  const at = count => body('counter', { count }).content;
  expect(mergeValues(at(18), at(19), at(20)).value).toEqual(at(21));
});
