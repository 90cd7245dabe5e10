import { creation, deletion, newId, replaceLabel, startingColumns, update } from '@corkloom/core';
import { draftsWithWords } from '@corkloom/app/src/store/draftsSlice';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Client } from '../memory/Client';
import { MemoryServer } from '../memory/MemoryServer';
import { renderApp, settle } from './renderApp';

let client, projectId, columnIds, cardId;
const card = () => client.tables(projectId)['work-cards'][cardId];
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle(600);
}

async function openBoard(fields = {}) {
  client = await Client.signIn(new MemoryServer());
  [projectId, cardId] = [newId(), newId()];
  client.write(
    projectId,
    creation('projects', projectId, { name: 'Studio', kind: 'board', blank: true }),
  );
  const columns = startingColumns('en');
  columnIds = columns.map(({ id }) => id);
  client.write(
    projectId,
    ...columns,
    creation('work-cards', cardId, { title: 'Proof', columnId: columnIds[0], ...fields }),
  );
  await client.sync();
  await renderApp(client, `projects/${projectId}`);
}

/** Jest lays nothing out, so here the columns are 100 wide and the card is 50 high. */
View.prototype.getBoundingClientRect = function measure() {
  const { testID = '' } = this.props;
  const left =
    100 *
    Math.max(
      0,
      columnIds.findIndex(id => testID.endsWith(id)),
    );
  return { left, right: left + (testID === 'board' ? 390 : 100), top: 0, bottom: 50, height: 50 };
};

test('a card turns late by itself, and a hold carries it to Done', async () => {
  await openBoard({ dueAt: Date.now() + 300_000 });
  expect(screen.queryByText('Late')).toBeNull();
  await settle(300_001);
  expect(screen.getByText('Late')).toBeOnTheScreen();

  const play = jest.spyOn(client.services.device.haptics, 'play');
  const [from, to] = [50, 250].map(absoluteX => ({ absoluteX, absoluteY: 20 }));
  const carry = ending =>
    act(async () =>
      fireGestureHandler(getByGestureTestId(`hold-${columnIds[0]}`), [
        { ...from, state: State.BEGAN },
        { ...from, state: State.ACTIVE },
        to,
        { ...to, state: ending },
      ]),
    );
  await carry(State.CANCELLED);
  expect(card().columnId).toBe(columnIds[0]);
  await carry(State.END);
  expect(card()).toMatchObject({ columnId: columnIds[2], doneAt: expect.any(String) });
  expect(play.mock.calls.flat()).toEqual(['lift', 'lift', 'tick', 'drop']);
  expect(screen.queryByText('Late')).toBeNull();
});

test('typing is not disturbed by another writer, and leaving keeps the title and a half-typed update', async () => {
  await openBoard({ ownerIds: [newId()] });
  await press(/Proof/);
  expect(screen.getByLabelText('Former member')).toBeOnTheScreen();
  type('Description', 'Two');
  await act(
    async () =>
      void client.write(projectId, update('work-cards', cardId, { description: 'Theirs' })),
  );
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Two');
  type('Description', 'Two sizes');
  type('Write an update', 'Until noon');
  for (const title of ['P', '', 'x'.repeat(201)]) type('Title', title);
  expect(screen.getByText('Use at most 200 characters.')).toBeOnTheScreen();
  await press('Back');
  expect(card()).toMatchObject({ title: 'Proof', description: 'Two sizes' });

  await press(/Proof/);
  await press('Send update');
  expect(Object.values(client.tables(projectId).updates)).toMatchObject([{ text: 'Until noon' }]);
  expect(screen.getByLabelText('Write an update')).toHaveDisplayValue('');
});

test('a title that is too long to save stays in its field, and then goes to Not saved', async () => {
  await openBoard();
  fireEvent.press(screen.getByTestId(`work-card-${cardId}`));
  await settle(600);
  const pasted = 'Long '.repeat(50);
  type('Title', pasted);
  fireEvent(screen.getByLabelText('Title'), 'blur');
  expect([screen.getByLabelText('Title').props.value, card().title]).toEqual([pasted, 'Proof']);
  for (const description of ['x'.repeat(50_001), 'Shortened']) type('Description', description);
  expect(client.notSavedWords).toEqual([]);
  await press('Back');
  expect(client.notSavedWords).toEqual([['Proof', pasted]]);
});

test.each([
  ['card', () => deletion('work-cards', cardId)],
  ['board', () => deletion('projects', projectId)],
])('a card’s drafts go to Not saved when the %s is deleted', async (_name, deleting) => {
  await openBoard();
  await press(/Proof/);
  type('Write an update', 'Until noon');
  type('Add an item', 'Ring Ines');
  await press('Back');
  expect(client.notSavedWords).toEqual([]);
  client.link.server.commit(client.state.session.user.id, projectId, [deleting()]);
  await settle();
  expect(client.notSavedWords).toEqual([['Proof', 'Until noon\n\nRing Ines']]);
  expect(draftsWithWords(client.state.drafts)).toEqual([]);
});

test('restoring another version can be undone, and then both are there again', async () => {
  await openBoard({ description: 'Theirs' });
  await press(/Proof/);
  const mine = update('work-cards', cardId, { description: 'Mine' });
  await act(async () => void client.write(projectId, { ...mine, base: { description: '' } }));
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await press('Restore');
  expect(dismiss).toHaveBeenCalled();
  expect(card()).toMatchObject({ description: 'Theirs', replaced: [] });
  await press('Undo');
  expect(card()).toMatchObject({ description: 'Mine', replaced: [{ value: 'Theirs' }] });
});

test('a filter lets go of a label that someone has renamed', async () => {
  await openBoard({ labels: ['Bug'] });
  await press('Label');
  await press('Bug', 'checkbox');
  const renaming = replaceLabel(client.tables(projectId), 'Bug', {
    name: 'Defect',
    color: 'peach',
  });
  await act(async () => void client.write(projectId, ...renaming));
  expect(screen.getByText('Proof', { includeHiddenElements: true })).toBeOnTheScreen();
});
