import type { DiaryFilter } from '@/state/diary';

/** The state of the Diary's search field and filter chips. */
export type DiarySearch = Required<Pick<DiaryFilter, 'searchQuery' | 'topic' | 'isAwaitingOutcome'>>;

export const EMPTY_SEARCH: DiarySearch = { searchQuery: '', topic: null, isAwaitingOutcome: false };

export function countActiveFilters({ topic, isAwaitingOutcome }: DiarySearch): number {
  return [topic !== null, isAwaitingOutcome].filter(Boolean).length;
}
