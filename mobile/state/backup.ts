import { buildBackup } from '@/export/backup';
import { formatBaseName } from '@/export/fileNames';
import { useProgressMutation, type ProgressMutation } from './progressMutation';
import { useServices } from './services';

/** Writes a backup of the whole journal and opens the share sheet. It is pending until the sheet closes. */
export function useExportBackup(): ProgressMutation<void> {
  const { database, files, clock } = useServices();
  return useProgressMutation(async (onProgress) => {
    const now = clock.getNow();
    const text = await database.runQuery((session) => buildBackup(session, now, onProgress));
    await files.shareFile(await files.writeTextFile(formatBaseName('backup', now), 'json', text));
  });
}
