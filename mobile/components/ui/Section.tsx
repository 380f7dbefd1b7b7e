import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { ThemedText } from './ThemedText';

interface SectionProps {
  title?: string;
  /** Shown at the end of the title row. */
  status?: string;
  footnote?: string;
  children: ReactNode;
}

/** A labelled group of cards or controls. */
export function Section({ title, status, footnote, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <View style={[styles.titleRow, styles.inset]}>
          <ThemedText role="heading" variant="label" color="secondaryText">
            {title}
          </ThemedText>
          {status !== undefined && (
            <ThemedText variant="label" color="secondaryText" style={styles.status}>
              {status}
            </ThemedText>
          )}
        </View>
      )}
      {children}
      {footnote !== undefined && (
        <ThemedText variant="detail" color="secondaryText" style={styles.inset}>
          {footnote}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.xs,
  },
  status: { textTransform: 'none', fontWeight: '400', letterSpacing: 0 },
  inset: { paddingHorizontal: spacing.xs },
});
