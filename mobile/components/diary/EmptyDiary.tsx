import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { DecorativeFigure } from '@/components/figure/Figure';
import { Button, EmptyState } from '@/components/ui';

export function EmptyDiary(): ReactElement {
  return (
    <EmptyState
      illustration={<DecorativeFigure lines={[7]} width={120} />}
      title="No readings yet"
      message="Write down a question, toss three coins six times, and keep what you learn here."
    >
      <Button label="New reading" onPress={() => router.navigate('/new')} />
      <Button label="Enter one I cast myself" variant="plain" onPress={() => router.navigate('/manual')} />
    </EmptyState>
  );
}
