import type { Reading } from '@/domain/reading';
import { formatEpochDay, getCurrentDay } from '@/domain/statistics/epochDays';
import { formatPeriod } from '@/domain/statistics/summaries';
import { buildReading, storeRecords, TEST_NOW } from '@/test/readings';
import { createTestDatabase } from '@/test/sqlJsExecutor';
import { loadStatistics } from './statistics';

/** The default `now` is Saturday 9 January 2027 in New York. */
async function loadJournalStatistics(readings: Reading[], now = TEST_NOW) {
  const database = await createTestDatabase();
  await storeRecords(database, readings);
  return database.runQuery((session) => loadStatistics(session, getCurrentDay(now)));
}

/** `localTime` is yyyy-MM-ddTHH:mm at `utcOffsetMinutes`. */
function buildReadingAt(localTime: string, utcOffsetMinutes = -300) {
  const createdAt = new Date(Date.parse(`${localTime}Z`) - utcOffsetMinutes * 60_000).toISOString();
  return buildReading({ createdAt, utcOffsetMinutes });
}

function loadDateStatistics(dates: string[], now = TEST_NOW) {
  return loadJournalStatistics(
    dates.map((date) => buildReadingAt(`${date}T09:00`)),
    now,
  );
}

function loadCastStatistics(casts: string[]) {
  return loadJournalStatistics(casts.map((lines) => buildReading({ lines })));
}

describe('headline figures', () => {
  test('are zero for an empty journal', async () => {
    expect(await loadJournalStatistics([])).toMatchObject({
      readingCount: 0,
      pace: 0,
      bestStreak: 0,
      currentStreak: 0,
      longestPause: 0,
      lastReading: null,
    });
  });

  test('exclude drafts', async () => {
    const statistics = await loadJournalStatistics([buildReading(), buildReading({ status: 'draft' })]);

    expect(statistics.readingCount).toBe(1);
  });

  test.each([
    ['at least one week', ['2027-01-08', '2027-01-09'], 2],
    ['fractional weeks', ['2026-12-30', '2027-01-01', '2027-01-09'], 2.1],
    ['the weeks up to today, not up to the last reading', ['2026-12-12', '2026-12-13'], 0.5],
  ])('pace divides by %s', async (_description, dates, expectedPace) => {
    expect((await loadDateStatistics(dates)).pace).toBe(expectedPace);
  });

  test('several readings on one day add one day to a streak', async () => {
    expect((await loadDateStatistics(['2026-12-31', '2027-01-01', '2026-12-31'])).bestStreak).toBe(2);
  });

  test.each([
    ['is the difference between reading days', ['2027-01-06', '2027-01-03', '2027-01-07'], 3],
    ['excludes the gap up to today', ['2026-06-01', '2026-06-03'], 2],
    ['is 0 with one reading day', ['2026-06-01', '2026-06-01'], 0],
  ])('the longest pause %s', async (_description, dates, expectedPause) => {
    expect((await loadDateStatistics(dates)).longestPause).toBe(expectedPause);
  });

  test.each([
    ['2027-01-07T12:00', 2],
    ['2027-01-08T23:59', 2],
    ['2027-01-09T00:00', 0],
  ])('at %s the current streak of 6 and 7 January is %i', async (localTime, expectedStreak) => {
    const dates = ['2027-01-01', '2027-01-02', '2027-01-03', '2027-01-06', '2027-01-07'];

    expect((await loadDateStatistics(dates, new Date(localTime))).currentStreak).toBe(expectedStreak);
  });

  test('days since the last reading are calendar days', async () => {
    expect((await loadJournalStatistics([buildReadingAt('2027-01-08T23:59')])).lastReading?.daysAgo).toBe(1);
  });
});

describe('time zones', () => {
  test('26 and 27 March 2017 in Berlin are a streak of 2', async () => {
    const readings = [buildReadingAt('2017-03-26T00:30', 60), buildReadingAt('2017-03-27T00:30', 120)];

    expect((await loadJournalStatistics(readings)).bestStreak).toBe(2);
  });

  test('24 and 27 March 2017 in Berlin are a pause of 3', async () => {
    const readings = [buildReadingAt('2017-03-24T00:30', 60), buildReadingAt('2017-03-27T00:30', 120)];

    expect((await loadJournalStatistics(readings)).longestPause).toBe(3);
  });

  test('readings from Los Angeles keep their dates and streak in New York', async () => {
    const { dayCounts, bestStreak } = await loadJournalStatistics([
      buildReadingAt('2026-06-01T08:00', -420),
      buildReadingAt('2026-06-02T23:30', -420),
    ]);

    expect([...dayCounts.keys()].map((epochDay) => formatEpochDay(epochDay, 'd MMMM'))).toEqual(['1 June', '2 June']);
    expect(bestStreak).toBe(2);
  });

  test('a reading dated tomorrow after westward travel is 0 days ago', async () => {
    expect(await loadJournalStatistics([buildReadingAt('2027-01-10T01:00', 780)])).toMatchObject({
      currentStreak: 1,
      lastReading: { daysAgo: 0 },
    });
  });

  test.each([
    ['2026-06-02T23:30', -420, 1, 23],
    ['2026-06-07T00:10', 345, 6, 0],
    ['1969-07-20T22:56', -240, 6, 22],
  ])('%s at offset %i has weekday index %i and hour %i', async (localTime, offset, expectedIndex, expectedHour) => {
    const { weekdayCounts, hourCounts } = await loadJournalStatistics([buildReadingAt(localTime, offset)]);

    expect([weekdayCounts.indexOf(1), hourCounts.indexOf(1)]).toEqual([expectedIndex, expectedHour]);
  });
});

describe('counts', () => {
  test('ties in the top five go to the lower number', async () => {
    const { topHexagrams } = await loadCastStatistics([
      '878787',
      '787878',
      '987878',
      '777778',
      '788878',
      '888888',
      '777777',
    ]);

    expect(topHexagrams.map(({ hexagramNumber }) => hexagramNumber)).toEqual([63, 1, 2, 3, 43]);
  });

  test('the top five holds only hexagrams that were cast as the primary', async () => {
    expect((await loadCastStatistics(['779878'])).topHexagrams).toEqual([{ hexagramNumber: 5, count: 1 }]);
  });

  test('line positions count changing lines, bottom first', async () => {
    expect((await loadCastStatistics(['979878', '677776', '787878'])).lineCounts).toEqual([2, 0, 1, 0, 0, 1]);
  });

  test('a reading with several changing lines counts once in their share', async () => {
    expect((await loadCastStatistics(['999999', '787878'])).changingReadingCount).toBe(1);
  });

  test('an outcome of white space is no outcome', async () => {
    const readings = ['It rooted.', ' \n', ''].map((outcome) => buildReading({ outcome }));

    expect((await loadJournalStatistics(readings)).outcomeCount).toBe(1);
  });
});

describe('periods', () => {
  test('empty months appear as zero', async () => {
    const { periods } = await loadDateStatistics(['2026-02-01', '2026-10-31', '2026-10-01']);

    expect(periods.map((period) => period.map(({ readingCount }) => readingCount))).toEqual([
      [1, 0, 0, 0, 0, 0, 0, 0, 2, 0, 0, 0],
    ]);
  });

  test('only the current period is kept without readings', async () => {
    const { periods } = await loadDateStatistics(['2026-01-31', '1969-07-20']);

    expect(periods.map(formatPeriod)).toEqual(['Feb 1969 – Jan 1970', 'Feb 2025 – Jan 2026', 'Feb 2026 – Jan 2027']);
  });

  test('a reading in a future month follows the current period', async () => {
    const { periods, currentPeriodIndex } = await loadDateStatistics(['2027-03-01']);

    expect(formatPeriod(periods[currentPeriodIndex + 1])).toBe('Feb 2027 – Jan 2028');
  });

  test('a leap day is in the calendar', async () => {
    const { periods } = await loadDateStatistics(['2024-02-29']);

    expect(periods[0][0].dayCounts.slice(27)).toEqual([0, 1]);
  });

  test('years are calendar years, newest first', async () => {
    expect((await loadDateStatistics(['2026-01-05', '2026-12-31', '2023-05-05'])).yearCounts).toEqual([
      { year: 2026, count: 2 },
      { year: 2023, count: 1 },
    ]);
  });
});
