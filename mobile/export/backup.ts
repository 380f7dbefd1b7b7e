import type { Session } from '@/db/database';
import { mapJsonChunks } from '@/db/readingChunks';
import type { ProgressListener } from '@/domain/chunks';

export const BACKUP_FORMAT = 'sixfold-backup';
export const BACKUP_VERSION = 1;

const RECORD_SEPARATOR = ',\n';

/** Returns the JSON text of a backup, with one reading on each line. */
export async function buildBackup(session: Session, now: Date, onProgress: ProgressListener): Promise<string> {
  const chunks = await mapJsonChunks(session, onProgress, (jsonTexts) => jsonTexts.join(RECORD_SEPARATOR));
  const header = `"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"exportedAt":"${now.toISOString()}"`;
  return `{${header},"readings":[\n${chunks.join(RECORD_SEPARATOR)}\n]}\n`;
}
