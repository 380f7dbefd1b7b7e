import { createTombstone } from '@/domain/editing';
import { ignoreProgress } from '@/test/backups';
import { buildReading, storeRecords, TEST_NOW } from '@/test/readings';
import { createTestDatabase } from '@/test/sqlJsExecutor';
import { clearJournal, deleteAllData } from './bulkDeletion';
import type { Session } from './database';
import { saveFormDraft } from './formDrafts';
import { account } from './schema';

const options = { now: TEST_NOW, onProgress: ignoreProgress };

describe.each([
  ['clearJournal', clearJournal, ['deleted']],
  [
    'deleteAllData, signed out',
    (session: Session) => deleteAllData(session, { ...options, isSignedIn: false }),
    ['deleted'],
  ],
  [
    'deleteAllData, signed in',
    (session: Session) => deleteAllData(session, { ...options, isSignedIn: true }),
    ['deleted', 'live'],
  ],
])('%s', (_name, deleteData, expectedTombstoneIds) => {
  async function queryAfterDeletion(query: string) {
    const database = await createTestDatabase();
    await database.runQuery((session) => session.insert(account).values({ userId: 'user', email: 'mei@example.com' }));
    await database.runQuery((session) => saveFormDraft(session, 'question', { question: 'Unfinished' }));
    await storeRecords(database, [
      buildReading({ id: 'live' }),
      createTombstone(buildReading({ id: 'deleted' }), TEST_NOW),
    ]);
    await database.runTransaction(deleteData);
    return (await database.executeSql(query)).flat();
  }

  test('removes every reading', async () => {
    expect(await queryAfterDeletion('select id from readings')).toEqual([]);
  });

  test('removes the form drafts', async () => {
    expect(await queryAfterDeletion('select form_name from form_drafts')).toEqual([]);
  });

  test(`leaves the tombstones ${expectedTombstoneIds}`, async () => {
    expect(await queryAfterDeletion('select id from tombstones order by id')).toEqual(expectedTombstoneIds);
  });
});
