import { isRunningInExpoGo } from 'expo';
import { t } from '../localization';
import { nextReminder } from './remindersTime';

export type ReminderOutcome = 'scheduled' | 'denied' | 'unavailable';

/** Names the notification and its Android channel. Scheduling it again replaces it. */
const ID = 'weekly-case';

/** Expo Go lacks the native module, and loading the package without it is fatal. */
function loadNotifee(): typeof import('@notifee/react-native') | null {
  return isRunningInExpoGo() ? null : require('@notifee/react-native');
}

/** Asks for permission if need be, and schedules the weekly notification. Safe to repeat. */
export async function scheduleReminder(): Promise<ReminderOutcome> {
  const library = loadNotifee();
  if (!library) return 'unavailable';
  const { default: notifee, AuthorizationStatus, RepeatFrequency, TriggerType } = library;

  const { authorizationStatus } = await notifee.requestPermission({ badge: false, carPlay: false });
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return 'denied';
  await notifee.createChannel({ id: ID, name: t('settings.reminder') });
  if (await notifee.isChannelBlocked(ID)) return 'denied';

  await notifee.createTriggerNotification(
    {
      id: ID,
      title: t('reminder.title'),
      body: t('reminder.body'),
      android: {
        channelId: ID,
        smallIcon: 'ic_launcher_monochrome',
        pressAction: { id: 'default' },
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: nextReminder(new Date()).getTime(),
      repeatFrequency: RepeatFrequency.WEEKLY,
    },
  );
  return 'scheduled';
}

export async function cancelReminder(): Promise<void> {
  await loadNotifee()?.default.cancelNotification(ID);
}
