import type { ReactElement } from 'react';
import { Button, Notice } from '@/components/ui';
import { isDailyLimitError, useGenerationAvailability } from '@/state/generation';

interface GenerationErrorProps {
  error: Error;
  failureTitle: string;
  onRetry(): void;
}

export function GenerationError({ error, failureTitle, onRetry }: GenerationErrorProps): ReactElement {
  const isAvailable = useGenerationAvailability() === 'available';
  if (isDailyLimitError(error)) {
    return (
      <Notice
        title="Daily limit reached"
        message="The coach and interpretations share 30 requests a day. They will be back within 24 hours. You can still cast and write."
      />
    );
  }
  return (
    <Notice title={failureTitle}>
      <Button label="Retry" isDisabled={!isAvailable} onPress={onRetry} />
    </Notice>
  );
}
