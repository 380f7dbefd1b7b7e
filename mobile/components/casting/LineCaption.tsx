import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ThemedText } from '@/components/ui';
import { LINE_NAMES, type LineValue } from '@/domain/lines';

const LINE_DESCRIPTIONS: Record<LineValue, string> = {
  6: 'A broken line that becomes unbroken',
  7: 'An unbroken line that stays as it is',
  8: 'A broken line that stays as it is',
  9: 'An unbroken line that becomes broken',
};

interface LineCaptionProps {
  /** The latest line; undefined before the first. */
  value?: LineValue;
  isHidden: boolean;
  isCompact: boolean;
}

export function LineCaption({ value, isHidden, isCompact }: LineCaptionProps): ReactElement {
  return (
    <View aria-hidden={isHidden} style={{ opacity: isHidden ? 0 : 1 }}>
      <ThemedText variant={isCompact ? 'heading' : 'section'} isCentered>
        {value ? `${value} · ${LINE_NAMES[value]}` : 'Keep your question in mind'}
      </ThemedText>
      <ThemedText variant="detail" color="secondaryText" isCentered>
        {value ? LINE_DESCRIPTIONS[value] : 'The six lines build from the bottom up'}
      </ThemedText>
    </View>
  );
}
