import { Presence } from '@corkloom/app/src/api/Presence';
import { creation, newId } from '@corkloom/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Client } from '../memory/Client';
import { MemoryServer } from '../memory/MemoryServer';
import { renderApp, SCREEN, settle } from './renderApp';

const INES = { id: newId(), displayName: 'Ines', email: 'ines@example.test' };

/** Opens a canvas. The in-memory server knows nothing of members, so the link adds them. */
async function open(plan, sharingOf = me => ({ people: [me] })) {
  const server = new MemoryServer();
  const client = await Client.signIn(server, server.addUser({ plan }));
  const [projectId, cardId] = [client.createProject(), newId()];
  client.write(projectId, creation('cards', cardId, {}));
  const { id, displayName, email } = client.services.workspace.store.getState().session.user;
  const sharing = { invites: [], ...sharingOf({ id, displayName, email }) };
  const asked = [];
  client.link.carry = async ({ method, path, body }, handle) => {
    if (/members|invites/.test(path)) {
      asked.push([method, path.split('/').slice(3).join('/'), body]);
      sharing.invites = body ? [{ id: 'first', ...body }] : [];
      return { status: 200, body: {} };
    }
    const answer = await handle();
    if (method !== 'GET' || path !== '/projects') return answer;
    return { ...answer, body: answer.body.map(project => ({ ...project, ...sharing })) };
  };
  const presence = (client.link.realtime.presence = new Presence());
  await client.sync();
  await client.services.workspace.refresh();
  await renderApp(client, `projects/${projectId}`);
  const layout = { x: 0, y: 0, ...SCREEN };
  fireEvent(screen.getByTestId('canvas'), 'layout', { nativeEvent: { layout } });
  await settle(500);
  return { client, projectId, cardId, asked, presence };
}

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle(500);
}

async function openSheet() {
  View.prototype.measureInWindow.mockImplementation(report => report(320, 20, 48, 48));
  await press('Canvas menu');
  await press('Share…', 'menuitem');
}

test('an owner invites and cancels, and cannot while offline', async () => {
  const { client, asked } = await open('pro');
  await openSheet();
  fireEvent.changeText(screen.getByLabelText('Email'), ' Omar@Example.test');
  await press('Invite');
  expect(screen.getByText('Collaborators: 1 of 3')).toBeOnTheScreen();
  await press('Cancel the invite to omar@example.test');
  expect(asked).toEqual([
    ['POST', 'members', { email: 'omar@example.test' }],
    ['DELETE', 'invites/first', undefined],
  ]);

  client.link.setOnline(false);
  await settle(500);
  expect(screen.getByText(/Connect to change who/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Invite' })).toBeDisabled();
});

test('a free owner is offered Pro in place of the form', async () => {
  await open('free');
  await openSheet();
  expect(screen.queryByLabelText('Email')).toBeNull();
  await press('Upgrade to Pro');
  expect(screen.getByRole('heading', { name: 'Upgrade' })).toBeOnTheScreen();
});

test('a collaborator can only leave, and is asked first', async () => {
  const { asked } = await open('free', me => ({ ownerId: INES.id, people: [INES, me] }));
  await openSheet();
  expect(screen.queryByRole('button', { name: /Invite|Remove|Upgrade to/ })).toBeNull();
  await press('Leave project');
  expect(asked).toEqual([]);
  await press('Leave');
  expect(asked).toEqual([['DELETE', expect.stringMatching(/^members\//), undefined]]);
});

test('others show with their cursor and card, and only then is a finger sent', async () => {
  const shared = me => ({ people: [me, INES] });
  const { presence, projectId, cardId } = await open('pro', shared);
  const send = jest.fn();
  const touch = (name, pageX) =>
    fireEvent(screen.getByTestId('canvas'), name, { nativeEvent: { pageX, pageY: 300 } });
  presence.joined(projectId, send);
  touch('touchMove', 50);
  expect(send.mock.calls).toEqual([['presence:enter', { projectId }]]);

  const peer = { id: 'a', projectId, userId: INES.id, cursor: { x: 5, y: 5 }, editingId: cardId };
  act(() => presence.heard(peer));
  expect(screen.getByLabelText('Ines is here')).toBeOnTheScreen();
  for (const mark of ['cursor', 'editing'])
    expect(screen.getByTestId(`${mark}-${INES.id}`, { hidden: true })).toHaveTextContent('Ines');
  for (const [name, x] of [['touchStart', 100], ['touchMove', 130], ['touchEnd']]) {
    touch(name, x);
    await settle(100);
  }
  const [first, second, lifted] = send.mock.calls.slice(1).map(([, { cursor }]) => cursor);
  expect([second.x - first.x, lifted]).toEqual([30, null]);

  act(() => presence.lost(peer));
  expect(screen.queryByText('Ines', { hidden: true })).toBeNull();
});
