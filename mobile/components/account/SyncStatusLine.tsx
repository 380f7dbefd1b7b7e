import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconText, type IconName } from '@/components/ui';
import type { SyncSummary } from '@/db/syncStates';
import { useNow } from '@/state/appState';
import { useAuthState } from '@/state/session';
import { useSyncStatus, useSyncSummaryQuery } from '@/state/sync';
import { spacing } from '@/theme';
import { describeSyncStatus, formatElapsedTime } from './syncDescriptions';

function StatusLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const color = icon === 'alert' ? 'accent' : 'secondaryText';
  return (
    <IconText icon={icon} variant="detail" color={color} style={styles.line}>
      {text}
    </IconText>
  );
}

function SummaryLine({ summary }: { summary: SyncSummary }): ReactElement {
  const status = useSyncStatus(summary);
  const now = useNow();
  if (status.phase === 'synced' && summary.lastSyncAt !== null && summary.rejectedReadings.length === 0) {
    return <StatusLine icon="check" text={`Synced ${formatElapsedTime(summary.lastSyncAt, now)}`} />;
  }
  const { icon, title } = describeSyncStatus(status, summary);
  return <StatusLine icon={icon} text={title} />;
}

function SignedInLine(): ReactNode {
  const { data: summary } = useSyncSummaryQuery();
  return summary && <SummaryLine summary={summary} />;
}

/** The last line of the sidebar. It is absent for someone who chose to be signed out. */
export function SyncStatusLine(): ReactElement | null {
  const { status } = useAuthState();
  if (status === 'signedOut') return null;
  return status === 'expired' ? <StatusLine icon="alert" text="Sign-in expired. Not syncing." /> : <SignedInLine />;
}

const styles = StyleSheet.create({ line: { marginTop: 'auto', padding: spacing.md } });
