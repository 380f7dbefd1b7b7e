const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
// The `u` flag is avoided: Babel rewrites it into a pattern that also consumes the preceding character.
const PAIR_OR_UNSTORABLE = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;
// On Hermes, `toLocaleString` builds a native formatter on every call.
const INTEGER_FORMAT = new Intl.NumberFormat('en-GB');

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

/** Removes NUL and unpaired surrogates, which PostgreSQL rejects. */
export function sanitizeText(text: string): string {
  return text.replace(PAIR_OR_UNSTORABLE, '$1');
}

export function isStorableText(text: string): boolean {
  return sanitizeText(text).length === text.length;
}

/** Folds case, accents and typographic quotes. Upper case also equates ß with ss and ς with σ. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”„]/g, '"')
    .toUpperCase();
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Example: "1, 3 and 5". */
export function joinWithAnd(items: (string | number)[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(Math.round(value));
}

/** Examples: "1 reading", "1,200 readings". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}
