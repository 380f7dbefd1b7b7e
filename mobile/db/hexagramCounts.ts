import { eq } from 'drizzle-orm';
import { LINE_COUNT } from '@/domain/lines';
import type { Session } from './database';
import { readings } from './schema';

export interface HexagramCounts {
  primaryCount: number;
  resultingCount: number;
  /** For each line, bottom first, the readings with this primary hexagram in which the line is changing. */
  lineCounts: number[];
}

/** Counts the readings with one hexagram, drafts included. */
export async function countHexagramReadings(session: Session, hexagramNumber: number): Promise<HexagramCounts> {
  const primaryCasts = await session
    .select({ changingPositions: readings.changingPositions })
    .from(readings)
    .where(eq(readings.primaryNumber, hexagramNumber));
  return {
    primaryCount: primaryCasts.length,
    resultingCount: await session.$count(readings, eq(readings.resultingNumber, hexagramNumber)),
    lineCounts: Array.from(
      { length: LINE_COUNT },
      (_, index) => primaryCasts.filter((cast) => cast.changingPositions.includes(index + 1)).length,
    ),
  };
}
