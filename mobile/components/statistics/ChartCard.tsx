import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, ThemedText } from '@/components/ui';
import { spacing } from '@/theme';
import { ChartText } from './ChartText';

interface ChartCardProps {
  title: string;
  summary: string;
  footnote?: string;
  children: ReactNode;
}

export function ChartCard({ title, summary, footnote, children }: ChartCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <ThemedText role="heading" variant="heading">
          {title}
        </ThemedText>
        <ChartText>{summary}</ChartText>
      </View>
      {children}
      {footnote !== undefined && (
        <>
          <Divider />
          <ChartText>{footnote}</ChartText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md }, header: { gap: 2 } });
