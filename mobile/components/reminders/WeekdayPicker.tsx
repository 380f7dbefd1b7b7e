import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Section, ThemedText, Touchable } from '@/components/ui';
import { WEEKDAY_NAMES } from '@/domain/reminders';
import { createThemedStyles, radius, spacing, useIsStackedLayout } from '@/theme';

const WEEKDAYS_MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];
/** The screen width that seven touch targets need. */
const MIN_SINGLE_ROW_WIDTH = 360;
/** Fits "Wed" at the default text size. */
const MIN_ABBREVIATION_WIDTH = 45;

interface WeekdayPickerProps {
  /** 0 is Sunday. */
  value: number;
  onChange(value: number): void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isWrapped = useIsStackedLayout() || width < MIN_SINGLE_ROW_WIDTH;
  return (
    <Section title="Day">
      <View role="radiogroup" aria-label="Day" style={[styles.row, isWrapped && styles.wrappedRow]}>
        {WEEKDAYS_MONDAY_FIRST.map((weekday) => {
          const isSelected = weekday === value;
          return (
            <Touchable
              key={weekday}
              role="radio"
              aria-checked={isSelected}
              aria-label={WEEKDAY_NAMES[weekday]}
              onPress={() => onChange(weekday)}
              style={
                isWrapped
                  ? [styles.wrappedTarget, { minWidth: MIN_ABBREVIATION_WIDTH * fontScale }]
                  : styles.squareTarget
              }
            >
              <View style={[styles.option, isSelected && styles.selectedOption]}>
                <ThemedText color={isSelected ? 'onPrimary' : 'text'} isCentered>
                  {WEEKDAY_NAMES[weekday].slice(0, isWrapped ? 3 : 1)}
                </ThemedText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', margin: -spacing.xs },
  wrappedRow: { flexWrap: 'wrap' },
  squareTarget: { flex: 1, aspectRatio: 1, padding: spacing.xs },
  wrappedTarget: { width: '25%', padding: spacing.xs },
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.card,
  },
  selectedOption: { backgroundColor: colors.primary },
}));
