import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '@/theme';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface ChipProps extends ComponentProps<typeof Touchable> {
  label: string;
  /** When given, the chip is a checkbox; otherwise it is a button. */
  isSelected?: boolean;
  /** Takes a share of the row's free width instead of a fixed padding. */
  isStretched?: boolean;
}

export function Chip({ label, isSelected, isStretched, ...touchableProps }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={[styles.target, isStretched && styles.stretchedTarget]}
      {...touchableProps}
    >
      <View style={[styles.chip, isStretched && styles.stretchedChip, isSelected && styles.selectedChip]}>
        <ThemedText variant="detail" color={isSelected ? 'onPrimary' : 'text'} isCentered>
          {label}
        </ThemedText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center', paddingVertical: spacing.xs },
  stretchedTarget: { flexGrow: 1 },
  chip: { paddingHorizontal: spacing.md, paddingVertical: 9, borderRadius: radius.full, backgroundColor: colors.fill },
  stretchedChip: { paddingHorizontal: spacing.xs },
  selectedChip: { backgroundColor: colors.primary },
}));
