import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { ThemedText } from './ThemedText';

/** The heading and first paragraph of a screen that asks one thing. */
export function Introduction({ title, children }: { title: string; children?: string }): ReactElement {
  return (
    <View style={styles.introduction}>
      <ThemedText role="heading" variant="title">
        {title}
      </ThemedText>
      {children !== undefined && <ThemedText color="secondaryText">{children}</ThemedText>}
    </View>
  );
}

const styles = StyleSheet.create({ introduction: { gap: spacing.sm, marginTop: spacing.sm } });
