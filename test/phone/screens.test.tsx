import { screen } from '@testing-library/react-native';
import { Client } from '../memory/Client';
import { MemoryServer } from '../memory/MemoryServer';
import { renderApp } from './renderApp';

test('a link opens its project', async () => {
  const client = await Client.signIn(new MemoryServer());
  await renderApp(client, `projects/${client.createProject('Garden')}`);
  expect(screen.getByTestId('canvas')).toBeOnTheScreen();
});
