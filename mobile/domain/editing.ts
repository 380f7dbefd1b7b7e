import isEqual from 'fast-deep-equal';
import { resolveCast } from './hexagrams';
import type { Reading, ReadingRecord, Tombstone } from './reading';
import {
  addVersionEntry,
  CONTENT_VERSION_KEYS,
  FIELDS_BY_VERSION_KEY,
  moveEntriesToDeleted,
  type ContentVersionKey,
  type VersionEntry,
} from './versions';

export type NewReading = Pick<
  Reading,
  'question' | 'topic' | 'method' | 'createdAt' | 'utcOffsetMinutes' | 'lines' | 'status' | 'parentReadingId'
>;

export type ReadingChanges = Partial<
  Pick<Reading, ContentVersionKey | 'utcOffsetMinutes' | 'status' | 'interpretations'>
>;

/** Returns `candidate`, or 1 ms after `previousTimestamp` if that is later. */
export function advanceTimestamp(previousTimestamp: string, candidate: Date | string = previousTimestamp): string {
  return new Date(Math.max(Date.parse(previousTimestamp) + 1, new Date(candidate).getTime())).toISOString();
}

export function createReading(id: string, fields: NewReading, entry: VersionEntry, now: Date): Reading {
  return {
    id,
    ...fields,
    ...resolveCast(fields.lines),
    notes: '',
    outcome: '',
    reviewDate: null,
    interpretations: [],
    updatedAt: now.toISOString(),
    deletedAt: null,
    versions: addVersionEntry({}, ['created'], entry),
  };
}

/** Applies `changes` and records `entry` under each versioned field whose value changed. */
export function applyEdit(reading: Reading, changes: ReadingChanges, entry: VersionEntry, now: Date): Reading {
  const editedReading = { ...reading, ...changes, ...(changes.lines && resolveCast(changes.lines)) };
  if (isEqual(editedReading, reading)) return reading;
  const changedKeys = CONTENT_VERSION_KEYS.filter((key) =>
    FIELDS_BY_VERSION_KEY[key].some((field) => !isEqual(editedReading[field], reading[field])),
  );
  return {
    ...editedReading,
    updatedAt: advanceTimestamp(reading.updatedAt, now),
    versions: addVersionEntry(reading.versions, changedKeys, entry),
  };
}

export function createTombstone(record: Pick<ReadingRecord, 'id' | 'updatedAt' | 'versions'>, now: Date): Tombstone {
  const updatedAt = advanceTimestamp(record.updatedAt, now);
  return { id: record.id, updatedAt, deletedAt: updatedAt, versions: moveEntriesToDeleted(record.versions) };
}
