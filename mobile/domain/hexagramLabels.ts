import type { Hexagram } from '@/content/hexagrams';
import { getHexagram, getHexagramByLines, resolveCast } from './hexagrams';
import { getChangingPositions, type Lines } from './lines';
import { capitalizeText, joinWithAnd } from './text';

/** Example: "5 Waiting". */
export function formatHexagramTitle(hexagram: Hexagram): string {
  return `${hexagram.number} ${hexagram.name}`;
}

/** Example: "Water over Heaven". */
export function formatTrigrams(hexagram: Hexagram): string {
  return `${capitalizeText(hexagram.upperTrigram)} over ${capitalizeText(hexagram.lowerTrigram)}`;
}

/** Examples: "5 Waiting → 60 Limitation", "48 The Well · unchanging". */
export function formatCastSummary(lines: Lines): string {
  const { primaryNumber, resultingNumber } = resolveCast(lines);
  const primaryTitle = formatHexagramTitle(getHexagram(primaryNumber));
  if (resultingNumber === null) return `${primaryTitle} · unchanging`;
  return `${primaryTitle} → ${formatHexagramTitle(getHexagram(resultingNumber))}`;
}

/** Returns the screen reader label of a figure. */
export function describeFigure(lines: Lines): string {
  const hexagram = getHexagramByLines(lines);
  const positions = getChangingPositions(lines);
  const description = `Hexagram ${hexagram.number}, ${hexagram.name}. ${formatTrigrams(hexagram)}.`;
  if (positions.length === 0) return description;
  if (positions.length === 1) return `${description} Line ${positions[0]} is changing.`;
  return `${description} Lines ${joinWithAnd(positions)} are changing.`;
}
