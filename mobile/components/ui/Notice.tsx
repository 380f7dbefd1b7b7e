import type { ReactElement, ReactNode } from 'react';
import { createThemedStyles, spacing } from '@/theme';
import { useAnnouncement } from './announcements';
import { Card } from './Card';
import type { IconName } from './iconSymbols';
import { IconText } from './IconText';
import { ThemedText } from './ThemedText';

interface NoticeProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** The buttons that resolve the problem. */
  children?: ReactNode;
}

/** A problem that needs the user's attention, shown inline. */
export function Notice({ title, message, icon = 'alert', children }: NoticeProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(message === undefined ? title : `${title}. ${message}`);
  return (
    <Card role="alert" style={styles.card}>
      <IconText icon={icon} variant="control" color="accent">
        {title}
      </IconText>
      {message !== undefined && <ThemedText variant="explanation">{message}</ThemedText>}
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.accentFill, gap: spacing.md },
}));
