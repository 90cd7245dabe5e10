import { BoardPage, centreOf } from './BoardPage';
import { Fingers } from './Fingers';
import { button, expect, PHONE, reload, signIn, test } from './fixtures';

const DAY = 86_400_000;
const numbered = count => Array.from({ length: count }, (_, at) => `Card ${at}`);
const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });
const lateBadge = scope => scope.getByText('Late', { exact: true });

test('acceptance 3: a card due yesterday is late until it is dragged to Done, and lateness comes by itself', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  const board = await BoardPage.open(page, account, [
    ['Sign'],
    [{ title: 'Proof', dueAt: Date.now() - DAY }],
  ]);
  await expect(lateBadge(board.card('Proof'))).toBeVisible();
  await board.carry('Proof', await centreOf(board.column('Done')));
  await page.mouse.up();
  await expect(board.cards(board.column('Done'))).toContainText(['Proof']);
  await expect(lateBadge(page)).toBeHidden();
  await expect.poll(() => board.savedCard('Proof')).toMatchObject({ doneAt: expect.any(String) });
  await expect(page.getByRole('complementary', { name: 'Work card' })).toBeHidden();

  const dueAt = Date.now() + 3_000;
  await account.api('PATCH', `/work-cards/${(await board.savedCard('Sign')).id}`, { dueAt });
  await expect(lateBadge(board.card('Sign'))).toBeVisible();
  expect(Date.now()).toBeGreaterThan(dueAt);
  await button(page, 'Projects').click();
  await expect(page.getByRole('main').getByRole('listitem')).toContainText(/1 late.*2\/50 cards/);
});

test('the mouse and the keyboard place a card exactly, under a filter and a concurrent move', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  const print = title => ({ title, labels: ['Print'] });
  const board = await BoardPage.open(page, account, [
    [print('A'), 'B', 'C'],
    ['D', print('E'), 'F'],
  ]);

  const place = await centreOf(board.card('E'));
  await board.carry('B', { x: place.x, y: place.y - 10 });
  await expect.poll(async () => (await centreOf(board.card('E'))).y).toBeGreaterThan(place.y + 40);
  await account.api('PATCH', `/work-cards/${(await board.savedCard('F')).id}`, { order: -1 });
  await page.mouse.up();
  await board.expectSaved([['A', 'C'], ['F', 'D', 'B', 'E'], []]);

  await board.carry('C', await centreOf(board.column('Done')));
  await page.keyboard.press('Escape');
  await expect(board.lifted).toBeHidden();
  await page.mouse.up();

  await board.card('A').focus();
  for (const key of [
    'ArrowDown',
    'Shift+ArrowRight',
    'Shift+ArrowUp',
    'Shift+ArrowDown',
    'Shift+ArrowDown',
  ])
    await page.keyboard.press(key);
  await board.expectSaved([['A'], ['F', 'D', 'C', 'B', 'E'], []]);
  await expect(board.card('C')).toBeFocused();

  await button(page, 'Label').click();
  await page.getByRole('checkbox', { name: 'Print' }).press('Space');
  await button(page, 'Close').click();
  await expect(board.cards()).toHaveCount(2);
  await board.carry('A', await centreOf(board.card('E')));
  await page.mouse.up();
  await board.expectSaved([[], ['F', 'D', 'C', 'B', 'A', 'E'], []]);
  await button(page, 'Late only').click();
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await button(page, 'Show all cards').click();
  await expect(board.cards()).toHaveCount(6);
});

test('on touch a swipe scrolls, a hold lifts, and the edges scroll both ways', async ({
  newDevice,
  newAccount,
}) => {
  const page = await newDevice(PHONE);
  const board = await BoardPage.open(page, await newAccount(), [numbered(40)]);
  const fingers = await Fingers.on(page);

  await fingers.drag(
    await centreOf(board.card('Card 0')),
    { x: 385, y: 300 },
    {
      holdMs: 1_000,
      beforeLift: () => expect(board.column('Done')).toBeInViewport({ ratio: 0.7 }),
    },
  );
  await board.expectSaved([numbered(40).slice(1), [], ['Card 0']]);

  await board.column('To do').scrollIntoViewIfNeeded();
  await fingers.drag(
    await centreOf(board.card('Card 1')),
    { x: 150, y: 830 },
    {
      holdMs: 1_000,
      async beforeLift() {
        await expect(board.card('Card 39')).toBeInViewport({ ratio: 1 });
        // It was too far down to move at the lift, and has closed the gap since.
        await expect(board.card('Card 35').locator('..')).toHaveCSS('transform', /, -\d\d[\d.]*\)/);
      },
    },
  );
  const moved = [[...numbered(40).slice(2), 'Card 1'], [], ['Card 0']];
  await board.expectSaved(moved);

  const beforeLift = () => expect(board.lifted).toBeHidden();
  await fingers.drag({ x: 150, y: 250 }, { x: 150, y: 650 }, { beforeLift });
  await expect(board.card('Card 39')).not.toBeInViewport();
  await fingers.drag({ x: 280, y: 400 }, { x: 10, y: 400 }, { beforeLift });
  await expect(board.column('Doing')).toBeInViewport({ ratio: 0.9 });
  await board.expectSaved(moved);
});

test('a work card saves as it is edited, and leaving loses nothing', async ({
  newDevice,
  newAccount,
}) => {
  const page = await newDevice({ ...PHONE, timezoneId: 'Asia/Tokyo' });
  const account = await newAccount();
  const board = await BoardPage.open(page, account, [['Proof'], ['Sign']]);
  await board.card('Proof').tap();
  await field(page, 'Description').pressSequentially('Two sizes');
  await page.getByLabel('Due date').fill('2031-03-04');
  await page.getByLabel('Due time').fill('08:30');
  await button(page, 'Owners').tap();
  await page.getByRole('checkbox', { name: 'Robin Vale' }).tap();
  await button(page, 'Close').tap();
  await button(page, 'Labels').tap();
  await field(page, 'Find or create a label').fill(' Prnt ');
  await page.keyboard.press('Enter');
  await button(page, 'Edit Prnt').tap();
  await field(page, 'Name').fill('Print');
  await page.getByRole('radio', { name: 'Lilac' }).tap();
  await button(page, 'Save').tap();
  await expect(page.getByRole('checkbox', { name: 'Print' })).toBeChecked();
  await button(page, 'Close').tap();
  await field(page, 'Add an item').fill('- Prices\n- Export');
  await page.keyboard.press('Enter');
  await page.getByRole('checkbox', { name: 'Prices' }).tap();
  await field(page, 'Write an update').fill('Until <b>noon</b>');
  await field(page, 'Title').press('End');
  for (let left = 'Proof'.length; left > 0; left--) await page.keyboard.press('Backspace');
  await expect(page.getByText('A card needs a title')).toBeVisible();
  await button(page, 'Back').tap();

  await expect
    .poll(() => board.saved('work-cards'))
    .toContainEqual(
      expect.objectContaining({
        title: 'Proof',
        description: 'Two sizes',
        dueAt: '2031-03-03T23:30:00.000Z',
        ownerIds: [account.user.id],
        labels: ['Print'],
        checklist: [
          expect.objectContaining({ text: 'Prices', done: true }),
          expect.objectContaining({ text: 'Export', done: false }),
        ],
        replaced: [],
      }),
    );
  expect(await board.saved('labels')).toMatchObject([{ name: 'Print', color: 'lilac' }]);

  await board.card('Proof').tap();
  await expect(page).toHaveURL(/\/cards\//);
  await reload(page);
  await expect(field(page, 'Write an update')).toHaveValue('Until <b>noon</b>');
  await button(page, 'Send update').tap();
  await expect(page.getByRole('log')).toContainText(/Robin Vale.*Until <b>noon<\/b>/);
  await board.choose('Card menu', 'Move to…');
  await page.getByRole('button', { name: /Above .*Sign/ }).tap();
  await board.expectSaved([[], ['Proof', 'Sign'], []]);
  await board.choose('Card menu', 'Delete card');
  await button(page, 'Delete').tap();
  await expect(board.cards()).toHaveText(['Sign']);
  await board.expectSaved([[], ['Sign'], []]);
});

test('a board is made and edited offline, and then appears in a second browser', async ({
  page,
  newDevice,
  newAccount,
}) => {
  const account = await newAccount();
  const other = await newDevice();
  await signIn(page, account);
  await expect(page.getByText('Create your first project')).toBeVisible();
  await signIn(other, account);
  await page.context().setOffline(true);
  await button(page, 'New project').click();
  await field(page, 'Name').fill('Van');
  await page.getByRole('radio', { name: 'Board' }).click();
  await button(page, 'Create').click();

  const here = new BoardPage(page, account, '');
  await button(here.column('Doing'), 'Add card').click();
  for (const title of ['Tyres', 'Paint']) {
    await field(page, 'Title').fill(title);
    await page.keyboard.press('Enter');
  }
  await page.keyboard.press('Escape');
  await expect(here.card('Tyres')).toContainText('Pending');
  await here.choose('Board menu', 'Add column');
  await field(page, 'Name').fill('Waiting');
  await page.keyboard.press('Enter');
  await here.choose('Actions for Doing', 'Delete column');
  await page.getByRole('radio', { name: 'Waiting' }).click();
  await button(page, 'Delete column').click();
  await here.choose('Actions for Waiting', 'Move earlier');
  await here.choose('Actions for Done', 'Rename');
  await field(page, 'Name').fill('Delivered');
  await page.keyboard.press('Enter');
  await here.card('Paint').click();
  await field(page, 'Write an update').fill('Green, please');
  await page.keyboard.press('Enter');
  await page.keyboard.press('Escape');
  await expect(here.card('Paint')).toBeFocused();

  await page.context().setOffline(false);
  await button(other.getByRole('main'), 'Van').click();
  const there = new BoardPage(other, account, '');
  await expect(other.getByTestId('board').getByRole('heading')).toHaveText([
    'Waiting',
    'To do',
    'Delivered',
  ]);
  await expect(there.cards(there.column('Waiting'))).toContainText(['Tyres', 'Paint']);
  await there.card('Paint').click();
  await expect(other.getByRole('log')).toContainText('Green, please');
  await expect(page.getByText('Pending')).toHaveCount(0);
});
