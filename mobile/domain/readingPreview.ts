import type { Reading } from './reading';

/** The fields that a list row shows. */
export interface ReadingPreview extends Pick<
  Reading,
  'id' | 'question' | 'createdAt' | 'utcOffsetMinutes' | 'lines' | 'status'
> {
  hasNotes: boolean;
  hasOutcome: boolean;
  outcomeExcerpt: string;
}

export interface EarlierReading extends ReadingPreview {
  /** The positions that are changing both in this reading and in the one that it is compared with. */
  sharedPositions: number[];
}
