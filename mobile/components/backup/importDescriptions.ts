import { formatCount, joinWithAnd } from '@/domain/text';
import type { BackupComparison } from '@/state/backup';

function describeActions(actions: (string | false)[]): string {
  const applicableActions = actions.filter((action) => action !== false);
  return applicableActions.length === 0
    ? 'Your journal already has everything in this backup.'
    : `This ${joinWithAnd(applicableActions)}.`;
}

export function describeMerge({ backupOnlyCount, differentCount }: BackupComparison): string {
  const description = describeActions([
    backupOnlyCount > 0 && `adds ${formatCount(backupOnlyCount, 'reading')}`,
    differentCount > 0 && `keeps the newer edits of ${formatCount(differentCount, 'reading')}`,
  ]);
  return `${description} No reading is deleted.`;
}

export function describeReplace(
  { backupOnlyCount, differentCount, journalOnlyCount }: BackupComparison,
  isSignedIn: boolean,
): string {
  const description = describeActions([
    backupOnlyCount > 0 && `adds ${formatCount(backupOnlyCount, 'reading')}`,
    differentCount > 0 && `overwrites ${formatCount(differentCount, 'reading')} with the backup’s version`,
    journalOnlyCount > 0 && `deletes ${formatCount(journalOnlyCount, 'reading')} that the backup doesn’t have`,
  ]);
  return isSignedIn ? `${description} You are signed in, so this applies to every device.` : description;
}
