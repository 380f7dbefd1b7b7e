import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { min } from 'date-fns/min';
import { parse } from 'date-fns/parse';
import { subDays } from 'date-fns/subDays';
import { createSeededJournal } from '@/bench/seededJournal';
import { toReadingTime } from '@/domain/dates';
import { createReading } from '@/domain/editing';
import type { Lines } from '@/domain/lines';
import type { Method, Reading, Topic } from '@/domain/reading';
import extremeEntries from './extremes.json';
import journalEntries from './journal.json';

interface SampleEntry {
  /** Identifies the entry to the `parentKey` of its follow-ups. */
  key?: string;
  daysAgo: number;
  time: string;
  /** Line values, bottom first. */
  lines: string;
  question: string;
  topic?: string;
  method?: string;
  notes?: string;
  outcome?: string;
  /** Days from the reading to its `reviewDate`. */
  reviewInDays?: number;
  parentKey?: string;
}

function getSampleId(entryIndex: number): string {
  return `sample-${entryIndex + 1}`;
}

function findParentId(entries: SampleEntry[], { parentKey }: SampleEntry): string | null {
  if (parentKey === undefined) return null;
  const parentIndex = entries.findIndex(({ key }) => key === parentKey);
  if (parentIndex === -1) throw new Error(`parentKey must match the key of an entry, got "${parentKey}"`);
  return getSampleId(parentIndex);
}

function createSampleReading(entry: SampleEntry, id: string, parentReadingId: string | null, now: Date): Reading {
  const date = min([parse(entry.time, 'HH:mm', subDays(now, entry.daysAgo)), now]);
  const reading = createReading(
    id,
    {
      ...toReadingTime(date),
      question: entry.question,
      topic: (entry.topic ?? null) as Topic | null,
      method: (entry.method ?? 'app_coins') as Method,
      lines: [...entry.lines].map(Number) as Lines,
      status: 'saved',
      parentReadingId,
    },
    { editId: id, saveNumber: 1 },
    date,
  );
  const reviewDate = entry.reviewInDays === undefined ? null : format(addDays(date, entry.reviewInDays), 'yyyy-MM-dd');
  return { ...reading, notes: entry.notes ?? '', outcome: entry.outcome ?? '', reviewDate };
}

/**
 * `extremes` has the longest text and names that a screen must fit, and `large` has 10,000 readings over nine years.
 * Any other `sampleName` gives a realistic journal.
 */
export function createSampleJournal(sampleName: string, now: Date): Reading[] {
  // Notes are most of the bytes, and the preview's SQLite writes slowly.
  if (sampleName === 'large') return createSeededJournal(10_000, 1).map((reading) => ({ ...reading, notes: '' }));
  const entries: SampleEntry[] = sampleName === 'extremes' ? extremeEntries : journalEntries;
  return entries.map((entry, index) =>
    createSampleReading(entry, getSampleId(index), findParentId(entries, entry), now),
  );
}
