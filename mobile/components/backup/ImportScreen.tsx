import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useBackupPicker } from '@/state/backup';
import { BackupImport } from './BackupImport';
import { ImportStatus } from './ImportStatus';

const UNCHANGED_MESSAGE = 'Your journal is unchanged.';

export function ImportScreen(): ReactElement {
  const picker = useBackupPicker();
  const { backup, validationError } = picker;
  if (backup) return <BackupImport key={backup.selectionId} backup={backup} />;
  if (picker.isValidating) {
    return (
      <ImportStatus title="Checking the file" message="Nothing changes until you confirm." progress={picker.progress} />
    );
  }

  const pickButton = (
    <Button
      label={picker.hasFailed ? 'Choose another file' : 'Choose a file'}
      isBusy={picker.isPicking}
      onPress={picker.pickBackup}
    />
  );
  if (validationError !== null) {
    return (
      <ImportStatus
        badge="alert"
        title="This file isn't a valid backup"
        message={`${validationError} ${UNCHANGED_MESSAGE}`}
      >
        {pickButton}
      </ImportStatus>
    );
  }
  if (picker.hasFailed) {
    return (
      <ImportStatus
        badge="alert"
        title="Couldn’t open the file"
        message={`If it is in a cloud drive, download it to this phone first. ${UNCHANGED_MESSAGE}`}
      >
        {pickButton}
      </ImportStatus>
    );
  }
  return (
    <ImportStatus
      title="Restore from a backup"
      message="Choose a file made with Export database. Nothing changes until you confirm."
    >
      {pickButton}
    </ImportStatus>
  );
}
