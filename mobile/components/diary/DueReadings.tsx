import { useState, type ReactElement } from 'react';
import { Button, FieldError, ListGroup, LoadErrorNotice, Section } from '@/components/ui';
import type { Reading } from '@/domain/reading';
import { useDueReadingsQuery } from '@/state/diary';
import { useUpdateReading } from '@/state/readings';
import { DueReadingRow } from './DueReadingRow';

const INITIAL_ROW_LIMIT = 2;
const ROW_LIMIT_INCREMENT = 10;
const DOUBLE_TAP_INTERVAL_MS = 400;

/** The readings whose review date has come. Renders nothing if there are none. */
export function DueReadings(): ReactElement | null {
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  const query = useDueReadingsQuery(rowLimit);
  const update = useUpdateReading();

  function dismissReading(reading: Reading): void {
    // The next row moves under the finger, so a double tap would dismiss that one too.
    if (Date.now() - update.submittedAt < DOUBLE_TAP_INTERVAL_MS) return;
    update.mutate({ reading, changes: { reviewDate: null } });
  }

  if (query.isError)
    return <LoadErrorNotice title="Couldn’t load the readings to look back on" onRetry={query.refetch} />;
  if (!query.data || query.data.totalCount === 0) return null;

  const { dueReadings, totalCount } = query.data;
  const hasMore = totalCount > dueReadings.length;
  return (
    <Section title="Time to look back" status={hasMore ? `${dueReadings.length} of ${totalCount}` : undefined}>
      <ListGroup>
        {dueReadings.map((reading) => (
          <DueReadingRow key={reading.id} reading={reading} onDismiss={dismissReading} />
        ))}
        {hasMore && (
          <Button label="Show more" variant="plain" onPress={() => setRowLimit(rowLimit + ROW_LIMIT_INCREMENT)} />
        )}
      </ListGroup>
      {update.isError && <FieldError message="Couldn’t dismiss that reading. Try again." />}
    </Section>
  );
}
