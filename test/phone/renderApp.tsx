import { App } from '@corkloom/app/src/createApp';
import { act, render } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

export const SCREEN = { width: 390, height: 844 };

/** Lets promises, requests and the renders that they cause finish. */
export const settle = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Shows the whole app of a Client on a phone, opened by a link such as `settings` or `projects/ID`. */
export async function renderApp(client, path = 'projects') {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'],
  });
  const size = { ...SCREEN, scale: 3, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
  Linking.getInitialURL.mockResolvedValue(`corkloom://${path}`);
  render(<App services={client.services} />);
  await settle();
  await settle();
}
