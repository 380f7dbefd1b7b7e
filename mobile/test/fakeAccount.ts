import { randomUUID } from 'node:crypto';
import isEqual from 'fast-deep-equal';
import type { ReadingRecord } from '@/domain/reading';
import { combineVectors, includesVector, VERSION_KEYS } from '@/domain/versions';

const PULL_PAGE_SIZE = 200;

function isSuperseded(stored: ReadingRecord, incoming: ReadingRecord) {
  return (
    incoming.updatedAt > stored.updatedAt &&
    VERSION_KEYS.every((key) =>
      includesVector(combineVectors([incoming.versions[key], incoming.versions.deleted]), stored.versions[key]),
    )
  );
}

export type FakeAccount = ReturnType<typeof createFakeAccount>;

/** One user's records on the fake server. */
export function createFakeAccount() {
  const rowsById = new Map<string, { record: ReadingRecord; cursor: number }>();
  const changeListeners = new Set<() => void>();
  let lastCursor = 0;

  return {
    userId: randomUUID(),
    changeListeners,
    listRecords: () => [...rowsById.values()].map((row) => row.record),

    /** Applies the push rule, and returns the accepted ids. */
    pushRecords(records: ReadingRecord[]) {
      const previousCursor = lastCursor;
      for (const record of records) {
        const storedRow = rowsById.get(record.id);
        if (storedRow && !isSuperseded(storedRow.record, record)) continue;
        lastCursor += 1;
        rowsById.set(record.id, { record, cursor: lastCursor });
      }
      if (lastCursor > previousCursor) changeListeners.forEach((listener) => listener());
      return records.filter((record) => isEqual(rowsById.get(record.id)?.record, record)).map(({ id }) => id);
    },

    pullPage(since: string | null) {
      const sinceCursor = since === null ? 0 : Date.parse(since);
      const changedRows = [...rowsById.values()]
        .filter((row) => row.cursor > sinceCursor)
        .sort((first, second) => first.cursor - second.cursor);
      const pageRows = changedRows.slice(0, PULL_PAGE_SIZE);
      return {
        readings: pageRows.map((row) => row.record),
        nextSince: new Date(pageRows.at(-1)?.cursor ?? sinceCursor).toISOString(),
        hasMore: changedRows.length > pageRows.length,
      };
    },
  };
}
