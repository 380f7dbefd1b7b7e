import type { Session } from '@/db/database';
import { listReadingsAsJson } from '@/db/readingChunks';
import type { ProgressListener } from '@/domain/chunks';

export const BACKUP_FORMAT = 'sixfold-backup';
export const BACKUP_VERSION = 1;

/** Returns the JSON text of a backup, with one reading on each line. */
export async function buildBackup(session: Session, now: Date, onProgress: ProgressListener): Promise<string> {
  const jsonTexts = await listReadingsAsJson(session, { onProgress });
  const header = `"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"exportedAt":"${now.toISOString()}"`;
  return `{${header},"readings":[\n${jsonTexts.join(',\n')}\n]}\n`;
}
