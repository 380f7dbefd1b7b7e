import { min } from 'date-fns/min';
import { parse } from 'date-fns/parse';
import { subDays } from 'date-fns/subDays';
import { toReadingTime } from '@/domain/dates';
import { createReading } from '@/domain/editing';
import type { Lines } from '@/domain/lines';
import type { Method, Reading, Topic } from '@/domain/reading';
import extremeEntries from './extremes.json';
import journalEntries from './journal.json';

interface SampleEntry {
  daysAgo: number;
  time: string;
  /** Line values, bottom first. */
  lines: string;
  question: string;
  topic?: string;
  method?: string;
  notes?: string;
  outcome?: string;
}

function createSampleReading(entry: SampleEntry, id: string, now: Date): Reading {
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
      parentReadingId: null,
    },
    { editId: id, saveNumber: 1 },
    date,
  );
  return { ...reading, notes: entry.notes ?? '', outcome: entry.outcome ?? '' };
}

/** `extremes` has the longest text and names that a screen must fit; any other name gives a realistic journal. */
export function createSampleJournal(sampleName: string, now: Date): Reading[] {
  const entries: SampleEntry[] = sampleName === 'extremes' ? extremeEntries : journalEntries;
  return entries.map((entry, index) => createSampleReading(entry, `sample-${index + 1}`, now));
}
