import { createTapRelay, type Reminders } from '../reminders';

export function createWebReminders(): Reminders {
  const taps = createTapRelay();
  const shown = new Map<string, Notification>();
  // Safari on an iPhone has none.
  const isOffered = 'Notification' in window;

  return {
    taps,
    isAllowed: () => Promise.resolve(isOffered && Notification.permission === 'granted'),
    askPermission: async () => isOffered && (await Notification.requestPermission()) === 'granted',
    show({ id, title, body, clientId }) {
      const notification = new Notification(title, { body, tag: id, requireInteraction: true });
      notification.onclick = () => {
        window.focus();
        notification.close();
        taps.report({ clientId });
      };
      shown.set(id, notification);
      return Promise.resolve();
    },
    dismiss(ids = [...shown.keys()]) {
      for (const id of ids) {
        shown.get(id)?.close();
        shown.delete(id);
      }
      return Promise.resolve();
    },
  };
}
