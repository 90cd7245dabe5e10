import { deletion, newId, update } from '@corkloom/core';
import notifee, { system } from '@notifee/react-native';
import { act, screen, within } from '@testing-library/react-native';
import { TimeField } from '@corkloom/app/src/components/TimeField';
import { Linking, Platform } from 'react-native';
import { settle } from './renderApp';
import { MINUTE, press, SitePhone, type } from './sitePhone';

let site;
beforeEach(async () => void (site = await SitePhone.create()));

const inMinutes = minutes => new Date(Date.now() + minutes * MINUTE).toISOString();
const visit = (minutes, id = newId(), summary = 'Call back') =>
  site.creation('visits', { summary, followUpAt: inMinutes(minutes) }, id);
const rung = () => [...system.tray.keys()];

async function openAllowed(tab = undefined) {
  system.allows = true;
  await site.open(tab);
}

test('a follow-up two minutes ahead rings with the app closed, and its tap opens the client', async () => {
  await site.open('visits');
  jest.setSystemTime(new Date().setHours(34, 0, 0, 0));
  await press('Log a visit');
  type('Summary', 'Confirm <b> colours');
  const chooseTime = time =>
    act(async () => screen.UNSAFE_getAllByType(TimeField)[1].props.onChange(time));
  await chooseTime('09:59');
  await press('Save');
  expect(screen.getByText(/in the past/)).toBeOnTheScreen();
  await chooseTime('10:02');
  await press('Save');

  const [{ id, reminderId }] = site.records('visits');
  await site.restart({
    async whileClosed() {
      expect(rung()).toEqual([]);
      await settle(2 * MINUTE);
      expect(system.tray.get(reminderId)).toMatchObject({
        title: expect.stringContaining('Harbour Café'),
        body: Platform.select({ ios: 'Confirm <b> colours', android: 'Confirm &lt;b&gt; colours' }),
      });
      system.tap(id);
    },
  });
  expect(screen.getByRole('heading', { name: 'Harbour Café' })).toBeOnTheScreen();
  expect(rung()).toEqual([]);
});

test('with permission denied, a banner says so and the follow-up is listed', async () => {
  system.wouldAllow = false;
  await site.open('visits');
  await press('Log a visit');
  type('Summary', 'Confirm colours');
  await press('Tomorrow');
  await press('Save');
  expect(screen.getByText(/Reminders are off/)).toBeOnTheScreen();
  expect(
    within(screen.getByLabelText('Due follow-ups')).getByText('Confirm colours'),
  ).toBeOnTheScreen();

  await press('Turn on');
  expect(
    Platform.select({ ios: Linking.openSettings, android: notifee.openNotificationSettings }),
  ).toHaveBeenCalled();
  system.allows = true;
  await act(async () => site.device.emit('wake'));
  await settle();
  expect(screen.queryByText(/Reminders are off/)).toBeNull();
  expect(system.waiting.size).toBe(1);
});

test('reminders follow what another device sets, moves, finishes and deletes', async () => {
  await openAllowed();
  const [moved, finished, deleted] = [newId(), newId(), newId()];
  await site.writeElsewhere(...[moved, finished, deleted].map(id => visit(2, id)));
  expect(system.waiting.size).toBe(3);
  await site.writeElsewhere(
    update('visits', moved, { followUpAt: inMinutes(6) }),
    update('visits', finished, { followedUp: true }),
    deletion('visits', deleted),
  );
  await settle(3 * MINUTE);
  expect(rung()).toEqual([]);
  await settle(4 * MINUTE);
  expect(rung()).toEqual([moved]);
  await act(async () => system.tap(moved));
  expect(screen.getByRole('heading', { name: 'Harbour Café' })).toBeOnTheScreen();
});

test('one that fell due meanwhile rings once, many ring as one, and signing out clears all', async () => {
  await openAllowed();
  const id = newId();
  await site.writeElsewhere(visit(-30, id));
  expect(rung()).toEqual([id]);
  await site.restart({ whileClosed: () => system.tray.clear() });
  expect(rung()).toEqual([]);

  const many = Array.from({ length: 80 }, (_, position) => visit(position * 10 - 95));
  await site.writeElsewhere(...many);
  expect([...system.tray.values()]).toMatchObject([{ title: '10 follow-ups are due' }]);
  expect([...system.waiting.keys()]).toEqual(many.slice(10, 60).map(operation => operation.id));

  await act(() => site.app.workspace.signOut());
  await settle();
  expect([...rung(), ...system.waiting.keys()]).toEqual([]);
});

test('where exact alarms are denied it rings all the same, and on time if the app is open', async () => {
  system.allowsExactAlarms = false;
  await openAllowed();
  const [first, second] = [newId(), newId()];
  await site.writeElsewhere(visit(2, first), visit(10, second));
  for (let minute = 0; minute < 3; minute += 1) await settle(MINUTE);
  expect(rung()).toEqual([first]);
  screen.unmount();
  await settle(60 * MINUTE);
  expect(rung()).toEqual([first, second]);
});
