import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { usePrompts } from '../../components/Prompts';
import { useServices } from '../../services';
import { useReminderPermission } from './RemindersProvider';

export function RemindersOffNotice(): ReactElement | null {
  const { t } = useTranslation('site');
  const { reminders } = useServices().device;
  const { confirm } = usePrompts();
  const { isOff, ask } = useReminderPermission();
  if (!isOff) return null;

  const turnOn = async (): Promise<void> => {
    if (await ask()) return;
    if (reminders.openSettings) await reminders.openSettings();
    else
      await confirm({
        title: t('reminders.blocked.title'),
        message: t('reminders.blocked.message'),
      });
  };
  return (
    <Notice
      tone="plain"
      icon="bell-off-outline"
      message={t('reminders.off')}
      action={{ label: t('reminders.turnOn'), onPress: () => void turnOn() }}
    />
  );
}
