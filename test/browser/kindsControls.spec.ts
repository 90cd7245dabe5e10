import { CanvasPage, card, moved, note } from './CanvasPage';
import { Fingers } from './Fingers';
import { button, expect, PHONE, reload, test } from './fixtures';

const checklist = (...texts) =>
  card('checklist', { items: texts.map(text => ({ text })) }, 0, 0, { h: 140 });
const middle = (canvas, target) => canvas.at(target, 0.5, 0.5);
const expectSaved = (canvas, record, read = content => content) =>
  expect.poll(async () => read((await canvas.savedAs(record)).content));
const texts = ({ items }) => items.map(({ text, done }) => (done ? `✓${text}` : text)).join();
const cells = ({ rows, columns }) =>
  rows.map(row => columns.map(({ id }) => row.cells[id]).join()).join(' / ');

test('a checklist is ticked on two devices at once, and reordered by mouse and keyboard', async ({
  page,
  newAccount,
  newDevice,
}) => {
  const list = checklist('Tent', 'Band', 'Cake');
  const canvas = await CanvasPage.open(page, await newAccount(), [list]);
  const other = await canvas.openOn(await newDevice());
  await expect(other.view(list)).toBeVisible();
  await other.page.context().setOffline(true);
  await other.page.getByRole('checkbox', { name: 'Band' }).click();
  await page.getByRole('checkbox', { name: 'Tent' }).click();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await other.page.context().setOffline(false);
  await expect(canvas.view(list)).toContainText('2/3');

  await page.getByText('Cake').click();
  await page.keyboard.press('Alt+ArrowUp');
  await page.keyboard.press('Alt+ArrowUp');
  await page.keyboard.press('Alt+ArrowDown');
  await page.keyboard.type('s');
  await expectSaved(canvas, list, texts).toBe('✓Tent,Cakes,✓Band');

  const grip = await middle(canvas, page.getByLabel('Drag to reorder').first());
  await canvas.drag(grip, moved(grip, 0, 54));
  await page.keyboard.press('Enter');
  await page.keyboard.insertText('- Wine\n- Ice');
  await page.keyboard.press('Enter');
  await page.keyboard.press('Backspace');
  await page.getByRole('checkbox', { name: 'Wine' }).press('Space');
  await expectSaved(canvas, list, texts).toBe('Cakes,✓Wine,Ice,✓Band,✓Tent');
  await expect.poll(() => canvas.savedAs(list)).toMatchObject({ x: 0, y: 0, h: 183 });
});

test('a table takes pasted cells, and its rows and columns are rearranged', async ({
  page,
  newAccount,
}) => {
  const table = card('table', {}, 0, 0);
  const canvas = await CanvasPage.open(page, await newAccount(), [table]);
  await page.getByText('Type or paste').click();
  await page.keyboard.insertText('a\tb\tc\td\n1\t2\t3\t4\n');
  await canvas.choose('Column', 'Move column later');
  await canvas.choose('Row', 'Move row down');
  await expectSaved(canvas, table, cells).toBe('2,1,3,4 / b,a,c,d / ,,,');

  await canvas.choose('Column', 'Delete column');
  await canvas.choose('Row', 'Delete row');
  await canvas.choose('Row', 'Header row');
  await canvas.choose('Row', 'Add row above');
  await expect(page.getByRole('row')).toHaveCount(3);
  await expect(page.getByLabel('Row 2, column 2')).toBeFocused();
  await page.keyboard.type('new');
  await page.keyboard.press('Alt+Shift+ArrowUp');
  await page.keyboard.press('Alt+ArrowDown');
  await page.keyboard.insertText('x\t'.repeat(30));
  await expect(page.getByText('A table holds up to 200 rows and 20 columns')).toBeVisible();
  await expectSaved(canvas, table, cells).toBe('3,2,4 / ,, / new,,');
  expect(await canvas.savedAs(table)).toMatchObject({ w: 320, content: { hasHeader: false } });
  await page.keyboard.press('Alt+F10');
  await expect(button(page, 'Row')).toBeFocused();
});

test('links open only safe addresses, and not at the end of a drag', async ({
  page,
  newAccount,
}) => {
  const opened = [];
  await page.exposeFunction('open', href => void opened.push(href));
  const unsafe = card('link', { url: 'javascript:alert(1)' }, 0, 200);
  const canvas = await CanvasPage.open(page, await newAccount(), [
    note('[the menu](https://example.com/menu) [run](javascript:alert(1))', 400, 0),
    card('link', { url: 'example.org' }, 0, 0),
    unsafe,
  ]);
  const inNote = page.getByRole('link', { name: 'the menu' });
  const start = await middle(canvas, inNote);
  await canvas.drag(start, moved(start, 0, 100));
  await button(page, 'Open example.org').click();
  await inNote.click();
  await expect.poll(() => opened).toEqual(['https://example.org/', 'https://example.com/menu']);
  await expect(page.getByTestId('canvas').getByRole('link')).toHaveCount(1);
  await expect(canvas.view(unsafe).getByRole('button')).toHaveCount(0);
  await expect(canvas.view(unsafe)).toContainText('Only web addresses');

  await inNote.press('Enter');
  await button(page, 'Open example.org').press('Enter');
  await expect.poll(() => opened).toHaveLength(4);
});

test('an unclear number is explained, and no half-typed value is kept', async ({
  page,
  newAccount,
}) => {
  const counter = card('counter', { label: 'Guests', count: 60 }, 0, 0);
  const canvas = await CanvasPage.open(page, await newAccount(), [counter]);
  await canvas.view(counter).getByText('60').click();
  await page.keyboard.type('1,250\n');
  await expect(canvas.view(counter).getByRole('alert')).toContainText('thousands or decimals');
  await page.keyboard.press('Escape');
  await button(page, 'Subtract 1').click();
  await expectSaved(canvas, counter).toMatchObject({ count: 59 });
});

test('a timer runs on through a reload, ends, and becomes a stopwatch', async ({
  page,
  newAccount,
}) => {
  const timer = card('timer', { label: 'Toast', seconds: 3 }, 0, 0);
  const canvas = await CanvasPage.open(page, await newAccount(), [timer]);
  await button(page, 'Start').click();
  await expectSaved(canvas, timer).toMatchObject({ startedAt: expect.any(Number) });
  await reload(page);
  await expect(page.getByRole('timer')).toHaveText('Time’s up');

  await button(page, 'Reset').click();
  await page.getByText('0:03').click();
  await page.getByRole('radio', { name: 'Stopwatch' }).click();
  await button(page, 'Start').click();
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  await button(page, 'Pause').click();
  await expectSaved(canvas, timer, ({ elapsedMs }) => elapsedMs).toBeGreaterThanOrEqual(1000);

  // A timer that has begun cannot be set, so the label takes the keys.
  await page.getByRole('timer').getByText(/^0:/).dblclick();
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.press('Backspace');
  await expectSaved(canvas, timer).toMatchObject({ label: 'Toas' });
});

test('a map is captioned by its coordinates, which stand alone when its picture fails', async ({
  page,
  newAccount,
}) => {
  const asked = [];
  await page.route('**/api/config', route => route.fulfill({ json: { mapsKey: 'test-key' } }));
  await page.route('https://maps.googleapis.com/**', route => {
    const query = Object.fromEntries(new URL(route.request().url()).searchParams);
    asked.push(query);
    const body =
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><path fill="tan" d="M0 0h9v9H0z"/></svg>';
    return route.fulfill(
      query.center === '51.5,-1' ? { contentType: 'image/svg+xml', body } : { status: 403 },
    );
  });
  const map = card('map', { label: 'Gate', pin: [51.5, -1] }, 0, 0);
  const canvas = await CanvasPage.open(page, await newAccount(), [map]);
  await expect(canvas.view(map).locator('img')).toBeAttached();
  await page.getByText('51.5, −1').click();
  await button(page, 'Zoom map in').click();
  await expect
    .poll(() => asked.at(-1))
    .toMatchObject({ markers: '51.5,-1', zoom: '15', key: 'test-key' });

  await page.getByLabel('Coordinates').fill('https://www.google.com/maps/@24.7,46.6,9z');
  await expect(page.getByText('Open in maps')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(canvas.view(map)).toContainText('24.7, 46.6');
  await expectSaved(canvas, map).toMatchObject({ pin: [24.7, 46.6], zoom: 9 });
});

test('a date is typed with the keyboard, and counts days on the calendar', async ({
  page,
  newAccount,
}) => {
  await page.clock.setFixedTime(new Date(2027, 0, 8, 23, 30));
  const date = card('date', { label: 'Deposit', date: '2027-02-14', time: '09:00' }, 0, 0);
  const canvas = await CanvasPage.open(page, await newAccount(), [date]);
  await page.getByText('in 37 days').click();
  await page.keyboard.press('Tab');
  await page.keyboard.type('01012026');
  await button(page, 'Clear: Time').click();
  await expect(canvas.view(date)).toContainText('372 days ago');
  await expectSaved(canvas, date).toEqual({ label: 'Deposit', date: '2026-01-01', time: null });
});

test.describe('by touch', () => {
  test.use({ ...PHONE, permissions: ['clipboard-read', 'clipboard-write'] });

  test('an Arabic checklist has its boxes on the right, and is ticked and reordered', async ({
    page,
    newAccount,
  }) => {
    const list = checklist('خيمة', 'كعكة', 'ورد');
    const canvas = await CanvasPage.open(page, await newAccount(), [list]);
    const fingers = await Fingers.on(page);
    const [box, words] = [
      await middle(canvas, page.getByRole('checkbox').first()),
      await middle(canvas, page.getByText('ورد')),
    ];
    expect(box.x).toBeGreaterThan(words.x);
    await fingers.tap(box);
    await fingers.tap(words);
    const grip = await middle(canvas, page.getByLabel('Drag to reorder').last());
    await fingers.drag(grip, moved(grip, 0, -54));
    await expectSaved(canvas, list, texts).toBe('ورد,✓خيمة,كعكة');
    expect(await canvas.savedAs(list)).toMatchObject({ x: 0, y: 0 });
  });

  test('a colour is picked and copied', async ({ page, newAccount }) => {
    const swatch = card('colorSwatch', { name: 'Rust', hex: '#804040' }, 0, 0);
    const canvas = await CanvasPage.open(page, await newAccount(), [swatch]);
    const fingers = await Fingers.on(page);
    await fingers.tap(await middle(canvas, page.getByText('Rust')));
    const shade = await middle(canvas, page.getByLabel('Shade'));
    await expect(page.getByLabel('Hex code')).toHaveValue('#804040');
    await fingers.drag(shade, moved(shade, 120, -80));
    await expectSaved(canvas, swatch).toEqual({ name: 'Rust', hex: '#ff0000' });
    await button(page, 'Done').tap();
    await button(page, 'Copy #FF0000').tap();
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('#FF0000');
  });
});
