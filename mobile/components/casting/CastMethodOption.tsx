import type { ReactElement } from 'react';
import { FigureRow } from '@/components/figure/FigureRow';
import { RadioRow, ThemedText } from '@/components/ui';
import type { CastMethod } from '@/domain/castMethods';
import { METHOD_LABELS } from '@/domain/reading';
import { CastMethodIllustration } from './CastMethodIllustration';

const METHOD_DESCRIPTIONS: Record<CastMethod, string> = {
  app_coins: 'One toss for each line. Yin and yang are equally likely to change.',
  app_yarrow: 'The older way, with 49 stalks. Yang changes three times as often as yin.',
};

interface CastMethodOptionProps {
  method: CastMethod;
  isSelected: boolean;
  onSelect(): void;
}

export function CastMethodOption({ method, isSelected, onSelect }: CastMethodOptionProps): ReactElement {
  return (
    <RadioRow isSelected={isSelected} onSelect={onSelect}>
      <FigureRow figure={<CastMethodIllustration method={method} />}>
        <ThemedText variant="heading">{METHOD_LABELS[method]}</ThemedText>
        <ThemedText variant="detail" color="secondaryText">
          {METHOD_DESCRIPTIONS[method]}
        </ThemedText>
      </FigureRow>
    </RadioRow>
  );
}
