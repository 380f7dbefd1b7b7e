import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { IconName } from '@/components/ui';
import type { SyncSummary } from '@/db/syncStates';
import { formatCount, formatInteger } from '@/domain/text';
import type { SyncStatus } from '@/state/sync';
import type { SyncProgress } from '@/sync/syncContext';
import type { SyncFailure } from '@/sync/syncEngine';

interface StatusDescription {
  icon: IconName;
  title: string;
  message: string;
}

const FAILURE_MESSAGES: Record<SyncFailure, string> = {
  unreachable: 'Sixfold can’t reach the server, and will keep trying.',
  serverError: 'The server is having trouble. Sixfold will keep trying.',
  invalidResponse: 'Sixfold couldn’t read the server’s answer. If this goes on, update the app.',
  storage: 'Sixfold couldn’t save to this phone. Free some storage, and it will carry on.',
};

function describeProgress(progress: SyncProgress | null): string {
  if (progress === null) return 'Checking for changes.';
  if (progress.direction === 'pull') return `Received ${formatCount(progress.recordCount, 'change')}.`;
  return `Sent ${formatInteger(progress.recordCount)} of ${formatCount(progress.totalCount, 'change')}.`;
}

function describePendingChanges(pendingCount: number): string {
  if (pendingCount === 0) return 'Your journal is safe on this phone.';
  return `${formatCount(pendingCount, 'change')} ${pendingCount === 1 ? 'is' : 'are'} safe on this phone.`;
}

function describeBlockedSync(cause: SyncFailure | 'offline', pendingCount: number): StatusDescription {
  if (cause === 'storage') return { icon: 'alert', title: 'Sync is paused', message: FAILURE_MESSAGES.storage };
  const pendingMessage = describePendingChanges(pendingCount);
  const message = cause === 'offline' ? pendingMessage : `${FAILURE_MESSAGES[cause]} ${pendingMessage}`;
  return { icon: 'cloudOff', title: 'Will sync when online', message };
}

export function describeSyncStatus(
  status: SyncStatus,
  { pendingCount, rejectedReadings }: SyncSummary,
): StatusDescription {
  if (status.phase === 'blocked') return describeBlockedSync(status.cause, pendingCount);
  if (status.phase === 'syncing')
    return { icon: 'refresh', title: 'Syncing', message: describeProgress(status.progress) };
  if (rejectedReadings.length > 0) {
    const title = `${formatCount(rejectedReadings.length, 'reading')} couldn’t sync`;
    return { icon: 'alert', title, message: 'Everything else is up to date.' };
  }
  return { icon: 'cloudDone', title: 'Synced', message: 'Your journal is up to date.' };
}

/** Examples: "just now", "2 minutes ago". */
export function formatElapsedTime(timestamp: string, now: Date): string {
  if (differenceInMinutes(now, timestamp) < 1) return 'just now';
  return formatDistanceStrict(timestamp, now, { addSuffix: true, roundingMethod: 'floor' });
}
