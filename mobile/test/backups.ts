import { importBackup } from '@/db/backupImport';
import type { Database } from '@/db/database';
import type { ImportMode } from '@/domain/backupMerge';
import { buildBackup } from '@/export/backup';
import { parseBackup } from '@/export/backupParser';
import { createPickedFile } from './fakeFiles';
import { TEST_NOW } from './readings';

export function ignoreProgress() {
  return undefined;
}

export function formatBackup(readings: unknown[], overrides: object = {}): string {
  return JSON.stringify({ format: 'sixfold-backup', version: 1, exportedAt: TEST_NOW, readings, ...overrides });
}

export function exportBackupText(database: Database): Promise<string> {
  return database.runQuery((session) => buildBackup(session, TEST_NOW, ignoreProgress));
}

export async function importBackupText(
  database: Database,
  text: string,
  mode: ImportMode = 'merge',
  { isSignedIn = false } = {},
) {
  const { readings } = await parseBackup(createPickedFile(text), ignoreProgress);
  const entry = { editId: 'import', saveNumber: 1 };
  await database.runTransaction((session) =>
    importBackup(session, readings, { mode, isSignedIn, entry, now: TEST_NOW, onProgress: ignoreProgress }),
  );
}
