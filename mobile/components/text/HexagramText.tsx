import type { ReactElement } from 'react';
import type { Hexagram } from '@/content/hexagrams';
import { formatHexagramTitle } from '@/domain/hexagramLabels';
import { Passage } from './Passage';
import { TextSection } from './TextSection';

export function HexagramText({ hexagram }: { hexagram: Hexagram }): ReactElement {
  return (
    <TextSection title={formatHexagramTitle(hexagram)} chineseName={hexagram.chineseName}>
      <Passage label="Judgement" text={hexagram.judgement} explanation={hexagram.judgementExplanation} />
      <Passage label="Image" text={hexagram.image} />
    </TextSection>
  );
}
