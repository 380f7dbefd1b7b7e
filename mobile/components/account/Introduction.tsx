import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/ui';
import { spacing } from '@/theme';

/** The heading and first paragraph of a screen that asks one thing. */
export function Introduction({ title, children }: { title: string; children: string }): ReactElement {
  return (
    <View style={styles.introduction}>
      <ThemedText role="heading" variant="title">
        {title}
      </ThemedText>
      <ThemedText color="secondaryText">{children}</ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.md, marginTop: spacing.xl, marginBottom: spacing.sm },
});
