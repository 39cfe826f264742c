import { weekStart } from '@bedside/contract/week';
import notifee, { RepeatFrequency, TriggerType } from '@notifee/react-native';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { isRunningInExpoGo } from 'expo';
import fc from 'fast-check';
import { cancelReminder, scheduleReminder } from './reminders';
import { nextReminder } from './remindersTime';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));

const HOUR = 3_600_000;

beforeEach(() => {
  jest.clearAllMocks();
  notifee.isChannelBlocked.mockResolvedValue(false);
});

test('in every time zone, the reminder is the next waking hour after a release', () => {
  const moments = fc.date({ min: new Date('2027'), max: new Date('2030'), noInvalidDate: true });
  for (const [seed, timeZone] of Intl.supportedValuesOf('timeZone').entries()) {
    const clock = new Intl.DateTimeFormat('en-GB', { timeZone, hour: 'numeric', hourCycle: 'h23' });
    const localHour = (moment) => Number(clock.format(moment));
    fc.assert(
      fc.property(moments, (now) => {
        const reminder = nextReminder(now, localHour);
        const hour = localHour(reminder);
        const sinceRelease = (reminder - weekStart(reminder)) / HOUR;
        const ahead = (reminder - now) / HOUR;
        return (
          hour >= 9 &&
          hour < 20 &&
          sinceRelease >= 2 &&
          sinceRelease < 16 &&
          ahead > 0 &&
          ahead < 8 * 24
        );
      }),
      { seed, numRuns: 20 },
    );
  }
});

test.each([
  ['London, early on Monday', 0, '2027-01-04T07:00Z', '2027-01-04T09:00Z'],
  ['London, as it falls due', 0, '2027-01-04T08:59:59Z', '2027-01-11T09:00Z'],
  ['Sydney', 11, '2027-01-06T12:00Z', '2027-01-11T02:00Z'],
  ['Los Angeles, on its Sunday evening', -8, '2027-01-06T12:00Z', '2027-01-11T02:00Z'],
  ['New York, on its Monday morning', -5, '2027-01-06T12:00Z', '2027-01-11T14:00Z'],
])('%s', (_, offset, now, expected) => {
  const localHour = (moment) => (moment.getUTCHours() + offset + 24) % 24;
  expect(nextReminder(new Date(now), localHour)).toEqual(new Date(expected));
});

test('schedules one weekly notification, which cancelling removes', async () => {
  expect(await scheduleReminder()).toBe('scheduled');
  const [[notification, trigger]] = notifee.createTriggerNotification.mock.calls;
  expect(validateTrigger(trigger)).toMatchObject({
    type: TriggerType.TIMESTAMP,
    repeatFrequency: RepeatFrequency.WEEKLY,
    timestamp: nextReminder(new Date()).getTime(),
  });
  expect(notification.android.channelId).toBe(notifee.createChannel.mock.calls[0][0].id);
  await cancelReminder();
  expect(notifee.cancelNotification).toHaveBeenCalledWith(notification.id);
});

test.each([
  [
    'denied',
    'the permission is refused',
    () => notifee.requestPermission.mockResolvedValueOnce({ authorizationStatus: 0 }),
  ],
  ['denied', 'its channel is off', () => notifee.isChannelBlocked.mockResolvedValue(true)],
  ['unavailable', 'the app runs in Expo Go', () => isRunningInExpoGo.mockReturnValueOnce(true)],
])('is %s when %s', async (outcome, _, arrange) => {
  arrange();
  expect(await scheduleReminder()).toBe(outcome);
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});
