import { LINKING } from '@corkloom/app/src/navigation/routes';
import { CLIENT_RECORDS } from '@corkloom/app/src/store/recordsSlice';
import { creation, newId, startingColumns } from '@corkloom/core';
import { screen } from '@testing-library/react-native';
import { Client } from '../memory/Client';
import { MemoryDevice } from '../memory/MemoryDevice';
import { MemoryLink } from '../memory/MemoryLink';
import { PhoneCanvas } from './PhoneCanvas';
import { renderApp, settle } from './renderApp';
import { press, SitePhone } from './sitePhone';

const [canvasId, boardId, cardId] = [newId(), newId(), newId()];
let site;

/** By route: its links, and words that each then shows. */
const SCREENS = {
  Projects: [[() => 'projects', '2/3 projects']],
  Project: [
    [() => `projects/${canvasId}`, 'Start with one card'],
    [() => `projects/${boardId}`, 'Order paint'],
  ],
  WorkCard: [[() => `projects/${boardId}/cards/${cardId}`, 'Checklist']],
  Today: [[() => 'today', 'Overdue payments']],
  Firms: [[() => 'firms', '1/3 firms']],
  Firm: [[() => `firms/${site.records('firms')[0].id}`, '1/10 clients']],
  Client: [[() => `clients/${site.clientId}`, 'Total owed']],
  NotSaved: [[() => 'not-saved', 'Nothing was refused']],
  Settings: [[() => 'settings', 'Delete account']],
  Upgrade: [[() => 'upgrade', 'More room with Pro']],
};

const CLIENT_TABS = {
  Contacts: 'Add a phone number or email',
  Promises: 'No promises yet',
  Payments: 'Menu design',
  Visits: 'No visits yet',
  Photos: 'No photos yet',
  Agreements: 'No agreements yet',
  Notes: 'Private notes',
};

beforeEach(async () => {
  site = await SitePhone.create();
  const columns = startingColumns('en');
  const payment = {
    description: 'Menu design',
    amount: 65_000,
    currency: 'GBP',
    dueAt: '2020-01-01',
  };
  site.app.write(CLIENT_RECORDS, site.creation('payments', payment));
  site.app.write(canvasId, creation('projects', canvasId, { name: 'Garden' }));
  site.app.write(
    boardId,
    creation('projects', boardId, { name: 'Studio', kind: 'board', blank: true }),
  );
  site.app.write(
    boardId,
    ...columns,
    creation('work-cards', cardId, { title: 'Order paint', columnId: columns[0].id }),
  );
  await site.app.sync();
});

test('no route of the navigator is left out here, or lacks a link', async () => {
  await renderApp(site.app);
  const [navigator] = screen.UNSAFE_root.findAll(({ props }) => !!props.state?.routeNames);
  const routes = navigator.props.state.routeNames.toSorted();
  expect(Object.keys(SCREENS).sort()).toEqual(routes);
  expect(Object.keys(LINKING.config.screens).sort()).toEqual(routes);
});

test.each(Object.entries(SCREENS))('%s renders', async (_route, links) => {
  for (const [link, words] of links) {
    await renderApp(site.app, link());
    await settle(500);
    expect(screen.getAllByText(words)).not.toHaveLength(0);
    screen.unmount();
  }
});

test('each tab of a client renders, and so does Client view', async () => {
  await site.open('contacts');
  expect(screen.getAllByRole('tab')).toHaveLength(Object.keys(CLIENT_TABS).length);
  for (const [tab, words] of Object.entries(CLIENT_TABS)) {
    await press(tab, 'tab');
    expect(screen.getByText(words, { includeHiddenElements: true })).toBeOnTheScreen();
  }
  await press('Client view');
  expect(await screen.findByText('Hold to leave')).toBeOnTheScreen();
  expect(screen.getByText('Harbour Café')).toBeOnTheScreen();
});

test('sign-in renders, with sign-up and the password reset', async () => {
  await renderApp(await new Client(new MemoryLink(site.server), new MemoryDevice()).start());
  for (const [link, heading] of [
    ['Create an account', 'Create an account'],
    ['Forgot password?', 'Choose a new password'],
  ]) {
    await press(link);
    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
    await press('Back to sign-in');
  }
});

test('a card’s text follows the system’s size in the outline, and never on the canvas', async () => {
  await PhoneCanvas.open([{ x: 0, y: 0, content: { text: 'Soil' } }]);
  const scalingOf = text =>
    'allowFontScaling' in text.props ? text.props : scalingOf(text.parent);
  expect(scalingOf(screen.getByText('Soil')).allowFontScaling).toBe(false);
  await press('Outline');
  const { allowFontScaling, maxFontSizeMultiplier } = scalingOf(screen.getByText('Soil'));
  expect([allowFontScaling, maxFontSizeMultiplier]).toEqual([true, 2]);
});
