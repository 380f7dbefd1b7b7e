import type { ReactElement } from 'react';
import { ThemedText } from '@/components/ui';

/** Describes the coins or stalks above it. It keeps its space while hidden, so the layout does not shift. */
export function ResultLabel({ isHidden, children }: { isHidden: boolean; children: string }): ReactElement {
  return (
    <ThemedText
      variant="detail"
      color="secondaryText"
      isCentered
      aria-hidden={isHidden}
      style={{ opacity: isHidden ? 0 : 1 }}
    >
      {children}
    </ThemedText>
  );
}
