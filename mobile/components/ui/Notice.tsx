import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, spacing } from '@/theme';
import { useAnnouncement } from './announcements';
import { Card } from './Card';
import { Icon } from './Icon';
import type { IconName } from './iconSymbols';
import { ThemedText } from './ThemedText';

interface NoticeProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** The buttons that resolve the problem. */
  children?: ReactNode;
}

/** A problem that needs the user's attention, shown in place. */
export function Notice({ title, message, icon = 'alert', children }: NoticeProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <Card role="alert" style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name={icon} size={20} color="accent" />
        <ThemedText variant="control" color="accent" style={styles.title}>
          {title}
        </ThemedText>
      </View>
      {message !== undefined && <ThemedText variant="explanation">{message}</ThemedText>}
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.accentFill, gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
