import './withoutBuiltIns';
import '@corkloom/app/phone/polyfills';
import { preferred } from '@corkloom/app/src/store/preferencesSlice';
import { newId } from '@corkloom/core';
import { graphlib, layout } from '@dagrejs/dagre';
import { screen } from '@testing-library/react-native';
import { randomBytes } from 'node:crypto';
import { NativeModules } from 'react-native';
import { Client } from '../memory/Client';
import { MemoryServer } from '../memory/MemoryServer';
import { renderApp, settle } from './renderApp';

const getRandomBase64 = jest.fn(length => randomBytes(length).toString('base64'));
NativeModules.RNGetRandomValues = { getRandomBase64 };
globalThis.RN$Bridgeless = true;

test('ids come from the system’s random numbers', () => {
  expect(newId()).not.toBe(newId());
  expect(getRandomBase64).toHaveBeenCalled();
});

test.each([
  [2, 'تغييران'],
  [3, '3 تغييرات'],
  [11, '11 تغييرًا'],
])('Arabic has the plural form for %i', async (count, wording) => {
  const server = new MemoryServer();
  const client = await Client.signIn(server, server.addUser({ plan: 'pro', locale: 'ar' }));
  client.workspace.store.dispatch(preferred({ language: 'ar' }));
  await client.setOnline(false);
  for (let made = 0; made < count; made += 1) client.createProject();
  await renderApp(client);
  await settle(3000);
  expect(screen.getByText(`غير متصل · ${wording} بالانتظار`)).toBeOnTheScreen();
});

test('the layout behind Tidy runs', () => {
  const graph = new graphlib.Graph().setGraph({});
  for (const id of ['from', 'to']) graph.setNode(id, { width: 10, height: 10 });
  graph.setEdge('from', 'to', {});
  layout(graph);
  expect(graph.node('to').y).toBeGreaterThan(graph.node('from').y);
});
