import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radius, spacing, useIsStackedLayout } from '@/theme';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Replaces `label` for screen readers. */
  accessibleName?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibleName}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isStacked && styles.equalSegment]}
          >
            <View style={[styles.thumb, isStacked && styles.paddedThumb, isSelected && styles.selectedThumb]}>
              <ThemedText variant="option" color={isSelected ? 'onPrimary' : 'text'} isCentered>
                {option.label}
              </ThemedText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'stretch',
    backgroundColor: colors.fill,
    borderRadius: radius.md,
  },
  segment: { flexGrow: 1, padding: spacing.xs },
  // With large text, each segment is as wide as its label instead, so that the row can wrap.
  equalSegment: { flexBasis: 0 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
  },
  paddedThumb: { paddingHorizontal: spacing.sm },
  selectedThumb: { backgroundColor: colors.primary },
}));
