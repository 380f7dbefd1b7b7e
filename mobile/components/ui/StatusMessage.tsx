import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsStackedLayout } from '@/theme';
import { ThemedText } from './ThemedText';

export interface StatusMessageProps {
  illustration?: ReactNode;
  title: string;
  message: string;
}

/** A centred illustration, heading and explanation. `isLarge` is for one that has a screen to itself. */
export function StatusMessage({
  illustration,
  title,
  message,
  isLarge,
}: StatusMessageProps & { isLarge?: boolean }): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <View style={[styles.status, isLarge && !isStacked && styles.inset]}>
      {/* With large text, the message and its button need the illustration's space. */}
      {!isStacked && <View style={[styles.illustration, isLarge && styles.largeIllustration]}>{illustration}</View>}
      <ThemedText role="heading" variant={isLarge ? 'title' : 'section'} isCentered>
        {title}
      </ThemedText>
      <ThemedText variant={isLarge ? 'body' : 'explanation'} color="secondaryText" isCentered>
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.sm, paddingVertical: spacing.sm },
  inset: { paddingHorizontal: spacing.md },
  illustration: { alignItems: 'center', marginBottom: spacing.xs },
  largeIllustration: { marginBottom: spacing.xl },
});
