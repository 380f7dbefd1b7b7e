import Papa from 'papaparse';
import { csvSelection } from '@/db/csvSelection';
import type { Session } from '@/db/database';
import { mapRowChunks } from '@/db/readingChunks';
import type { ProgressListener } from '@/domain/chunks';

/** Papa Parse's default pattern misses text that has several lines. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

function formatRows(rows: unknown[][]): string {
  // Joining copies the text into one string. Concatenating would keep every cell alive until the export ends.
  return [Papa.unparse(rows, { escapeFormulae: FORMULA_PREFIX }), '\r\n'].join('');
}

/** Returns every reading as CSV, oldest first. Excel needs the byte order mark to read it as UTF-8. */
export async function buildCsv(session: Session, onProgress: ProgressListener): Promise<string> {
  const chunks = await mapRowChunks(session, csvSelection, { onProgress }, formatRows);
  return [Papa.BYTE_ORDER_MARK, formatRows([Object.keys(csvSelection)]), ...chunks].join('');
}
