import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { parseSearchQuery, type CastPattern, type NotationTerm, type WordsTerm } from '@/domain/searchSyntax';
import { mayContainNotation, readings } from './schema';

function containsText(text: string): SQL {
  return sql`instr(${readings.searchText}, ${text}) > 0`;
}

/** True where the primary or the resulting hexagram is in `hexagramNumbers`. */
export function hasHexagram(hexagramNumbers: number[]): SQL | undefined {
  return or(inArray(readings.primaryNumber, hexagramNumbers), inArray(readings.resultingNumber, hexagramNumbers));
}

export function matchesCastPattern({
  primaryNumber,
  changingPositions,
  resultingNumber,
}: CastPattern): SQL | undefined {
  return and(
    eq(readings.primaryNumber, primaryNumber),
    // The column is a JSON array of single digits.
    ...changingPositions.map((position) => sql`instr(${readings.changingPositions}, ${String(position)}) > 0`),
    resultingNumber === undefined ? undefined : eq(readings.resultingNumber, resultingNumber),
  );
}

function matchesWords({ words, hexagramNumbers }: WordsTerm): SQL | undefined {
  const containsWords = and(...words.map(containsText));
  return hexagramNumbers.length === 0 ? containsWords : or(hasHexagram(hexagramNumbers), containsWords);
}

/** Each side of the union uses an index, where a plain OR would scan the text of every reading. */
function matchesNotation({ text, pattern }: NotationTerm): SQL {
  return sql`rowid in (
    select rowid from ${readings} where ${matchesCastPattern(pattern)}
    union all
    select rowid from ${readings} where ${mayContainNotation} and ${containsText(text)}
  )`;
}

export function matchesSearchQuery(searchQuery: string): SQL | undefined {
  const terms = parseSearchQuery(searchQuery);
  return and(...terms.map((term) => (term.kind === 'notation' ? matchesNotation(term) : matchesWords(term))));
}
