import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, ThemedText } from '@/components/ui';
import { spacing } from '@/theme';

interface TextSectionProps {
  title: string;
  chineseName?: string;
  children: ReactNode;
}

/** A ruled heading above a run of passages. */
export function TextSection({ title, chineseName, children }: TextSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View>
        <View style={styles.titleRow}>
          <ThemedText role="heading" variant="section" style={styles.title}>
            {title}
          </ThemedText>
          <ThemedText aria-hidden variant="chineseTitle" color="secondaryText">
            {chineseName}
          </ThemedText>
        </View>
        <Divider />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.lg, marginVertical: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
