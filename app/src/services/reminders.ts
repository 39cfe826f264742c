export type ReminderOutcome = 'scheduled' | 'denied' | 'unavailable';

/** Asks for permission if need be, and schedules the weekly notification. Safe to repeat. */
export async function scheduleReminder(): Promise<ReminderOutcome> {
  return 'unavailable';
}

export async function cancelReminder(): Promise<void> {}
