import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { compareBackup, importBackup, type BackupComparison } from '@/db/backupImport';
import type { ImportMode } from '@/domain/backupMerge';
import { formatIsoDay } from '@/domain/dates';
import { buildBackup } from '@/export/backup';
import { parseBackup, type Backup } from '@/export/backupParser';
import { InvalidBackupError } from '@/export/backupProblems';
import type { PickedFile } from '@/services/files';
import { createVersionEntry, invalidateJournal, JOURNAL_KEY } from './journal';
import { useProgressMutation, type ProgressMutation } from './progressMutation';
import { useServices } from './services';
import { useIsSignedIn } from './session';

export type { BackupComparison };

export interface PickedBackup extends Backup {
  /** Differs each time a file is picked. */
  selectionId: string;
  fileName: string;
}

export interface BackupPicker {
  /** The validated content of the last picked file. */
  backup: PickedBackup | undefined;
  isPicking: boolean;
  isValidating: boolean;
  progress: number;
  hasFailed: boolean;
  /** Why the last picked file is not a valid backup, or null if it is valid or could not be read. */
  validationError: string | null;
  pickBackup(): void;
}

/** Writes a backup of the whole journal and opens the share sheet. It is pending until the sheet closes. */
export function useExportBackup(): ProgressMutation<void> {
  const { database, files, clock } = useServices();
  return useProgressMutation(async (onProgress) => {
    const now = clock.getNow();
    const text = await database.runQuery((session) => buildBackup(session, now, onProgress));
    await files.shareFile(await files.writeTextFile(`sixfold-backup-${formatIsoDay(now)}`, 'json', text));
  });
}

/** Picks a file and validates it, without changing the journal. Cancelling the picker keeps the previous result. */
export function useBackupPicker(): BackupPicker {
  const { files, randomSource } = useServices();
  const validation = useProgressMutation(async (onProgress, file: PickedFile) => ({
    ...(await parseBackup(file, onProgress)),
    selectionId: randomSource.createUuid(),
    fileName: file.name,
  }));
  const picking = useMutation({
    mutationFn: () => files.pickFile(),
    onSuccess(file) {
      if (file) validation.mutate(file);
    },
    onError: () => validation.reset(),
  });
  return {
    backup: validation.data,
    isPicking: picking.isPending,
    isValidating: validation.isPending,
    progress: validation.progress,
    hasFailed: picking.isError || validation.isError,
    validationError: validation.error instanceof InvalidBackupError ? validation.error.explanation : null,
    pickBackup: () => picking.mutate(),
  };
}

export function useBackupComparisonQuery(backup: PickedBackup): UseQueryResult<BackupComparison> {
  const { database } = useServices();
  return useQuery({
    queryKey: [JOURNAL_KEY, 'backupComparison', backup.selectionId],
    queryFn: () => database.runQuery((session) => compareBackup(session, backup.readings)),
    gcTime: 0,
  });
}

/** Imports `backup` in one transaction. The result is the number of readings in the journal afterwards. */
export function useImportBackup(backup: Backup): ProgressMutation<number, ImportMode> {
  const { database, clock, randomSource } = useServices();
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();
  return useProgressMutation(async (onProgress, mode: ImportMode) => {
    const options = { mode, isSignedIn, entry: createVersionEntry(randomSource), now: clock.getNow(), onProgress };
    const readingCount = await database.runTransaction((session) => importBackup(session, backup.readings, options));
    void invalidateJournal(queryClient);
    return readingCount;
  });
}
