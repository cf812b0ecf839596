import type { Notifier, Reminder } from './reminder';

const supported = 'Notification' in globalThis;
const timers = new Map<string, ReturnType<typeof setTimeout>>();
let opened: ((id: string) => void) | undefined;

async function show({ id, title, body }: Reminder): Promise<void> {
  timers.delete(id);
  try {
    new Notification(title, { body, tag: id }).onclick = () => {
      window.focus();
      opened?.(id);
    };
  } catch {
    // Chrome on Android shows notifications only through a service worker.
    await (await navigator.serviceWorker.ready).showNotification(title, { body, tag: id });
  }
}

/** A browser cannot schedule a notification, so these are timers and last while the page is open. */
export const notifier: Notifier = {
  hasPermission: async () => supported && Notification.permission === 'granted',
  requestPermission: async () =>
    supported && (await Notification.requestPermission()) === 'granted',
  registerToken: async () => null,
  async scheduleReminder(reminder) {
    clearTimeout(timers.get(reminder.id));
    timers.set(
      reminder.id,
      setTimeout(() => void show(reminder), reminder.at - Date.now()),
    );
  },
  async cancelReminder(id) {
    clearTimeout(timers.get(id));
    timers.delete(id);
  },
  scheduledIds: async () => [...timers.keys()],
  onOpen(listener) {
    opened = listener;
    return () => (opened = undefined);
  },
};
