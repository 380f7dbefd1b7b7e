import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, ThemedText, type IconName } from '@/components/ui';
import { spacing } from '@/theme';

export interface StatusDescription {
  icon: IconName;
  title: string;
  message: string;
}

export function StatusCard({
  icon,
  title,
  message,
  children,
}: StatusDescription & { children?: ReactNode }): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.description}>
        <Icon name={icon} size={40} color="secondaryText" />
        <ThemedText role="heading" variant="section" isCentered style={styles.title}>
          {title}
        </ThemedText>
        <ThemedText variant="explanation" color="secondaryText" isCentered>
          {message}
        </ThemedText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  description: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.sm },
  title: { marginTop: spacing.sm },
});
