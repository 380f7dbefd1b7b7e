import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Card } from './Card';
import { StatusMessage, type StatusMessageProps } from './StatusMessage';

export function StatusCard({ children, ...messageProps }: StatusMessageProps & { children?: ReactNode }): ReactElement {
  return (
    <Card style={styles.card}>
      <StatusMessage {...messageProps} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
