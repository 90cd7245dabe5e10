import { creation, newId } from '@corkloom/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Appearance, StatusBar, StyleSheet } from 'react-native';
import { Client } from '../memory/Client';
import { MemoryDevice } from '../memory/MemoryDevice';
import { MemoryLink } from '../memory/MemoryLink';
import { MemoryServer } from '../memory/MemoryServer';
import { renderApp, settle } from './renderApp';

let server;
beforeEach(() => void (server = new MemoryServer()));

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function press(name, role = 'button') {
  await settle();
  fireEvent.press(screen.getByRole(role, { name }));
  await settle(500);
}

test('sign-in says what went wrong, and Retry goes through', async () => {
  const { email, password } = server.addUser();
  const client = await new Client(new MemoryLink(server), new MemoryDevice()).start();
  await renderApp(client);
  type('Email', email);
  type('Password', 'not the password');
  await press('Sign in');
  expect(screen.getByText('The email or password is wrong.')).toBeOnTheScreen();

  client.link.setOnline(false);
  type('Password', password);
  await press('Sign in');
  expect(screen.getByText(/cannot reach the server/)).toBeOnTheScreen();

  client.link.setOnline(true);
  await press('Retry');
  await settle();
  expect(screen.getByText('Create your first project')).toBeOnTheScreen();
});

test('a new project is saved, and opens on its canvas', async () => {
  await renderApp(await Client.signIn(server));
  await press('Start a project');
  type('Name', 'Garden');
  await press('Create');
  expect(screen.getByTestId('canvas')).toBeOnTheScreen();
  expect([...server.projects.values()]).toMatchObject([{ record: { name: 'Garden' } }]);
});

test('at the plan’s limit, New project opens Upgrade', async () => {
  const client = await Client.signIn(server);
  for (const name of ['One', 'Two', 'Three']) client.createProject(name);
  await client.sync();
  await renderApp(client);
  expect(screen.getByText('3/3 projects')).toBeOnTheScreen();
  await press('New project');
  expect(screen.getByText('More room with Pro')).toBeOnTheScreen();
  expect(screen.getByText('Limit reached')).toBeOnTheScreen();
});

test('the dark theme reaches the text, the status bar and the system’s own controls', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp(await Client.signIn(server), 'settings');
  const brightness = () =>
    parseInt(StyleSheet.flatten(screen.getByText('Dark').props.style).color.slice(1, 3), 16);
  expect(brightness()).toBeLessThan(64);
  await press('Dark', 'radio');
  expect(brightness()).toBeGreaterThan(192);
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('Settings changes to Arabic, right to left', async () => {
  await renderApp(await Client.signIn(server), 'settings');
  await press(/Language/);
  await press('العربية', 'radio');
  let node = screen.getByRole('heading', { name: 'الإعدادات' });
  while (!StyleSheet.flatten(node.props.style)?.direction) node = node.parent;
  expect(node).toHaveStyle({ direction: 'rtl' });
});

test('signing out asks first, then forgets the session', async () => {
  const client = await Client.signIn(server);
  await renderApp(client, 'settings');
  await press('Sign out');
  expect(client.device.tokens).not.toBeNull();
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await settle(500);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(client.device.tokens).toBeNull();
});

test('Not saved keeps a refused note, to copy or to retry', async () => {
  const client = await Client.signIn(server);
  const projectId = client.createProject();
  await client.sync();
  await renderApp(client, 'not-saved');
  client.link.onNextWrite(() => ({ status: 413, body: { code: 'too_large', message: '' } }));
  const note = creation('cards', newId(), { x: 0, y: 0, content: { text: 'Order bulbs' } });
  act(() => void client.write(projectId, note));
  await settle(500);
  expect(screen.getByText('It is too large for the server.')).toBeOnTheScreen();

  await press('Copy');
  expect(client.device.clipboardText).toBe('Order bulbs');
  await press('Retry');
  expect(screen.getByText('Nothing was refused')).toBeOnTheScreen();
  expect(server.projects.get(projectId).tables.cards[note.id].content.text).toBe('Order bulbs');
});
