import { HEXAGRAMS, type Hexagram } from '@/content/hexagrams';
import { normalizeSearchText } from './text';

/** Each pair is a simplified or variant character, then the form that `chineseName` uses. */
const CHARACTER_PAIRS =
  '讼訟 师師 谦謙 随隨 蛊蠱 临臨 观觀 贲賁 剥剝 复復 無无 颐頤 过過 离離 恒恆 遁遯 壮壯 晋晉 损損 渐漸 归歸 丰豐 兑兌 涣渙 节節 济濟';
const charactersByVariant = new Map(CHARACTER_PAIRS.split(' ').map((pair) => [pair[0], pair[1]]));

/** Folds case, tones, character variants and spaces, and drops a leading "The". */
function normalizeName(name: string): string {
  const characters = [
    ...normalizeSearchText(name.trim())
      .replace(/^THE\s/, '')
      .replace(/\s/g, ''),
  ];
  return characters.map((character) => charactersByVariant.get(character) ?? character).join('');
}

/** Example: ["Inner", "Truth"] gives "Inner Truth" and "Truth". */
function listSuffixes(words: string[]): string[] {
  return words.map((_, index) => words.slice(index).join(' '));
}

const searchEntries = HEXAGRAMS.map((hexagram) => {
  const { number, name, pinyin, chineseName } = hexagram;
  // Pinyin keyboards write ü as v.
  const names = [name, pinyin, pinyin.replace('ǚ', 'v'), chineseName];
  const suffixes = [name.split(' '), pinyin.split(' '), [...chineseName]].flatMap(listSuffixes);
  return { hexagram, names: names.map(normalizeName), searchKeys: [String(number), ...suffixes].map(normalizeName) };
});

/** Returns the hexagrams whose whole English, pinyin or Chinese name is `name`. Some share their pinyin. */
export function findHexagramsByName(name: string): Hexagram[] {
  const normalizedName = normalizeName(name);
  return searchEntries.filter((entry) => entry.names.includes(normalizedName)).map((entry) => entry.hexagram);
}

/** Matches `query` at the start of a number or of any word of a name. Exact tones rank first, then whole names. */
export function searchHexagrams(query: string): Hexagram[] {
  const lowercaseQuery = query.trim().normalize('NFC').toLowerCase();
  const prefix = normalizeName(query);
  const toneMatches = HEXAGRAMS.filter((hexagram) => hexagram.pinyin === lowercaseQuery);
  const prefixMatches = searchEntries
    .filter(
      ({ hexagram, searchKeys }) =>
        hexagram.name.toLowerCase().startsWith(lowercaseQuery) || searchKeys.some((key) => key.startsWith(prefix)),
    )
    .map((entry) => entry.hexagram);
  return [...new Set([...toneMatches, ...findHexagramsByName(query), ...prefixMatches])];
}
