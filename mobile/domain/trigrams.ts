import { HEXAGRAMS, type Hexagram } from '@/content/hexagrams';
import type { Lines } from './lines';

export interface Trigram {
  name: string;
  chineseName: string;
  pinyin: string;
  /** Three line values, bottom first. */
  lines: Lines;
  quality: string;
  familyRole: string;
}

/** Keyed by a hexagram's `upperTrigram` or `lowerTrigram`. Qualities and family roles follow the Shuogua. */
export const TRIGRAMS: Record<string, Trigram> = {
  heaven: {
    name: 'Heaven',
    chineseName: '乾',
    pinyin: 'qián',
    lines: [7, 7, 7],
    quality: 'Strong',
    familyRole: 'father',
  },
  thunder: {
    name: 'Thunder',
    chineseName: '震',
    pinyin: 'zhèn',
    lines: [7, 8, 8],
    quality: 'Moving',
    familyRole: 'eldest son',
  },
  water: {
    name: 'Water',
    chineseName: '坎',
    pinyin: 'kǎn',
    lines: [8, 7, 8],
    quality: 'Sinking',
    familyRole: 'middle son',
  },
  mountain: {
    name: 'Mountain',
    chineseName: '艮',
    pinyin: 'gèn',
    lines: [8, 8, 7],
    quality: 'Stopping',
    familyRole: 'youngest son',
  },
  earth: {
    name: 'Earth',
    chineseName: '坤',
    pinyin: 'kūn',
    lines: [8, 8, 8],
    quality: 'Yielding',
    familyRole: 'mother',
  },
  wind: {
    name: 'Wind',
    chineseName: '巽',
    pinyin: 'xùn',
    lines: [8, 7, 7],
    quality: 'Entering',
    familyRole: 'eldest daughter',
  },
  fire: {
    name: 'Fire',
    chineseName: '離',
    pinyin: 'lí',
    lines: [7, 8, 7],
    quality: 'Attaching',
    familyRole: 'middle daughter',
  },
  lake: {
    name: 'Lake',
    chineseName: '兌',
    pinyin: 'duì',
    lines: [7, 7, 8],
    quality: 'Pleased',
    familyRole: 'youngest daughter',
  },
};

/** Keys of `TRIGRAMS`. Null matches any trigram. */
export interface TrigramFilter {
  upperTrigram: string | null;
  lowerTrigram: string | null;
}

function expandTrigramKey(trigramKey: string | null): string[] {
  return trigramKey === null ? Object.keys(TRIGRAMS) : [trigramKey];
}

/** Returns the hexagrams that match `filter`, ordered by upper trigram and then by lower trigram. */
export function listHexagramsByTrigrams(filter: TrigramFilter): Hexagram[] {
  return expandTrigramKey(filter.upperTrigram).flatMap((upperKey) =>
    expandTrigramKey(filter.lowerTrigram).flatMap((lowerKey) =>
      HEXAGRAMS.filter((hexagram) => hexagram.upperTrigram === upperKey && hexagram.lowerTrigram === lowerKey),
    ),
  );
}
