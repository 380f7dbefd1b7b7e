import type { ReactElement } from 'react';
import { FigureRow } from '@/components/figure/FigureRow';
import { TrigramFigure } from '@/components/figure/TrigramFigure';
import { ListGroup, Section, ThemedText } from '@/components/ui';
import type { Hexagram } from '@/content/hexagrams';
import { TRIGRAMS, type Trigram } from '@/domain/trigrams';

function TrigramRow({ trigram, placement }: { trigram: Trigram; placement: 'above' | 'below' }): ReactElement {
  return (
    <FigureRow figure={<TrigramFigure lines={trigram.lines} width={44} />}>
      <ThemedText variant="excerpt">
        {trigram.name} {placement}
      </ThemedText>
      <ThemedText variant="detail" color="secondaryText">
        <ThemedText variant="chinese" color="secondaryText">
          {trigram.chineseName}
        </ThemedText>{' '}
        {trigram.pinyin} · {trigram.quality} · The {trigram.familyRole}
      </ThemedText>
    </FigureRow>
  );
}

export function HexagramTrigrams({ hexagram }: { hexagram: Hexagram }): ReactElement {
  return (
    <Section title="Trigrams">
      <ListGroup>
        <TrigramRow trigram={TRIGRAMS[hexagram.upperTrigram]} placement="above" />
        <TrigramRow trigram={TRIGRAMS[hexagram.lowerTrigram]} placement="below" />
      </ListGroup>
    </Section>
  );
}
