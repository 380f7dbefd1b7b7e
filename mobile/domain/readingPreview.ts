import type { ReadingSummary } from './reading';

/** The fields of a list row that also shows how the reading unfolded. */
export interface ReadingPreview extends ReadingSummary {
  outcomeExcerpt: string;
}

export interface EarlierReading extends ReadingPreview {
  /** The positions that are changing both in this reading and in the one that it is compared with. */
  sharedPositions: number[];
}
