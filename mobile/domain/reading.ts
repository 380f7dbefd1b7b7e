import type { Cast } from './hexagrams';
import type { Lines } from './lines';
import type { Versions } from './versions';

export const TOPICS = ['relationship', 'work', 'decision', 'feeling', 'other'] as const;
export const METHODS = ['app_coins', 'app_yarrow', 'manual_coins', 'yarrow', 'other'] as const;

export type Topic = (typeof TOPICS)[number];
export type Method = (typeof METHODS)[number];

export const TOPIC_LABELS: Record<Topic, string> = {
  relationship: 'Relationship',
  work: 'Work',
  decision: 'Decision',
  feeling: 'Feeling',
  other: 'Other',
};

export const METHOD_LABELS: Record<Method, string> = {
  app_coins: 'Three coins',
  app_yarrow: 'Yarrow odds',
  manual_coins: 'Own coins',
  yarrow: 'Yarrow stalks',
  other: 'Other method',
};

export interface Interpretation {
  id: string;
  readingId: string;
  kind: 'custom' | 'followups';
  text: string;
  /** The lines that `text` was generated for. */
  lines: Lines;
  createdAt: string;
}

/** Timestamps are ISO 8601 in UTC with milliseconds, so they compare correctly as strings. */
export interface Reading extends Cast {
  id: string;
  question: string;
  topic: Topic | null;
  method: Method;
  createdAt: string;
  /** The device's offset east of UTC at `createdAt`. */
  utcOffsetMinutes: number;
  status: 'draft' | 'saved';
  notes: string;
  outcome: string;
  /** A calendar date, as yyyy-MM-dd. */
  reviewDate: string | null;
  parentReadingId: string | null;
  interpretations: Interpretation[];
  updatedAt: string;
  deletedAt: null;
  versions: Versions;
}

/** What remains of a deleted reading. */
export interface Tombstone {
  id: string;
  updatedAt: string;
  deletedAt: string;
  versions: Versions;
}

export type ReadingRecord = Reading | Tombstone;

/** Whether the user entered the lines, as opposed to the app casting them. */
export function isManualMethod(method: Method): boolean {
  return method !== 'app_coins' && method !== 'app_yarrow';
}

export function isTombstone(record: ReadingRecord): record is Tombstone {
  return record.deletedAt !== null;
}

export function isLiveReading(record: ReadingRecord): record is Reading {
  return record.deletedAt === null;
}
