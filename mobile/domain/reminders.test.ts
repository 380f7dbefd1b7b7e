import { TEST_NOW } from '@/test/readings';
import { formatNextReminder, formatReminderSetting, getNextReminderDate } from './reminders';

test.each([
  ['daily', 0, '21:30', 'Today, 21:30'],
  ['daily', 0, '08:00', 'Tomorrow, 08:00'],
  ['daily', 0, '10:00', 'Tomorrow, 10:00'],
  ['daily', 0, '00:00', 'Tomorrow, 00:00'],
  ['weekly', 6, '10:01', 'Today, 10:01'],
  ['weekly', 0, '08:00', 'Tomorrow, 08:00'],
  ['weekly', 3, '08:00', 'Wed 13 Jan, 08:00'],
  ['weekly', 6, '08:00', 'Sat 16 Jan, 08:00'],
] as const)(
  'on Saturday at 10:00, a %s reminder with weekday %i at %s is next due "%s"',
  (mode, weekday, time, expected) => {
    expect(formatNextReminder({ mode, weekday, time }, TEST_NOW)).toBe(expected);
  },
);

test('keeps the local time across the start of daylight saving time', () => {
  const nextDate = getNextReminderDate(
    { mode: 'daily', weekday: 0, time: '08:00' },
    new Date('2027-03-13T09:00-05:00'),
  );

  expect(nextDate).toEqual(new Date('2027-03-14T08:00-04:00'));
});

test.each([
  ['off', 'Off'],
  ['daily', 'Daily, 08:00'],
  ['weekly', 'Sundays, 08:00'],
] as const)('summarizes the mode %s as "%s"', (mode, expected) => {
  expect(formatReminderSetting({ mode, weekday: 0, time: '08:00' })).toBe(expected);
});
