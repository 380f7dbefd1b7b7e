// Date pickers work in the device's time zone. These conversions let them edit a time in another zone.
import { UTCDate } from '@date-fns/utc';
import { subMinutes } from 'date-fns/subMinutes';
import { transpose } from 'date-fns/transpose';
import { toLocalDate, type ReadingTime } from './dates';

/** Returns the date that shows, in the device's zone, the local date and time of `time`. */
export function toPickerDate(time: ReadingTime): Date {
  return transpose(toLocalDate(time), new Date(0));
}

/** Returns the timestamp at which a clock at `utcOffsetMinutes` shows the date and time of `pickerDate`. */
export function fromPickerDate(pickerDate: Date, utcOffsetMinutes: number): string {
  return subMinutes(transpose(pickerDate, UTCDate), utcOffsetMinutes).toISOString();
}
