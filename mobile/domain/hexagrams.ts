import { HEXAGRAMS, type Hexagram } from '@/content/hexagrams';
import { getChangingPositions, getResultingLines, isYangLine, type Lines } from './lines';

export interface Cast {
  lines: Lines;
  primaryNumber: number;
  resultingNumber: number | null;
  changingPositions: number[];
}

const hexagramsByBinary = new Map(HEXAGRAMS.map((hexagram) => [hexagram.binary, hexagram]));

export function getHexagram(hexagramNumber: number): Hexagram {
  const hexagram = HEXAGRAMS[hexagramNumber - 1];
  if (!hexagram) throw new RangeError(`hexagramNumber must be between 1 and 64, got ${hexagramNumber}`);
  return hexagram;
}

/** Looks up unvalidated input, such as a route parameter. */
export function findHexagram(numberText: string): Hexagram | undefined {
  return HEXAGRAMS[Number(numberText) - 1];
}

export function getHexagramByLines(lines: Lines): Hexagram {
  const hexagram = hexagramsByBinary.get(lines.map((value) => (isYangLine(value) ? '1' : '0')).join(''));
  if (!hexagram) throw new RangeError(`lines must have 6 values, got ${lines.length}`);
  return hexagram;
}

/** Returns the lines that cast `hexagram` with the given 1-based positions changing. */
export function buildLines(hexagram: Hexagram, changingPositions: number[] = []): Lines {
  return [...hexagram.binary].map((digit, index) => {
    if (changingPositions.includes(index + 1)) return digit === '1' ? 9 : 6;
    return digit === '1' ? 7 : 8;
  });
}

export function resolveCast(lines: Lines): Cast {
  const changingPositions = getChangingPositions(lines);
  return {
    lines,
    primaryNumber: getHexagramByLines(lines).number,
    resultingNumber: changingPositions.length > 0 ? getHexagramByLines(getResultingLines(lines)).number : null,
    changingPositions,
  };
}
