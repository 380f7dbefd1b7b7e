import { and, desc, sql, type SQL } from 'drizzle-orm';
import type { ReadingSummary } from '@/domain/reading';
import { normalizeSearchText } from '@/domain/text';
import type { Session } from './database';
import { summarySelection } from './readingSummaries';
import { readings } from './schema';

export const DIARY_PAGE_SIZE = 30;

/** The last row of the previous page. */
export type DiaryCursor = Pick<ReadingSummary, 'createdAt' | 'id'>;

export interface DiaryFilter {
  searchQuery: string;
}

function buildSearchConditions(searchQuery: string): SQL[] {
  const words = normalizeSearchText(searchQuery).split(/\s+/).filter(Boolean);
  return words.map((word) => sql`instr(${readings.searchText}, ${word}) > 0`);
}

/** Returns one page of the readings that match `filter`, newest first. */
export function listDiaryPage(
  session: Session,
  filter: DiaryFilter,
  cursor: DiaryCursor | null,
): Promise<ReadingSummary[]> {
  const isAfterCursor = cursor
    ? sql`(${readings.createdAt}, ${readings.id}) < (${cursor.createdAt}, ${cursor.id})`
    : undefined;
  return session
    .select(summarySelection)
    .from(readings)
    .where(and(isAfterCursor, ...buildSearchConditions(filter.searchQuery)))
    .orderBy(desc(readings.createdAt), desc(readings.id))
    .limit(DIARY_PAGE_SIZE);
}
