import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { DecorativeFigure } from '@/components/figure/Figure';
import { Button, StatusCard } from '@/components/ui';

export function EmptyPatterns(): ReactElement {
  return (
    <StatusCard
      illustration={<DecorativeFigure lines={[7, 8]} width={64} />}
      title="Log a few readings to see patterns"
      message="From the third, you’ll see which hexagrams return, when you cast and what you ask about."
    >
      <Button label="New reading" onPress={() => router.navigate('/new')} />
    </StatusCard>
  );
}
