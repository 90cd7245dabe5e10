import { preferred } from '@corkloom/app/src/store/preferencesSlice';
import { creation, newId } from '@corkloom/core';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Client } from '../memory/Client';
import { MemoryServer } from '../memory/MemoryServer';
import { renderApp, settle } from './renderApp';

test.each([
  ['ar', '30 يناير 2027', 'فبراير 2028', '29 فبراير 2028'],
  ['de', '1. Februar 2027', 'Februar 2028', '29. Februar 2028'],
  ['ja', '2027年1月31日', '2028年2月', '2028年2月29日'],
])('on an English phone, a day is chosen in %s', async (language, first, nextYear, leapDay) => {
  const client = await Client.signIn(new MemoryServer());
  const [projectId, id] = [client.createProject(), newId()];
  client.write(projectId, creation('cards', id, { kind: 'date', content: { date: '2027-02-14' } }));
  await renderApp(client, `projects/${projectId}`);
  View.prototype.measureInWindow.mockImplementation(report => report(20, 200, 44, 44));
  fireEvent.press(screen.getByLabelText('Outline'));
  await settle(200);
  fireEvent.press(screen.getByTestId(`outline-${id}`));
  act(() => void client.services.workspace.store.dispatch(preferred({ language })));
  await settle();

  fireEvent.press(screen.getByRole('button', { name: /: .*14/, expanded: false }));
  expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(first);
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('14');
  fireEvent.press(screen.getByLabelText(nextYear));
  fireEvent.press(screen.getByLabelText(leapDay));
  await settle();
  expect(client.tables(projectId).cards[id].content.date).toBe('2028-02-29');
  expect(screen.queryByRole('radio')).toBeNull();
});
