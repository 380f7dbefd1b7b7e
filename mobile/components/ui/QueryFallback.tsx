import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '@/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';

interface QueryFallbackProps {
  query: { isError: boolean; refetch(): unknown };
}

/** The loading or error state of a screen whose journal query has no data. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  const colors = useColors();
  if (!query.isError)
    return <ActivityIndicator aria-label="Loading" color={colors.secondaryText} style={styles.spinner} />;
  return (
    <EmptyState
      illustration={<Icon name="alert" size={40} color="secondaryText" />}
      title="Couldn’t read your journal"
      message="Nothing has been changed or lost."
    >
      <Button label="Try again" onPress={() => query.refetch()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
