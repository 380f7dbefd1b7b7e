import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useLeaveGuard } from '@/components/shell/useLeaveGuard';
import { Button } from '@/components/ui';
import { formatCount } from '@/domain/text';
import { useImportBackup, type PickedBackup } from '@/state/backup';
import { ImportPreview } from './ImportPreview';
import { ImportStatus } from './ImportStatus';

/** Takes a validated backup from its preview, through the import, to the result. */
export function BackupImport({ backup }: { backup: PickedBackup }): ReactElement {
  const backupImport = useImportBackup(backup);
  // Leaving would hide the result, and no other screen can read the journal until the transaction ends.
  useLeaveGuard(backupImport.isPending, async () => false);

  if (backupImport.isPending) {
    return (
      <ImportStatus
        title="Importing your readings"
        message="Keep Sixfold open until this finishes."
        progress={backupImport.progress}
      />
    );
  }
  if (backupImport.isSuccess) {
    return (
      <ImportStatus
        badge="check"
        title="Backup imported"
        message={`Your journal now has ${formatCount(backupImport.data, 'reading')}.`}
      >
        <Button label="Open the Diary" onPress={() => router.dismissTo('/')} />
      </ImportStatus>
    );
  }
  return <ImportPreview backup={backup} failedMode={backupImport.variables} onImport={backupImport.mutate} />;
}
