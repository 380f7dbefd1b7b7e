import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '@/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { StatusIcon } from './StatusIcon';

interface QueryFallbackProps {
  query: { isError: boolean; refetch(): unknown };
}

/** The loading or error state of a screen whose journal query has no data. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  const colors = useColors();
  if (!query.isError) {
    return (
      <ActivityIndicator accessible accessibilityLabel="Loading" color={colors.secondaryText} style={styles.spinner} />
    );
  }
  return (
    <EmptyState
      illustration={<StatusIcon name="alert" />}
      title="Couldn’t read your journal"
      message="Nothing has been changed or lost."
    >
      <Button label="Try again" onPress={() => query.refetch()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
