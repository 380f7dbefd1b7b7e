import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import {
  Button,
  FieldError,
  Introduction,
  ListGroup,
  ListRow,
  NoResults,
  QueryFallback,
  Screen,
  ScrollScreen,
  Section,
} from '@/components/ui';
import { formatIsoDay } from '@/domain/dates';
import {
  countReadingsInRange,
  formatDayRange,
  getPdfRangeError,
  splitIntoPdfRanges,
  type DayCount,
  type DayRange,
} from '@/domain/dayRanges';
import { MAX_PDF_READING_COUNT, MIN_READING_DATE } from '@/domain/limits';
import { formatCount } from '@/domain/text';
import { useDayCountsQuery } from '@/state/exports';
import { useServices } from '@/state/services';

function exportRange({ firstDay, lastDay }: DayRange): void {
  router.navigate({ pathname: '/export/pdf', params: { firstDay, lastDay } });
}

function DayRow({ label, day, onChange }: { label: string; day: string; onChange(day: string): void }): ReactElement {
  const { DateTimeInput } = useServices().controls;
  return (
    <ListRow title={label}>
      <DateTimeInput
        mode="date"
        label={label}
        value={parseISO(day)}
        minimumDate={MIN_READING_DATE}
        onChange={(date) => onChange(formatIsoDay(date))}
      />
    </ListRow>
  );
}

function PdfRangeForm({ dayCounts }: { dayCounts: DayCount[] }): ReactElement {
  const suggestedRanges = splitIntoPdfRanges(dayCounts);
  const [range, setRange] = useState<DayRange>(suggestedRanges[0]);
  const readingCount = countReadingsInRange(dayCounts, range);
  const rangeError = getPdfRangeError({ ...range, readingCount });

  return (
    <ScrollScreen
      leadingButton="back"
      title="Export PDF"
      footer={<Button label="Create PDF" isDisabled={rangeError !== null} onPress={() => exportRange(range)} />}
    >
      <Introduction title="Which days?">{`One PDF holds up to ${MAX_PDF_READING_COUNT} readings, and your journal has more.`}</Introduction>
      <Section title="Dates" status={formatCount(readingCount, 'reading')}>
        <ListGroup>
          <DayRow label="First day" day={range.firstDay} onChange={(firstDay) => setRange({ ...range, firstDay })} />
          <DayRow label="Last day" day={range.lastDay} onChange={(lastDay) => setRange({ ...range, lastDay })} />
        </ListGroup>
        {rangeError !== null && <FieldError message={rangeError} />}
      </Section>
      <Section title="Or export it in volumes" footnote="Together, these hold every reading once.">
        <ListGroup>
          {suggestedRanges.map((suggestedRange, index) => (
            <ListRow
              key={suggestedRange.firstDay}
              title={formatDayRange(suggestedRange)}
              subtitle={`Volume ${index + 1} · ${formatCount(suggestedRange.readingCount, 'reading')}`}
              onPress={() => exportRange(suggestedRange)}
            />
          ))}
        </ListGroup>
      </Section>
    </ScrollScreen>
  );
}

export function PdfRangeScreen(): ReactElement {
  const dayCountsQuery = useDayCountsQuery();
  const dayCounts = dayCountsQuery.data;
  if (dayCounts && dayCounts.length > 0) return <PdfRangeForm dayCounts={dayCounts} />;
  return (
    <Screen leadingButton="back" title="Export PDF">
      {dayCounts ? (
        <NoResults title="Nothing to export" message="Your journal has no readings." />
      ) : (
        <QueryFallback query={dayCountsQuery} />
      )}
    </Screen>
  );
}
