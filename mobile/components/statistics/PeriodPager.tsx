import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui';
import type { Period } from '@/domain/statistics/periods';
import { formatPeriod } from '@/domain/statistics/summaries';
import { createThemedStyles, spacing, useIsStackedLayout } from '@/theme';
import { ChartText } from './ChartText';

interface PagerProps {
  chartTitle: string;
  onSelect(period: Period): void;
}

interface PageButtonProps extends PagerProps {
  label: string;
  /** Undefined at either end of the journal. */
  targetPeriod: Period | undefined;
}

function PageButton({ label, chartTitle, targetPeriod, onSelect }: PageButtonProps): ReactElement {
  return (
    <Chip
      label={label}
      aria-label={`${label}: ${chartTitle}`}
      disabled={!targetPeriod}
      onPress={() => targetPeriod && onSelect(targetPeriod)}
    />
  );
}

/** The text for the first and last pages also explains the disabled button. */
function describePage(pageIndex: number, pageCount: number): string {
  if (pageIndex === 0) return 'Your first year';
  return pageIndex === pageCount - 1 ? 'Your latest year' : `${pageIndex + 1} of ${pageCount}`;
}

export function PeriodPager({
  periods,
  period,
  ...pagerProps
}: PagerProps & { periods: Period[]; period: Period }): ReactElement {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const pageIndex = periods.indexOf(period);
  const caption = (
    <View accessible style={!isStacked && styles.inlineCaption}>
      <ChartText color="text" isCentered>
        {formatPeriod(period)}
      </ChartText>
      <ChartText isCentered>{describePage(pageIndex, periods.length)}</ChartText>
    </View>
  );
  return (
    <View style={styles.pager}>
      {isStacked && caption}
      <View style={styles.row}>
        <PageButton label="Earlier" targetPeriod={periods[pageIndex - 1]} {...pagerProps} />
        {!isStacked && caption}
        <PageButton label="Later" targetPeriod={periods[pageIndex + 1]} {...pagerProps} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pager: {
    gap: spacing.sm,
    marginBottom: -spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  inlineCaption: { flex: 1 },
}));
