import { preferred } from '@corkloom/app/src/store/preferencesSlice';
import { CARD_KIND_NAMES, creation, localDay, newId } from '@corkloom/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Linking, Platform, TextInput, View } from 'react-native';
import { Client } from '../memory/Client';
import { MemoryServer } from '../memory/MemoryServer';
import { renderApp, settle } from './renderApp';

/** Shows one card in the outline, where it is edited as on the canvas. */
async function showCard(kind, content) {
  const client = await Client.signIn(new MemoryServer());
  const [projectId, id] = [client.createProject(), newId()];
  client.write(projectId, creation('cards', id, { kind, content }));
  await renderApp(client, `projects/${projectId}`);
  View.prototype.measureInWindow.mockImplementation(report => report(20, 200, 44, 44));
  fireEvent.press(screen.getByLabelText('Outline'));
  await settle(200);
  const row = screen.getByTestId(`outline-${id}`);
  return {
    client,
    card: within(row),
    edit: () => fireEvent.press(row),
    saved: () => client.tables(projectId).cards[id].content,
  };
}

test.each(CARD_KIND_NAMES.filter(kind => kind !== 'image' && kind !== 'file'))(
  'an empty %s takes typing',
  async kind => {
    const { card, edit, saved } = await showCard(kind, {});
    edit();
    fireEvent.changeText(card.UNSAFE_getAllByType(TextInput)[0], 'Orchard');
    expect(JSON.stringify(saved())).toContain('Orchard');
  },
);

test('the return key adds a checklist row, and Backspace removes a blank one', async () => {
  const { card, edit, saved } = await showCard('checklist', { items: [{ text: 'Tent' }] });
  edit();
  fireEvent(card.getByDisplayValue('Tent'), 'submitEditing');
  expect(saved().items).toHaveLength(2);
  fireEvent(card.getAllByDisplayValue('').at(-1), 'keyPress', {
    nativeEvent: { key: 'Backspace' },
  });
  expect(saved().items).toMatchObject([{ text: 'Tent' }]);
});

test.each([
  [1, 'tomorrow', '明日'],
  [-1, 'yesterday', '昨日'],
  [2, 'in 2 days', '2日後'],
])('a date that is %d days ahead reads “%s”', async (days, english, japanese) => {
  const date = new Date();
  const { client } = await showCard('date', {
    date: localDay(date.setDate(date.getDate() + days)),
  });
  expect(screen.getAllByText(english)).not.toEqual([]);
  act(() => void client.workspace.store.dispatch(preferred({ language: 'ja' })));
  expect(await screen.findAllByText(japanese)).not.toEqual([]);
});

test('a link in a note says so when no app opens it', async () => {
  const { card } = await showCard('note', { text: '- **Ring** [Ines](tel:+44123456)' });
  Linking.openURL.mockRejectedValueOnce(new Error('No handler'));
  fireEvent.press(card.getByRole('link'), { preventDefault() {} });
  await settle();
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+44123456');
  expect(screen.getByText('No app on this device can open that.')).toBeOnTheScreen();
});

test.each([
  ['Date', { date: '2027-03-01', time: null }],
  ['Time', { date: '2027-02-14', time: '23:45' }],
])('the %s field stores what the phone’s picker gives, in local time', async (label, content) => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  const { card, edit, saved } = await showCard('date', { date: '2027-02-14' });
  edit();
  fireEvent.press(card.getByRole('button', { name: new RegExp(`^${label}`) }));
  const picker =
    Platform.OS === 'android'
      ? open.mock.lastCall[0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  expect(picker.mode).toBe(label.toLowerCase());
  expect(picker).toMatchObject(
    Platform.select({
      ios: { locale: 'en' },
      android: { is24Hour: true, negativeButton: { label: 'Cancel' } },
    }),
  );
  act(() => picker.onValueChange({}, new Date(2027, 2, 1, 23, 45)));
  expect(saved()).toMatchObject(content);
});
