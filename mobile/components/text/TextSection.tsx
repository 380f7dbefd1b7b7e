import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, ThemedText } from '@/components/ui';
import { spacing, useIsStackedLayout } from '@/theme';

interface TextSectionProps {
  title: string;
  chineseName?: string;
  children: ReactNode;
}

/** A ruled heading above a run of passages. */
export function TextSection({ title, chineseName, children }: TextSectionProps): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <View style={styles.section}>
      <View>
        <View style={styles.titleRow}>
          <ThemedText role="heading" variant="section" style={styles.title}>
            {title}
          </ThemedText>
          {chineseName !== undefined && !isStacked && (
            <ThemedText aria-hidden variant="chineseTitle" color="secondaryText">
              {chineseName}
            </ThemedText>
          )}
        </View>
        <Divider />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.lg, marginVertical: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 48, paddingVertical: spacing.sm },
  title: { flex: 1 },
});
