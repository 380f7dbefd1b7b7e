import { formatHexagramTitle } from './hexagramLabels';
import { findHexagram, getHexagram } from './hexagrams';
import { findHexagramsByName } from './hexagramSearch';
import { joinWithAnd, normalizeSearchText } from './text';

/** Keeps a pasted page of text within SQLite's limit on expression depth. */
const MAX_TOKEN_COUNT = 100;
const MAX_NAME_WORD_COUNT = 4;

/** A number followed by an arrow is one token, whatever spaces surround the arrow. */
const TOKEN = /\d[\d.,]{0,13} *(?:-?>|→) *\d*(?!\S)|\S+/g;
const ARROW = /-?>|→/;
/** A trailing separator is accepted, so that results stay while the next digit is typed. */
const PRIMARY_NOTATION = /^\d{1,2}(?:\.[1-6](?:[.,][1-6])*)?[.,]?$/;

export interface CastPattern {
  primaryNumber: number;
  /** These positions must be changing. Others may be too. */
  changingPositions: number[];
  resultingNumber?: number;
}

/** Matches a reading whose text has every word, or whose primary or resulting hexagram is in `hexagramNumbers`. */
export interface WordsTerm {
  kind: 'words';
  words: string[];
  hexagramNumbers: number[];
}

/** Matches a reading whose cast fits `pattern`, or whose text contains `text`. */
export interface NotationTerm {
  kind: 'notation';
  text: string;
  pattern: CastPattern;
}

type SearchTerm = WordsTerm | NotationTerm;

/** Parses "47", "47.2", "47>16" or "2.2.3 > 46". Returns null for any other `token`. */
function parseNotation(token: string): SearchTerm | null {
  const [primaryText, resultingText = '', ...excessParts] = token.split(ARROW).map((part) => part.trim());
  if (!PRIMARY_NOTATION.test(primaryText) || excessParts.length > 0) return null;
  const [numberText, ...positionTexts] = primaryText.split(/[.,]/).filter(Boolean);
  const primary = findHexagram(numberText);
  const resulting = findHexagram(resultingText);
  if (!primary || (resultingText !== '' && !resulting)) return null;

  if (positionTexts.length === 0 && !resulting) {
    return { kind: 'words', words: [numberText], hexagramNumbers: [primary.number] };
  }
  const changingPositions = [...new Set(positionTexts.map(Number))];
  return {
    kind: 'notation',
    text: resulting ? token : primaryText,
    pattern: { primaryNumber: primary.number, changingPositions, resultingNumber: resulting?.number },
  };
}

/** Parses the longest hexagram name at the start of `tokens`, if there is one. */
function parseName(tokens: string[]): WordsTerm | null {
  for (let wordCount = Math.min(MAX_NAME_WORD_COUNT, tokens.length); wordCount > 0; wordCount -= 1) {
    const words = tokens.slice(0, wordCount);
    const hexagramNumbers = findHexagramsByName(words.join(' ')).map((hexagram) => hexagram.number);
    if (hexagramNumbers.length > 0) return { kind: 'words', words, hexagramNumbers };
  }
  return null;
}

/** Splits a Diary search into terms, all of which a reading must match. Their text is normalized. */
export function parseSearchQuery(searchQuery: string): SearchTerm[] {
  const tokens = normalizeSearchText(searchQuery).match(TOKEN)?.slice(0, MAX_TOKEN_COUNT) ?? [];
  const terms: SearchTerm[] = [];
  while (tokens.length > 0) {
    const nameTerm = parseName(tokens);
    const [token] = tokens.splice(0, nameTerm?.words.length ?? 1);
    terms.push(
      nameTerm ?? parseNotation(token) ?? { kind: 'words', words: token.trim().split(/ +/), hexagramNumbers: [] },
    );
  }
  return terms;
}

function formatTitle(hexagramNumber: number): string {
  return formatHexagramTitle(getHexagram(hexagramNumber));
}

function describePattern({ primaryNumber, changingPositions, resultingNumber }: CastPattern): string {
  const titles = [primaryNumber, resultingNumber]
    .filter((number) => number !== undefined)
    .map(formatTitle)
    .join(' → ');
  if (changingPositions.length === 0) return titles;
  return `${titles}, ${changingPositions.length === 1 ? 'line' : 'lines'} ${joinWithAnd(changingPositions)} changing`;
}

/** Names the hexagrams that `searchQuery` refers to, or returns null if it has only ordinary words. */
export function describeSearchQuery(searchQuery: string): string | null {
  const descriptions = parseSearchQuery(searchQuery)
    .map((term) =>
      term.kind === 'notation' ? describePattern(term.pattern) : term.hexagramNumbers.map(formatTitle).join(' or '),
    )
    .filter(Boolean);
  return descriptions.length === 0 ? null : `Looking for ${joinWithAnd([...new Set(descriptions)])}`;
}
