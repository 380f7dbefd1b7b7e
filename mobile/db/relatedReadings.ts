import { and, eq, lt, type SQL } from 'drizzle-orm';
import { isChangingLine } from '@/domain/lines';
import type { Reading } from '@/domain/reading';
import type { EarlierReading, ReadingPreview } from '@/domain/readingPreview';
import type { Session } from './database';
import { newestFirstOrder, previewSelection } from './readingSummaries';
import { readings } from './schema';

/** The fields of a reading that determine which readings relate to it. */
type RelationFields = Pick<Reading, 'id' | 'parentReadingId' | 'createdAt' | 'primaryNumber' | 'changingPositions'>;

export interface RelatedReadingSet {
  /** Null if the reading has no parent, or the parent is not stored. */
  parent: ReadingPreview | null;
  followUps: ReadingPreview[];
  /** Readings with the same primary hexagram: first those that share a changing line, each group newest first. */
  earlierReadings: EarlierReading[];
}

function listPreviews(session: Session, condition: SQL | undefined): Promise<ReadingPreview[]> {
  return session
    .select(previewSelection)
    .from(readings)
    .where(condition)
    .orderBy(...newestFirstOrder);
}

async function listEarlierReadings(session: Session, reading: RelationFields): Promise<EarlierReading[]> {
  const previews = await listPreviews(
    session,
    and(eq(readings.primaryNumber, reading.primaryNumber), lt(readings.createdAt, reading.createdAt)),
  );
  const earlierReadings = previews.map((preview) => ({
    ...preview,
    sharedPositions: reading.changingPositions.filter((position) => isChangingLine(preview.lines[position - 1])),
  }));
  return [
    ...earlierReadings.filter(({ sharedPositions }) => sharedPositions.length > 0),
    ...earlierReadings.filter(({ sharedPositions }) => sharedPositions.length === 0),
  ];
}

export async function findRelatedReadings(session: Session, reading: RelationFields): Promise<RelatedReadingSet> {
  const [parent = null] =
    reading.parentReadingId === null ? [] : await listPreviews(session, eq(readings.id, reading.parentReadingId));
  return {
    parent,
    followUps: await listPreviews(session, eq(readings.parentReadingId, reading.id)),
    earlierReadings: await listEarlierReadings(session, reading),
  };
}
