import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Lines } from '@/domain/lines';
import type { Interpretation, Method, Reading, Topic } from '@/domain/reading';
import type { Versions } from '@/domain/versions';

/** `local` until the device has had an account; then `pending` until the server accepts the row. */
export type SyncState = 'local' | 'pending' | 'synced';

/**
 * True for the few readings whose text could contain notation such as "47.2" or "47>16". A query must repeat this
 * expression for SQLite to use the partial index on it.
 */
export const mayContainNotation = sql`(search_text glob '*.[1-6]*' or search_text glob '*>*' or search_text glob '*→*')`;

// Long text columns come last, so that reading the short ones never loads overflow pages.
export const readings = sqliteTable(
  'readings',
  {
    id: text('id').primaryKey(),
    createdAt: text('created_at').notNull(),
    utcOffsetMinutes: integer('utc_offset_minutes').notNull(),
    topic: text('topic').$type<Topic>(),
    method: text('method').$type<Method>().notNull(),
    lines: text('lines', { mode: 'json' }).$type<Lines>().notNull(),
    primaryNumber: integer('primary_number').notNull(),
    resultingNumber: integer('resulting_number'),
    changingPositions: text('changing_positions', { mode: 'json' }).$type<number[]>().notNull(),
    status: text('status').$type<Reading['status']>().notNull(),
    reviewDate: text('review_date'),
    parentReadingId: text('parent_reading_id'),
    updatedAt: text('updated_at').notNull(),
    syncState: text('sync_state').$type<SyncState>().notNull(),
    /** Why the server refused this version of the row. Every write resets it. */
    rejectionReason: text('rejection_reason'),
    question: text('question').notNull(),
    outcome: text('outcome').notNull(),
    notes: text('notes').notNull(),
    /** The question, notes and outcome after `normalizeSearchText`. */
    searchText: text('search_text').notNull(),
    interpretations: text('interpretations', { mode: 'json' }).$type<Interpretation[]>().notNull(),
    versions: text('versions', { mode: 'json' }).$type<Versions>().notNull(),
  },
  (table) => [
    index('readings_created_at').on(table.createdAt, table.id),
    index('readings_sync_state').on(table.syncState),
    index('readings_drafts')
      .on(table.status)
      .where(sql`status = 'draft'`),
    index('readings_primary_number').on(table.primaryNumber, table.changingPositions, table.resultingNumber),
    index('readings_resulting_number').on(table.resultingNumber, table.primaryNumber),
    index('readings_with_notation').on(table.createdAt).where(mayContainNotation),
    index('readings_review_date')
      .on(table.reviewDate)
      .where(sql`review_date is not null`),
    index('readings_parent_reading_id')
      .on(table.parentReadingId)
      .where(sql`parent_reading_id is not null`),
  ],
);

export const tombstones = sqliteTable(
  'tombstones',
  {
    userId: text('user_id').notNull(),
    id: text('id').notNull(),
    updatedAt: text('updated_at').notNull(),
    deletedAt: text('deleted_at').notNull(),
    syncState: text('sync_state').$type<SyncState>().notNull(),
    rejectionReason: text('rejection_reason'),
    versions: text('versions', { mode: 'json' }).$type<Versions>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

/** At most one row: the account that was last signed in. It outlives sign-out. */
export const account = sqliteTable('account', {
  userId: text('user_id').primaryKey(),
  email: text('email').notNull(),
  syncCursor: text('sync_cursor'),
  lastSyncAt: text('last_sync_at'),
});

/** Unsubmitted form input, kept across restarts. */
export const formDrafts = sqliteTable('form_drafts', {
  formName: text('form_name').primaryKey(),
  fields: text('fields', { mode: 'json' }).$type<object>().notNull(),
});
