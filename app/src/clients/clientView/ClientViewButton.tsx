import type { Client } from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { usePrompts } from '../../components/Prompts';
import { useServices } from '../../services';
import { useUser } from '../../store/hooks';
import { useClientViewLock, useOwnerPrompt } from './lockContext';
import { NewPinSheet } from './NewPinSheet';

export function ClientViewButton({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation('site');
  const { workspace } = useServices();
  const { confirm } = usePrompts();
  const { email, hasPassword } = useUser();
  const lock = useClientViewLock();
  const prompt = useOwnerPrompt();
  const [isBusy, setBusy] = useState(false);
  const [askingPin, setAskingPin] = useState<{ ownerKey?: string } | null>(null);

  const enter = async (ownerKey?: string, pin?: string): Promise<void> => {
    try {
      await workspace.flush();
      await lock.enter({ clientId: client.id, email, ownerKey }, pin);
    } catch {
      await confirm({
        title: t('clientView.notOpened.title'),
        message: t('clientView.notOpened.message'),
      });
    }
  };
  const begin = async (): Promise<void> => {
    setBusy(true);
    const ownerKey = await lock.enrol(prompt);
    // With no password to fall back on, a PIN is the second way out.
    if (ownerKey && hasPassword) await enter(ownerKey);
    else setAskingPin({ ownerKey });
    setBusy(false);
  };

  return (
    <>
      <Button
        icon="eye-outline"
        label={t('clientView.name')}
        busy={isBusy}
        onPress={() => void begin()}
      />
      {askingPin && (
        <NewPinSheet
          reason={t(askingPin.ownerKey ? 'clientView.pin.asSpare' : 'clientView.pin.asOnlyWay')}
          onChoose={pin => enter(askingPin.ownerKey, pin)}
          onClose={() => setAskingPin(null)}
        />
      )}
    </>
  );
}
