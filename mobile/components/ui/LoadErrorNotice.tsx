import type { ReactElement } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';

/** The error state of a journal query that fills only a part of its screen. */
export function LoadErrorNotice({ title, onRetry }: { title: string; onRetry(): void }): ReactElement {
  return (
    <Notice title={title} message="Nothing has been changed or lost.">
      <Button label="Try again" onPress={onRetry} />
    </Notice>
  );
}
