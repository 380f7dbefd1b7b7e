import { format } from 'date-fns/format';

/** Example: "sixfold-backup-2027-01-09". */
export function formatBaseName(subject: 'backup' | 'journal' | 'reading', date: Date): string {
  return `sixfold-${subject}-${format(date, 'yyyy-MM-dd')}`;
}
