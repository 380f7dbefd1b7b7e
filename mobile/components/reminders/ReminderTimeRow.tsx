import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '@/components/ui';
import { formatTimeOfDay, setTimeOfDay } from '@/domain/reminders';
import { useServices } from '@/state/services';

/** The picker edits a Date. This day has no daylight saving transition, so every time exists on it. */
const REFERENCE_DATE = new Date(2025, 0, 15);

interface ReminderTimeRowProps {
  /** HH:mm. */
  value: string;
  onChange(value: string): void;
}

export function ReminderTimeRow({ value, onChange }: ReminderTimeRowProps): ReactElement {
  const { DateTimeInput } = useServices().controls;
  return (
    <ListGroup>
      <ListRow title="Time">
        <DateTimeInput
          mode="time"
          label="Time"
          value={setTimeOfDay(REFERENCE_DATE, value)}
          onChange={(date) => onChange(formatTimeOfDay(date))}
        />
      </ListRow>
    </ListGroup>
  );
}
