import type { RequestSender } from '@/api/client';
import type { Database } from '@/db/database';

/** A pull has no total: the server says only whether another page follows. */
export type SyncProgress =
  { direction: 'push'; recordCount: number; totalCount: number } | { direction: 'pull'; recordCount: number };

/** What one sync works with. Both `database` and `sendRequest` are bound to the token that it started with. */
export interface SyncContext {
  database: Pick<Database, 'runQuery' | 'runTransaction'>;
  sendRequest: RequestSender;
  onProgress(progress: SyncProgress): void;
  /** Called after a pull has changed a reading. */
  onJournalChange(): void;
}
