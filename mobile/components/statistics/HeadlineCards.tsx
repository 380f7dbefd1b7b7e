import { isSameYear } from 'date-fns/isSameYear';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, ThemedText } from '@/components/ui';
import type { Statistics } from '@/domain/statistics';
import { formatEpochDay, fromEpochDay } from '@/domain/statistics/epochDays';
import { formatInteger } from '@/domain/text';
import { spacing, useIsStackedLayout } from '@/theme';

interface HeadlineText {
  value: string;
  /** Small text after `value`. Each item wraps as a whole. */
  details?: string[];
}

function formatDays(dayCount: number): HeadlineText {
  return { value: formatInteger(dayCount), details: [dayCount === 1 ? 'day' : 'days'] };
}

function formatLastReading({ lastReading, currentDay }: Statistics): HeadlineText {
  if (!lastReading) return { value: 'None', details: ['yet'] };
  const { epochDay, daysAgo } = lastReading;
  const isCurrentYear = isSameYear(fromEpochDay(epochDay), fromEpochDay(currentDay));
  const date = formatEpochDay(epochDay, isCurrentYear ? 'd MMM' : 'd MMM yyyy');
  if (daysAgo === 0) return { value: 'Today', details: [date] };
  return { value: formatInteger(daysAgo), details: [daysAgo === 1 ? 'day ago,' : 'days ago,', date] };
}

function HeadlineCard({ label, value, details = [] }: HeadlineText & { label: string }): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <Card
      accessible
      role="group"
      aria-label={[`${label}:`, value, ...details].join(' ')}
      style={[styles.card, isStacked && styles.stackedCard]}
    >
      <ThemedText variant="detail" color="secondaryText">
        {label}
      </ThemedText>
      <View style={styles.valueRow}>
        <ThemedText variant="largeTitle" style={styles.value}>
          {value}
        </ThemedText>
        {details.map((detail) => (
          <ThemedText key={detail} variant="detail" color="secondaryText">
            {detail}
          </ThemedText>
        ))}
      </View>
    </Card>
  );
}

export function HeadlineCards({ statistics }: { statistics: Statistics }): ReactElement {
  return (
    <View style={styles.grid}>
      <HeadlineCard label="Total readings" value={formatInteger(statistics.readingCount)} />
      <HeadlineCard label="Pace" value={statistics.pace.toFixed(1)} details={['a week']} />
      <HeadlineCard label="Best streak" {...formatDays(statistics.bestStreak)} />
      <HeadlineCard label="Current streak" {...formatDays(statistics.currentStreak)} />
      <HeadlineCard label="Last reading" {...formatLastReading(statistics)} />
      <HeadlineCard label="Longest pause" {...formatDays(statistics.longestPause)} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexBasis: '40%', flexGrow: 1, paddingBottom: spacing.md },
  stackedCard: { flexBasis: '100%' },
  value: { marginRight: 2 },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
