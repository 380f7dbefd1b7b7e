import type { ReactElement } from 'react';
import type { Hexagram } from '@/content/hexagrams';
import { Passage } from './Passage';

/** The seventh text of hexagrams 1 and 2. Renders nothing for the others. */
export function AllLinesPassage({ hexagram }: { hexagram: Hexagram }): ReactElement | null {
  if (hexagram.allLinesText === undefined) return null;
  return (
    <Passage label="All six lines" text={hexagram.allLinesText} explanation={hexagram.allLinesExplanation} isAccented />
  );
}
