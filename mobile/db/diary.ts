import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import type { Topic } from '@/domain/reading';
import type { ReadingPreview } from '@/domain/readingPreview';
import type { CastPattern } from '@/domain/searchSyntax';
import type { Session } from './database';
import { hasText, newestFirstOrder, previewSelection } from './readingSummaries';
import { readings } from './schema';
import { hasHexagram, matchesCastPattern, matchesSearchQuery } from './searchConditions';

export const DIARY_PAGE_SIZE = 30;

/** The last row of the previous page. */
export type DiaryCursor = Pick<ReadingPreview, 'createdAt' | 'id'>;

/** A reading must match every field that is set. */
export interface DiaryFilter {
  searchQuery?: string;
  topic?: Topic | null;
  isAwaitingOutcome?: boolean;
  /** The primary or the resulting hexagram. */
  hexagramNumber?: number;
  castPattern?: CastPattern;
}

function matchesFilter({
  searchQuery,
  topic,
  isAwaitingOutcome,
  hexagramNumber,
  castPattern,
}: DiaryFilter): SQL | undefined {
  return and(
    topic ? eq(readings.topic, topic) : undefined,
    isAwaitingOutcome ? not(hasText(readings.outcome)) : undefined,
    hexagramNumber ? hasHexagram([hexagramNumber]) : undefined,
    castPattern ? matchesCastPattern(castPattern) : undefined,
    searchQuery ? matchesSearchQuery(searchQuery) : undefined,
  );
}

/** Returns one page of the readings that match `filter`, newest first. */
export function listDiaryPage(
  session: Session,
  filter: DiaryFilter,
  cursor: DiaryCursor | null,
): Promise<ReadingPreview[]> {
  const isAfterCursor = cursor
    ? sql`(${readings.createdAt}, ${readings.id}) < (${cursor.createdAt}, ${cursor.id})`
    : undefined;
  return session
    .select(previewSelection)
    .from(readings)
    .where(and(isAfterCursor, matchesFilter(filter)))
    .orderBy(...newestFirstOrder)
    .limit(DIARY_PAGE_SIZE);
}
