import type { Hexagram } from '@/content/hexagrams';
import { buildLines, getHexagramByLines } from './hexagrams';
import { isYangLine } from './lines';

export type HexagramRelation = 'nuclear' | 'inverse' | 'opposite';

export function getRelatedHexagrams(hexagram: Hexagram): Record<HexagramRelation, Hexagram> {
  const lines = buildLines(hexagram);
  return {
    // Lines 2 to 4 form the lower trigram, and lines 3 to 5 the upper.
    nuclear: getHexagramByLines([...lines.slice(1, 4), ...lines.slice(2, 5)]),
    inverse: getHexagramByLines([...lines].reverse()),
    opposite: getHexagramByLines(lines.map((value) => (isYangLine(value) ? 8 : 7))),
  };
}
