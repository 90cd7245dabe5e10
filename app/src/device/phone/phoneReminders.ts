import { isEqual } from '@corkloom/core';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { htmlEscape } from 'escape-goat';
import { Linking, Platform } from 'react-native';
import { createTapRelay, type Reminder, type Reminders } from '../reminders';

const channelId = 'follow-ups';

function allows({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function prepare({ id, title, body, category, clientId }: Reminder): Promise<Notification> {
  await notifee.createChannel({
    id: channelId,
    name: category,
    importance: AndroidImportance.HIGH,
  });
  // Android reads both as HTML.
  const asText = (words: string): string => (Platform.OS === 'android' ? htmlEscape(words) : words);
  return {
    id,
    title: asText(title),
    body: asText(body),
    data: clientId ? { clientId } : {},
    android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
  };
}

/** Without the permission, Android sets no exact alarm and reports nothing. */
async function bestAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

/** To be called as the app loads: iOS hands over the tap that started it only in the first second. */
export function createPhoneReminders(): Reminders {
  const taps = createTapRelay();
  const reportTap = ({ data }: Notification = {}): void =>
    taps.report({ clientId: data?.clientId as string | undefined });
  const hear = ({ type, detail }: Event): void => {
    if (type === EventType.PRESS) reportTap(detail.notification);
  };
  notifee.onForegroundEvent(hear);
  notifee.onBackgroundEvent(event => Promise.resolve(hear(event)));
  if (Platform.OS === 'android')
    void notifee.getInitialNotification().then(first => first && reportTap(first.notification));

  // Not taken from Notifee's list, which outlives the alarms when Android force-stops the app.
  const armed = new Map<string, unknown>();

  return {
    taps,
    isAllowed: async () =>
      allows(await notifee.getNotificationSettings()) &&
      !(await notifee.isChannelBlocked(channelId)),
    askPermission: async () =>
      allows(await notifee.requestPermission()) && !(await notifee.isChannelBlocked(channelId)),
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    show: async reminder => void (await notifee.displayNotification(await prepare(reminder))),
    dismiss: ids => notifee.cancelDisplayedNotifications(ids),

    async schedule(reminders) {
      const waiting = await notifee.getTriggerNotificationIds();
      const withdrawn = waiting.filter(id => !reminders.some(reminder => reminder.id === id));
      for (const id of withdrawn) await notifee.cancelTriggerNotification(id);

      const type = await bestAlarmType();
      for (const reminder of reminders) {
        const { id, at: timestamp } = reminder;
        // iOS keeps a time on the clock, which means another moment after a journey.
        const setting = [reminder, type, new Date(timestamp).getTimezoneOffset()];
        if (waiting.includes(id) && isEqual(armed.get(id), setting)) continue;
        await notifee.createTriggerNotification(await prepare(reminder), {
          type: TriggerType.TIMESTAMP,
          timestamp,
          alarmManager: { type },
        });
        armed.set(id, setting);
      }
      return withdrawn;
    },
  };
}
