import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { set } from 'date-fns/set';
import { setDay } from 'date-fns/setDay';
import type { Preferences } from './preferences';

export type ReminderSetting = Omit<Preferences['reminder'], 'notificationIds'>;

/** A setting that is turned on. */
export interface ReminderSchedule extends ReminderSetting {
  mode: 'daily' | 'weekly';
}

export const REMINDER_TEXT = 'Time for a reflection';

/** Indexed by `weekday`. */
export const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export function isReminderEnabled(setting: ReminderSetting): setting is ReminderSchedule {
  return setting.mode !== 'off';
}

/** Parses HH:mm. */
export function parseTimeOfDay(time: string): { hour: number; minute: number } {
  const [hour, minute] = time.split(':').map(Number);
  return { hour, minute };
}

export function formatTimeOfDay(date: Date): string {
  return format(date, 'HH:mm');
}

export function setTimeOfDay(date: Date, time: string): Date {
  const { hour, minute } = parseTimeOfDay(time);
  return set(date, { hours: hour, minutes: minute, seconds: 0, milliseconds: 0 });
}

/** Returns the first occurrence after `now`, in the device's time zone. */
export function getNextReminderDate({ mode, weekday, time }: ReminderSchedule, now: Date): Date {
  const day = mode === 'daily' ? now : setDay(now, weekday);
  const occurrence = setTimeOfDay(day, time);
  if (occurrence > now) return occurrence;
  return setTimeOfDay(addDays(day, mode === 'daily' ? 1 : 7), time);
}

/** Examples: "Today, 21:30", "Tomorrow, 08:00", "Wed 13 Jan, 08:00". */
export function formatNextReminder(schedule: ReminderSchedule, now: Date): string {
  const date = getNextReminderDate(schedule, now);
  const dayLabel = ['Today', 'Tomorrow'][differenceInCalendarDays(date, now)] ?? format(date, 'EEE d MMM');
  return `${dayLabel}, ${formatTimeOfDay(date)}`;
}

/** Examples: "Off", "Daily, 08:00", "Sundays, 08:00". */
export function formatReminderSetting({ mode, weekday, time }: ReminderSetting): string {
  if (mode === 'off') return 'Off';
  return mode === 'daily' ? `Daily, ${time}` : `${WEEKDAY_NAMES[weekday]}s, ${time}`;
}
