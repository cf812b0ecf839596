export interface Reminder {
  /** The tournament's. Scheduling an id again replaces its reminder. */
  id: string;
  title: string;
  body: string;
  /** By the phone's clock. */
  at: number;
}

export interface Notifier {
  hasPermission(): Promise<boolean>;
  /** `purpose` names these notifications in the system's settings. */
  requestPermission(purpose: string): Promise<boolean>;
  /** The token for a push service. Null, as reminders are scheduled on the device. */
  registerToken(): Promise<string | null>;
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  scheduledIds(): Promise<string[]>;
  /** Tells which reminder was tapped, and gives the way to stop. */
  onOpen(listener: (id: string) => void): () => void;
}

/** Leaves exactly these reminders scheduled. */
export async function keepOnly(notifier: Notifier, wanted: Reminder[]): Promise<void> {
  for (const id of await notifier.scheduledIds())
    if (!wanted.some((reminder) => reminder.id === id)) await notifier.cancelReminder(id);
  for (const reminder of wanted) await notifier.scheduleReminder(reminder);
}
