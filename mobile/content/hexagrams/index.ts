import hexagram01 from './01.json';
import hexagram02 from './02.json';
import hexagram03 from './03.json';
import hexagram04 from './04.json';
import hexagram05 from './05.json';
import hexagram06 from './06.json';
import hexagram07 from './07.json';
import hexagram08 from './08.json';
import hexagram09 from './09.json';
import hexagram10 from './10.json';
import hexagram11 from './11.json';
import hexagram12 from './12.json';
import hexagram13 from './13.json';
import hexagram14 from './14.json';
import hexagram15 from './15.json';
import hexagram16 from './16.json';
import hexagram17 from './17.json';
import hexagram18 from './18.json';
import hexagram19 from './19.json';
import hexagram20 from './20.json';
import hexagram21 from './21.json';
import hexagram22 from './22.json';
import hexagram23 from './23.json';
import hexagram24 from './24.json';
import hexagram25 from './25.json';
import hexagram26 from './26.json';
import hexagram27 from './27.json';
import hexagram28 from './28.json';
import hexagram29 from './29.json';
import hexagram30 from './30.json';
import hexagram31 from './31.json';
import hexagram32 from './32.json';
import hexagram33 from './33.json';
import hexagram34 from './34.json';
import hexagram35 from './35.json';
import hexagram36 from './36.json';
import hexagram37 from './37.json';
import hexagram38 from './38.json';
import hexagram39 from './39.json';
import hexagram40 from './40.json';
import hexagram41 from './41.json';
import hexagram42 from './42.json';
import hexagram43 from './43.json';
import hexagram44 from './44.json';
import hexagram45 from './45.json';
import hexagram46 from './46.json';
import hexagram47 from './47.json';
import hexagram48 from './48.json';
import hexagram49 from './49.json';
import hexagram50 from './50.json';
import hexagram51 from './51.json';
import hexagram52 from './52.json';
import hexagram53 from './53.json';
import hexagram54 from './54.json';
import hexagram55 from './55.json';
import hexagram56 from './56.json';
import hexagram57 from './57.json';
import hexagram58 from './58.json';
import hexagram59 from './59.json';
import hexagram60 from './60.json';
import hexagram61 from './61.json';
import hexagram62 from './62.json';
import hexagram63 from './63.json';
import hexagram64 from './64.json';

export interface Hexagram {
  number: number;
  name: string;
  chineseName: string;
  pinyin: string;
  /** One digit per line, bottom first; 1 is yang. */
  binary: string;
  upperTrigram: string;
  lowerTrigram: string;
  judgement: string;
  judgementExplanation: string;
  image: string;
  lineTexts: string[];
  lineExplanations: string[];
  /** Present only in hexagrams 1 and 2. */
  allLinesText?: string;
  allLinesExplanation?: string;
}

/** All 64 hexagrams in King Wen order. */
export const HEXAGRAMS: readonly Hexagram[] = [
  hexagram01,
  hexagram02,
  hexagram03,
  hexagram04,
  hexagram05,
  hexagram06,
  hexagram07,
  hexagram08,
  hexagram09,
  hexagram10,
  hexagram11,
  hexagram12,
  hexagram13,
  hexagram14,
  hexagram15,
  hexagram16,
  hexagram17,
  hexagram18,
  hexagram19,
  hexagram20,
  hexagram21,
  hexagram22,
  hexagram23,
  hexagram24,
  hexagram25,
  hexagram26,
  hexagram27,
  hexagram28,
  hexagram29,
  hexagram30,
  hexagram31,
  hexagram32,
  hexagram33,
  hexagram34,
  hexagram35,
  hexagram36,
  hexagram37,
  hexagram38,
  hexagram39,
  hexagram40,
  hexagram41,
  hexagram42,
  hexagram43,
  hexagram44,
  hexagram45,
  hexagram46,
  hexagram47,
  hexagram48,
  hexagram49,
  hexagram50,
  hexagram51,
  hexagram52,
  hexagram53,
  hexagram54,
  hexagram55,
  hexagram56,
  hexagram57,
  hexagram58,
  hexagram59,
  hexagram60,
  hexagram61,
  hexagram62,
  hexagram63,
  hexagram64,
];
