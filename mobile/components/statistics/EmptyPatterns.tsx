import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DecorativeFigure } from '@/components/figure/Figure';
import { Button, Card, ThemedText } from '@/components/ui';
import { spacing } from '@/theme';

export function EmptyPatterns(): ReactElement {
  return (
    <Card>
      <View style={styles.message}>
        <DecorativeFigure lines={[7, 8]} width={64} />
        <ThemedText role="heading" variant="heading" isCentered style={styles.title}>
          Log a few readings to see patterns
        </ThemedText>
        <ThemedText variant="explanation" color="secondaryText" isCentered>
          From the third one, you will see which hexagrams return, when you cast and what you ask about.
        </ThemedText>
      </View>
      <Button label="New reading" onPress={() => router.navigate('/new')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.lg, paddingBottom: spacing.xl },
  title: { marginTop: spacing.md },
});
