import { TimerWatcher } from '@corkloom/app/src/canvas/cards/TimerWatcher';
import { PromptsProvider } from '@corkloom/app/src/components/Prompts';
import { ENGLISH } from '@corkloom/app/src/i18n/i18n';
import { ServicesContext } from '@corkloom/app/src/services';
import { creation, newId } from '@corkloom/core';
import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Client } from '../memory/Client';
import { MemoryServer } from '../memory/MemoryServer';
import { settle } from './renderApp';

test('a countdown that nobody sees signals its end once', async () => {
  const client = await Client.signIn(new MemoryServer());
  const projectId = client.createProject();
  const addTimer = content =>
    client.write(projectId, creation('cards', newId(), { kind: 'timer', content }));
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] });
  addTimer({ label: 'Long over', startedAt: 1 });
  render(
    <I18nextProvider i18n={ENGLISH}>
      <PromptsProvider>
        <ServicesContext value={client.services}>
          <TimerWatcher />
        </ServicesContext>
      </PromptsProvider>
    </I18nextProvider>,
  );
  addTimer({ label: 'Speeches', seconds: 90, startedAt: Date.now() });
  addTimer({ label: 'Paused', seconds: 5, elapsedMs: 1000 });
  addTimer({ mode: 'stopwatch', seconds: 5, startedAt: Date.now() });

  await settle(89_000);
  expect(client.device.hapticCues).toEqual([]);
  await settle(1_000);
  expect(screen.getByText(/Time’s up: .Speeches.$/)).toBeOnTheScreen();
  addTimer({});
  await settle(70_000);
  expect(client.device.hapticCues).toEqual(['complete']);
  jest.useRealTimers();
});
