import { createTapRelay, type Reminders, type ReminderTap } from '../reminders';

export function createWebReminders(): Reminders {
  const taps = createTapRelay();
  const shownByPage = new Set<Notification>();
  // Safari on an iPhone has none.
  const isOffered = 'Notification' in window;
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;

  workers?.addEventListener('message', ({ data }: MessageEvent<{ tap?: ReminderTap }>) => {
    if (data.tap) taps.report(data.tap);
  });

  return {
    taps,
    isAllowed: () => Promise.resolve(isOffered && Notification.permission === 'granted'),
    askPermission: async () => isOffered && (await Notification.requestPermission()) === 'granted',
    async show({ id, title, body, clientId }) {
      const options = { body, tag: id, data: { clientId }, requireInteraction: true };
      // In Chrome on Android only a service worker may show one.
      const registration = await workers?.getRegistration();
      if (registration?.active) return registration.showNotification(title, options);

      const notification = new Notification(title, options);
      notification.onclick = () => {
        window.focus();
        notification.close();
        taps.report({ clientId });
      };
      notification.onclose = () => shownByPage.delete(notification);
      shownByPage.add(notification);
    },
    async dismiss(ids) {
      if (!isOffered) return;
      const registration = await workers?.getRegistration();
      for (const shown of [...shownByPage, ...((await registration?.getNotifications()) ?? [])])
        if (!ids || ids.includes(shown.tag)) shown.close();
    },
  };
}
