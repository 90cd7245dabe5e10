import { arrow, card, CanvasPage, moved, note, section } from './CanvasPage';
import { Fingers } from './Fingers';
import { button, expect, PHONE, test } from './fixtures';

test.use(PHONE);

test('a finger pans over cards, moves a held or selected one, and pinches', async ({
  page,
  newAccount,
}) => {
  const one = note('Visit', 0, 0);
  const canvas = await CanvasPage.open(page, await newAccount(), [one]);
  const fingers = await Fingers.on(page);
  const dragDown = async (dy, options) =>
    fingers.drag(await canvas.at(one), moved(await canvas.at(one), 0, dy), options);

  const before = await canvas.box(one);
  await dragDown(-200);
  expect([(await canvas.box(one)).y, (await canvas.savedAs(one)).y]).toEqual([before.y - 200, 0]);
  await dragDown(100, { holdMs: 450 });
  await dragDown(100);
  expect((await canvas.savedAs(one)).y).toBe(200);

  const middle = await canvas.at(one, 0.5, 0.5);
  await fingers.pinch(
    [moved(middle, -60, 0), moved(middle, -120, 0)],
    [moved(middle, 60, 0), moved(middle, 120, 0)],
  );
  expect((await canvas.box(one)).width).toBeCloseTo(400, 0);
  expect(await canvas.at(one, 0.5, 0.5)).toEqual({
    x: expect.closeTo(middle.x, 0),
    y: expect.closeTo(middle.y, 0),
  });
  expect(await canvas.savedAs(one)).toMatchObject({ x: 0, y: 200, w: 200 });
});

test('a finger writes, links, groups and deletes', async ({ page, newAccount }) => {
  const canvas = await CanvasPage.open(page, await newAccount());
  const fingers = await Fingers.on(page);
  const write = async text => {
    await expect(page.getByRole('textbox')).toBeFocused();
    await page.keyboard.type(text);
    await button(page, 'Done').tap();
  };
  await fingers.doubleTap({ x: 195, y: 250 });
  await write('Visit');
  await fingers.drag(await canvas.handle('bottom'), { x: 195, y: 450 });
  await write('Sign');
  await button(page, 'Section').tap();
  await fingers.drag({ x: 60, y: 140 }, { x: 330, y: 580 });
  await write('Venue');
  const [{ id }] = await canvas.saved('sections');
  expect(await canvas.saved('cards')).toMatchObject([{ sectionId: id }, { sectionId: id }]);
  await expect(canvas.counter).toContainText('4/50');

  await fingers.hold(await canvas.at(canvas.cardWith('Sign')));
  await page.getByRole('menuitem', { name: 'Delete' }).tap();
  await expect(canvas.counter).toContainText('2/50');
  await button(page, 'Undo').tap();
  await expect(canvas.counter).toContainText('4/50');
});

test('the caret stays above the keyboard', async ({ page, newAccount }) => {
  const canvas = await CanvasPage.open(page, await newAccount());
  await (await Fingers.on(page)).doubleTap({ x: 195, y: 640 });
  await expect(page.getByRole('textbox')).toBeFocused();
  // What Android's browser does to the page when the keyboard opens.
  await page.setViewportSize({ width: 390, height: 480 });
  await page.keyboard.type('Line\n'.repeat(24));
  await expect
    .poll(async () => (await canvas.at(page.getByRole('textbox'), 0, 1)).y)
    .toBeLessThan(420);
  expect((await canvas.at(page.getByRole('textbox'), 0, 1)).y).toBeGreaterThan(100);
});

test('the outline ticks, edits, adds and refiles', async ({ page, newAccount }) => {
  const [venue, food] = [section('Venue', 0, 0, 300, 400), section('Food', 400, 0, 300, 400)];
  const checklist = card(
    'checklist',
    { title: 'Before we sign', items: [{ text: 'Rain plan', done: false }] },
    20,
    60,
    { sectionId: venue.id },
  );
  const visit = note('Visit', 20, 280, { sectionId: venue.id });
  const canvas = await CanvasPage.open(page, await newAccount(), [
    venue,
    food,
    checklist,
    visit,
    arrow(visit, checklist),
  ]);
  await button(page, 'Outline').tap();
  const outline = page.getByRole('region', { name: 'Outline' });
  await expect(outline.getByRole('listitem')).toContainText([
    'Venue',
    /Visit.*Leads to.*Before we sign/,
    'Rain plan',
    'Food',
  ]);

  await outline.getByRole('checkbox').tap();
  await expect(outline).toContainText('2 cards · 1/1 done');
  await outline.getByText('Visit', { exact: true }).tap();
  await page.keyboard.type(' the barn');
  await button(page, 'Add note to Food').tap();
  await page.keyboard.type('Tasting');
  await button(page, 'Done').tap();
  await canvas.choose('Actions for Visit the barn', 'Move to section…');
  await button(page.getByRole('dialog'), 'Food').tap();

  const inFood = async () =>
    (await canvas.saved('cards'))
      .filter(({ sectionId }) => sectionId === food.id)
      .map(({ content }) => content.text);
  await expect.poll(inFood).toEqual(['Tasting', 'Visit the barn']);
});

test('a note added in the outline is not hidden behind its buttons', async ({
  page,
  newAccount,
}) => {
  await CanvasPage.open(page, await newAccount());
  await button(page, 'Outline').tap();
  for (let count = 1; count <= 16; count++) {
    await button(page, 'Add note').tap();
    await expect(page.getByRole('textbox')).toBeFocused();
    await page.keyboard.insertText(`Note ${count}`);
    const { y, height } = await page.getByRole('textbox').boundingBox();
    expect(y + height).toBeLessThan((await button(page, 'Done').boundingBox()).y);
    await button(page, 'Done').tap();
  }
});
