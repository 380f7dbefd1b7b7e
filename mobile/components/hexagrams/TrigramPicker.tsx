import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TrigramFigure } from '@/components/figure/TrigramFigure';
import { Section, ThemedText, Touchable } from '@/components/ui';
import { TRIGRAMS } from '@/domain/trigrams';
import { createThemedStyles, radius, spacing, useIsStackedLayout } from '@/theme';

interface TrigramPickerProps {
  label: string;
  /** A key of `TRIGRAMS`. A second press on the selected trigram clears it. */
  value: string | null;
  onChange(trigramKey: string | null): void;
}

export function TrigramPicker({ label, value, onChange }: TrigramPickerProps): ReactElement {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  return (
    <Section title={label}>
      <View style={styles.options}>
        {Object.entries(TRIGRAMS).map(([trigramKey, trigram]) => {
          const isSelected = trigramKey === value;
          return (
            <Touchable
              key={trigramKey}
              role="checkbox"
              aria-label={`${label}: ${trigram.name}`}
              aria-checked={isSelected}
              onPress={() => onChange(isSelected ? null : trigramKey)}
              style={[styles.option, isStacked && styles.wideOption, isSelected && styles.selectedOption]}
            >
              <TrigramFigure lines={trigram.lines} width={32} color={isSelected ? 'onPrimary' : 'figure'} />
              <ThemedText variant="detail" color={isSelected ? 'onPrimary' : 'text'}>
                {trigram.name}
              </ThemedText>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  // With the gaps, these bases give four options a row, or two.
  option: {
    flexBasis: '22%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  wideOption: { flexBasis: '45%' },
  selectedOption: { backgroundColor: colors.primary },
}));
