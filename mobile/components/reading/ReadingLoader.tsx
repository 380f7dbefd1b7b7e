import { router } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { DecorativeFigure } from '@/components/figure/Figure';
import { Button, EmptyState, QueryFallback, Screen } from '@/components/ui';
import type { Reading } from '@/domain/reading';
import { useReadingQuery } from '@/state/readings';

interface ReadingLoaderProps {
  readingId: string;
  ScreenComponent: ComponentType<{ reading: Reading }>;
}

/** Renders a screen about one reading, or its loading, error or deleted state. */
export function ReadingLoader({ readingId, ScreenComponent }: ReadingLoaderProps): ReactElement {
  const query = useReadingQuery(readingId);
  if (query.data) return <ScreenComponent key={readingId} reading={query.data} />;
  return (
    <Screen leadingButton="back">
      {query.data === null ? (
        <EmptyState
          illustration={<DecorativeFigure lines={[]} width={96} />}
          title="This reading isn’t here"
          message="It may have been deleted."
        >
          <Button label="Open the Diary" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
