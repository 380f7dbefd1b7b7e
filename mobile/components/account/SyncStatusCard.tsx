import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, ProgressBar, StatusCard, StatusIcon, useAnnouncement } from '@/components/ui';
import type { SyncSummary } from '@/db/syncStates';
import { useSyncNow, useSyncStatus } from '@/state/sync';
import { describeSyncStatus } from './syncDescriptions';

export function SyncStatusCard({ summary }: { summary: SyncSummary }): ReactElement {
  const status = useSyncStatus(summary);
  const manualSync = useSyncNow();
  const isFocused = useIsFocused();
  const { icon, title, message } = describeSyncStatus(status, summary);
  const progress = status.phase === 'syncing' ? status.progress : null;
  // The drawer keeps this screen mounted behind others, where the status must stay silent.
  useAnnouncement(isFocused && !manualSync.isPending ? title : null);
  return (
    <StatusCard illustration={<StatusIcon name={icon} />} title={title} message={message}>
      {progress?.direction === 'push' && progress.recordCount < progress.totalCount && (
        <ProgressBar label="Changes sent" fraction={progress.recordCount / progress.totalCount} />
      )}
      <Button label="Sync now" variant="secondary" isBusy={manualSync.isPending} onPress={manualSync.mutate} />
    </StatusCard>
  );
}
