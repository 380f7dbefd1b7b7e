import type { ReactElement } from 'react';
import { Button, FieldError, Notice } from '@/components/ui';
import { formatCount } from '@/domain/text';
import { useExportBackup } from '@/state/backup';

export function UnsyncedChangesNotice({ changeCount }: { changeCount: number }): ReactElement {
  const backupExport = useExportBackup();
  return (
    <Notice
      icon="cloudOff"
      title={`${formatCount(changeCount, 'change')} couldn’t sync`}
      message="Clearing would erase what only this phone has. Keep the journal, or export a backup first."
    >
      {backupExport.isError && <FieldError message="Couldn’t export the backup. Try again." />}
      <Button label="Export a backup" isBusy={backupExport.isPending} onPress={backupExport.mutate} />
    </Notice>
  );
}
