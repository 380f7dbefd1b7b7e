import { add } from 'date-fns/add';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { formatIsoDay } from './dates';

const PRESET_INTERVALS = [
  { label: 'In a week', duration: { weeks: 1 } },
  { label: 'In a month', duration: { months: 1 } },
  { label: 'In three months', duration: { months: 3 } },
];

export function listReviewPresets(now: Date): { label: string; reviewDate: string }[] {
  return PRESET_INTERVALS.map(({ label, duration }) => ({ label, reviewDate: formatIsoDay(add(now, duration)) }));
}

/** Examples: "Tue 9 Feb", "9 Feb 2028". */
export function formatReviewDate(reviewDate: string, now: Date): string {
  const date = parseISO(reviewDate);
  return format(date, isSameYear(date, now) ? 'EEE d MMM' : 'd MMM yyyy');
}
