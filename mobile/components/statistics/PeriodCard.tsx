import { useState, type ReactElement } from 'react';
import { useAnnouncement } from '@/components/ui';
import type { Period, Periods } from '@/domain/statistics/periods';
import { formatPeriod } from '@/domain/statistics/summaries';
import { ChartCard } from './ChartCard';
import { PeriodPager } from './PeriodPager';

interface PeriodCardProps {
  title: string;
  statistics: Periods;
  /** Returns the summary of a period that has readings. */
  describePeriod(period: Period): string;
  renderChart(period: Period): ReactElement;
}

/** A chart of twelve months that pages through the whole journal. */
export function PeriodCard({ title, statistics, describePeriod, renderChart }: PeriodCardProps): ReactElement {
  const { periods, currentPeriodIndex } = statistics;
  // The selection is a date because a write or a new month can renumber the periods.
  const [selectedFirstDay, setSelectedFirstDay] = useState<number | null>(null);
  const selectedPeriod = periods.find(([firstMonth]) => firstMonth.firstDay === selectedFirstDay);
  const period = selectedPeriod ?? periods[currentPeriodIndex];
  const hasReadings = period.some(({ readingCount }) => readingCount > 0);
  const summary = hasReadings ? describePeriod(period) : 'No readings in these twelve months';
  useAnnouncement(selectedPeriod ? `${formatPeriod(period)}. ${summary}` : null);

  return (
    <ChartCard title={title} summary={summary}>
      {renderChart(period)}
      {periods.length > 1 && (
        <PeriodPager
          chartTitle={title}
          periods={periods}
          period={period}
          onSelect={([firstMonth]) => setSelectedFirstDay(firstMonth.firstDay)}
        />
      )}
    </ChartCard>
  );
}
