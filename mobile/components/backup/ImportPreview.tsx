import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Notice,
  QueryFallback,
  Screen,
  ScrollScreen,
  Section,
  SegmentedControl,
  ThemedText,
  type SegmentOption,
} from '@/components/ui';
import type { ImportMode } from '@/domain/backupMerge';
import { useBackupComparisonQuery, type PickedBackup } from '@/state/backup';
import { useServices } from '@/state/services';
import { useIsSignedIn } from '@/state/session';
import { spacing } from '@/theme';
import { BackupSummary } from './BackupSummary';
import { describeMerge, describeReplace } from './importDescriptions';
import { IMPORT_SCREEN_TITLE } from './ImportStatus';

const MODE_OPTIONS: SegmentOption<ImportMode>[] = [
  { value: 'merge', label: 'Merge' },
  { value: 'replace', label: 'Replace' },
];

interface ImportPreviewProps {
  backup: PickedBackup;
  /** The mode of the previous attempt, if one failed. */
  failedMode: ImportMode | undefined;
  onImport(mode: ImportMode): void;
}

export function ImportPreview({ backup, failedMode, onImport }: ImportPreviewProps): ReactElement {
  const { dialogs } = useServices();
  const isSignedIn = useIsSignedIn();
  const [mode, setMode] = useState(failedMode ?? 'merge');
  const comparisonQuery = useBackupComparisonQuery(backup);
  const comparison = comparisonQuery.data;

  if (!comparison) {
    return (
      <Screen leadingButton="back" title={IMPORT_SCREEN_TITLE}>
        <QueryFallback query={comparisonQuery} />
      </Screen>
    );
  }

  const description = mode === 'merge' ? describeMerge(comparison) : describeReplace(comparison, isSignedIn);

  async function confirmReplace(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Replace your journal?',
      message: `${description} It can’t be undone.`,
      confirmLabel: 'Replace',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) onImport('replace');
  }

  const importButton =
    mode === 'merge' ? (
      <Button label="Merge into my journal" onPress={() => onImport('merge')} />
    ) : (
      <Button label="Replace my journal" variant="destructive" onPress={confirmReplace} />
    );

  return (
    <ScrollScreen leadingButton="back" title={IMPORT_SCREEN_TITLE} footer={importButton}>
      {failedMode && (
        <Notice
          title="Couldn’t import the backup"
          message="Your journal is unchanged. Check that your phone has free storage, then try again."
        />
      )}
      <BackupSummary backup={backup} comparison={comparison} />
      <Section title="How to import">
        <SegmentedControl label="How to import" options={MODE_OPTIONS} value={mode} onChange={setMode} />
        <ThemedText variant="explanation" color="secondaryText" style={styles.description}>
          {description}
        </ThemedText>
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ description: { paddingHorizontal: spacing.xs } });
