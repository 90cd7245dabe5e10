// Notifee's own enums and checks of its arguments, over a model of what each system does with them.
const { Platform } = require('react-native');

const fromLibrary = file => jest.requireActual(`@notifee/react-native/dist/${file}`);
const enums = Object.assign(
  {},
  ...['Notification', 'NotificationAndroid', 'Trigger'].map(file => fromLibrary(`types/${file}`)),
);
const validateNotification = fromLibrary('validators/validateNotification').default;
const validateTrigger = fromLibrary('validators/validateTrigger').default;
const { AlarmType, AndroidNotificationSetting, AuthorizationStatus, EventType } = enums;

const INEXACT = [AlarmType.SET, AlarmType.SET_AND_ALLOW_WHILE_IDLE];
const INEXACT_DELAY_MS = 10 * 60_000;
const isAndroid = Platform.OS === 'android';

const system = {
  reset() {
    system.waiting?.forEach(clearTimeout);
    Object.assign(system, {
      /** What the person says when asked, and has said so far. */
      wouldAllow: true,
      allows: undefined,
      allowsExactAlarms: true,
      channels: new Set(),
      waiting: new Map(),
      tray: new Map(),
      listener: undefined,
      launchedBy: null,
    });
  },

  tap(id) {
    const notification = system.tray.get(id);
    system.tray.delete(id);
    if (isAndroid && notification.android.pressAction?.id !== 'default') return;
    if (system.listener) system.listener({ type: EventType.PRESS, detail: { notification } });
    else system.launchedBy = { notification };
  },
};
system.reset();

function display(notification) {
  if (system.allows && (!isAndroid || system.channels.has(notification.android.channelId)))
    system.tray.set(notification.id, notification);
}

function withdraw(id) {
  clearTimeout(system.waiting.get(id));
  system.waiting.delete(id);
}

function takeLaunch() {
  const { launchedBy } = system;
  system.launchedBy = null;
  return launchedBy;
}

function settings() {
  const { AUTHORIZED, DENIED, NOT_DETERMINED } = AuthorizationStatus;
  const refused = system.allows === undefined && !isAndroid ? NOT_DETERMINED : DENIED;
  const alarm =
    AndroidNotificationSetting[isAndroid && !system.allowsExactAlarms ? 'DISABLED' : 'ENABLED'];
  return { authorizationStatus: system.allows ? AUTHORIZED : refused, android: { alarm } };
}

const notifee = {
  getNotificationSettings: async () => settings(),
  async requestPermission() {
    system.allows ??= system.wouldAllow;
    return settings();
  },
  openNotificationSettings: jest.fn(),
  createChannel: async ({ id }) => system.channels.add(id),
  isChannelBlocked: async () => false,
  displayNotification: async notification => display(validateNotification(notification)),
  cancelDisplayedNotifications: async (ids = [...system.tray.keys()]) =>
    ids.forEach(id => system.tray.delete(id)),
  getTriggerNotificationIds: async () => [...system.waiting.keys()],
  cancelTriggerNotification: async id => withdraw(id),

  async createTriggerNotification(wanted, trigger) {
    const notification = validateNotification(wanted);
    const { timestamp, alarmManager } = validateTrigger(trigger);
    withdraw(notification.id);
    if (system.waiting.size >= (isAndroid ? 50 : 64)) throw new Error('Too many triggers');
    const isInexact = isAndroid && INEXACT.includes(alarmManager.type);
    const isDropped = isAndroid && !isInexact && !system.allowsExactAlarms;
    const ring = () => {
      withdraw(notification.id);
      display(notification);
    };
    const delay = timestamp - Date.now() + (isInexact ? INEXACT_DELAY_MS : 0);
    system.waiting.set(notification.id, isDropped ? undefined : setTimeout(ring, delay));
  },

  onForegroundEvent(listener) {
    system.listener = listener;
    if (!isAndroid && system.launchedBy) listener({ type: EventType.PRESS, detail: takeLaunch() });
  },
  onBackgroundEvent: () => undefined,
  getInitialNotification: async () => (isAndroid ? takeLaunch() : null),
};

module.exports = { ...enums, __esModule: true, default: notifee, system };
