import type { ReactElement } from 'react';
import { AllLinesPassage } from '@/components/text/AllLinesPassage';
import { LinePassage } from '@/components/text/LinePassage';
import { TextSection } from '@/components/text/TextSection';
import { ThemedText } from '@/components/ui';
import { getHexagram, type Cast } from '@/domain/hexagrams';
import { LINE_COUNT } from '@/domain/lines';
import { ZhuXiNote } from './ZhuXiNote';

export function ChangingLines({ cast }: { cast: Cast }): ReactElement {
  const hexagram = getHexagram(cast.primaryNumber);
  const changeCount = cast.changingPositions.length;

  if (changeCount === 0) {
    return (
      <TextSection title="Unchanging">
        <ThemedText variant="explanation" color="secondaryText">
          This cast has no changing lines, so one hexagram is the whole reading.
        </ThemedText>
      </TextSection>
    );
  }
  return (
    <TextSection title={changeCount === 1 ? 'Changing line' : 'Changing lines'}>
      <ZhuXiNote cast={cast} />
      {cast.changingPositions.map((position) => (
        <LinePassage key={position} hexagram={hexagram} position={position} />
      ))}
      {changeCount === LINE_COUNT && <AllLinesPassage hexagram={hexagram} />}
    </TextSection>
  );
}
