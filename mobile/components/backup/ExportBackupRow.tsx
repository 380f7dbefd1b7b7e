import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError, ListRow, ProgressBar } from '@/components/ui';
import { formatCount } from '@/domain/text';
import { useExportBackup } from '@/state/backup';
import { useReadingCountQuery } from '@/state/readings';
import { spacing } from '@/theme';

const PROGRESS_LABEL = 'Preparing your backup';

function describeBackup(readingCount: number | undefined): string {
  if (readingCount === undefined) return 'A backup of all your readings';
  if (readingCount === 0) return 'Nothing to back up yet';
  return readingCount === 1
    ? 'A backup of your one reading'
    : `A backup of all ${formatCount(readingCount, 'reading')}`;
}

export function ExportBackupRow({ title }: { title: string }): ReactElement {
  const { data: readingCount } = useReadingCountQuery();
  const backupExport = useExportBackup();

  function exportBackup(): void {
    if (!backupExport.isPending) backupExport.mutate();
  }

  return (
    <View style={backupExport.isError && styles.failedRow}>
      <ListRow
        title={title}
        subtitle={backupExport.isPending ? PROGRESS_LABEL : describeBackup(readingCount)}
        isDisabled={readingCount === 0}
        onPress={exportBackup}
      >
        {backupExport.isPending && (
          <View style={styles.progress}>
            <ProgressBar label={PROGRESS_LABEL} fraction={backupExport.progress} />
          </View>
        )}
      </ListRow>
      {backupExport.isError && (
        <FieldError message="Couldn’t export the backup. Check that your phone has free storage, then try again." />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failedRow: { paddingBottom: spacing.md },
  progress: { width: 72 },
});
