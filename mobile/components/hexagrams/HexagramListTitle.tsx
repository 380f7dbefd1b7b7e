import type { ReactElement } from 'react';
import { Figure } from '@/components/figure/Figure';
import { FigureRow } from '@/components/figure/FigureRow';
import { ThemedText } from '@/components/ui';
import { formatHexagramTitle, formatTrigrams } from '@/domain/hexagramLabels';
import { getHexagramByLines } from '@/domain/hexagrams';
import type { Lines } from '@/domain/lines';

/** Names the hexagram that a list of readings has in common. */
export function HexagramListTitle({ lines }: { lines: Lines }): ReactElement {
  const hexagram = getHexagramByLines(lines);
  return (
    <FigureRow figure={<Figure lines={lines} width={56} />}>
      <ThemedText role="heading" variant="title">
        {formatHexagramTitle(hexagram)}
      </ThemedText>
      <ThemedText variant="caption" color="secondaryText">
        {hexagram.pinyin} · {formatTrigrams(hexagram)}
      </ThemedText>
    </FigureRow>
  );
}
