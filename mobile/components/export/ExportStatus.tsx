import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, FieldError } from '@/components/ui';
import type { FileExport } from '@/state/exports';
import { FileStatus } from './FileStatus';

interface ExportStatusProps {
  format: 'csv' | 'pdf';
  fileExport: FileExport;
  /** Says what the finished file holds. */
  description: string;
}

export function ExportStatus({ format, fileExport, description }: ExportStatusProps): ReactElement {
  const { file } = fileExport;
  const formatName = format.toUpperCase();
  const commonProps = { format, screenTitle: `Export ${formatName}` };

  if (fileExport.hasCreationFailed) {
    return (
      <FileStatus
        {...commonProps}
        badge="alert"
        title={`Couldn’t create the ${formatName}`}
        message="Your journal is unchanged. Check that your phone has free storage, then try again."
      >
        <Button label="Try again" onPress={fileExport.startExport} />
      </FileStatus>
    );
  }
  if (!file) {
    return (
      <FileStatus
        {...commonProps}
        title={`Preparing your ${formatName}`}
        message="Next, choose where to save or send it."
        progress={fileExport.progress}
      />
    );
  }
  return (
    <FileStatus {...commonProps} badge="check" title={`Your ${formatName} is ready`} message={description}>
      {fileExport.hasSharingFailed && <FieldError message="Couldn’t open the share sheet." />}
      <Button label="Save or share" isBusy={fileExport.isSharing} onPress={() => fileExport.shareFile(file)} />
      <Button label="Done" variant="plain" onPress={() => router.back()} />
    </FileStatus>
  );
}
