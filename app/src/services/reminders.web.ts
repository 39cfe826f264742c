import type { ReminderOutcome } from './reminders';

/** A closed page can be woken only by a push service, and Bedside uses none. */
export async function scheduleReminder(): Promise<ReminderOutcome> {
  return 'unavailable';
}

export async function cancelReminder(): Promise<void> {}
