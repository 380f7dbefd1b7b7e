import { createDatabase, type Database } from '@/db/database';
import { createExpoSqlExecutor } from '@/db/expoSqlExecutor';
import { countReadings } from '@/db/readingSummaries';
import { writeRecords } from '@/db/records';
import { getPreviewOption } from './previewOptions';
import { createSampleJournal } from './sample/sampleJournal';

/** The app's own database, with the `storage` option's faults and the `sample` option's journal. */
export function createPreviewDatabase(): Database {
  const executeSql = createExpoSqlExecutor();
  const database = createDatabase(async (sql, parameters) => {
    const storageFault = getPreviewOption('storage');
    if (storageFault === 'full' && sql === 'COMMIT') throw new Error('database or disk is full');
    if (storageFault === 'unreadable' && /^select/i.test(sql)) throw new Error('disk I/O error');
    if (storageFault === 'newer' && sql === 'PRAGMA user_version') return [[Number.MAX_SAFE_INTEGER]];
    return executeSql(sql, parameters);
  });

  async function initialize(): Promise<void> {
    await database.initialize();
    const sampleName = getPreviewOption('sample');
    if (sampleName === null || (await database.runQuery(countReadings)) > 0) return;
    await database.runTransaction((session) => writeRecords(session, createSampleJournal(sampleName, new Date())));
    sessionStorage.removeItem('sample');
  }

  return { ...database, initialize };
}
