import Papa from 'papaparse';
import type { Session } from '@/db/database';
import { mapReadingChunks } from '@/db/readingChunks';
import type { ProgressListener } from '@/domain/chunks';
import { toLocalDate } from '@/domain/dates';
import { METHOD_LABELS, type Reading } from '@/domain/reading';

type Row = (string | number | null)[];

const COLUMN_NAMES = ['date', 'question', 'method', 'lines', 'primary', 'resulting', 'changing', 'notes', 'outcome'];
/** Papa Parse's default pattern misses text that has several lines. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

function buildRow(reading: Reading): Row {
  return [
    toLocalDate(reading).toISOString().slice(0, 'yyyy-MM-dd HH:mm'.length).replace('T', ' '),
    reading.question,
    METHOD_LABELS[reading.method],
    // Spreadsheets read "2,5" as a number and "2-5" as a date, but "2 5" as text.
    reading.lines.join(' '),
    reading.primaryNumber,
    reading.resultingNumber,
    reading.changingPositions.join(' '),
    reading.notes,
    reading.outcome,
  ];
}

function formatRows(rows: Row[]): string {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PREFIX })}\r\n`;
}

/** Returns every reading as CSV, oldest first. Excel needs the byte order mark to read it as UTF-8. */
export async function buildCsv(session: Session, onProgress: ProgressListener): Promise<string> {
  const chunks = await mapReadingChunks(session, onProgress, (chunk) => formatRows(chunk.map(buildRow)));
  return [Papa.BYTE_ORDER_MARK, formatRows([COLUMN_NAMES]), ...chunks].join('');
}
