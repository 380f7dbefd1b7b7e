import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '@/theme';
import { Touchable } from './Touchable';

interface RadioRowProps {
  isSelected: boolean;
  /** Not called for the row that is already selected. */
  onSelect(): void;
  children: ReactNode;
}

/** One option in a `ListGroup` whose role is `radiogroup`. */
export function RadioRow({ isSelected, onSelect, children }: RadioRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={isSelected ? undefined : onSelect} style={styles.row}>
      <View style={styles.content}>{children}</View>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1 },
  indicator: { width: 22, height: 22, borderWidth: 1.5, borderRadius: radius.full, borderColor: colors.outline },
  selectedIndicator: { borderWidth: 7, borderColor: colors.primary },
}));
