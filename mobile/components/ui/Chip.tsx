import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '@/theme';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

/** An option that a second press clears. */
export function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <ThemedText variant="detail" color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </ThemedText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center', paddingVertical: spacing.xs },
  chip: { paddingHorizontal: 11, paddingVertical: 9, borderRadius: radius.full, backgroundColor: colors.fill },
  selectedChip: { backgroundColor: colors.primary },
}));
