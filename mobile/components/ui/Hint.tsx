import type { ReactElement } from 'react';
import { ThemedText } from './ThemedText';

/** Says why the control next to it is disabled. */
export function Hint({ children }: { children: string }): ReactElement {
  return (
    <ThemedText variant="detail" color="secondaryText" isCentered>
      {children}
    </ThemedText>
  );
}
