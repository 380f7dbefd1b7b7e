import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { InterpretationScreen } from '@/components/coach/InterpretationScreen';
import { ReadingLoader } from '@/components/reading/ReadingLoader';

export default function InterpretationRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReadingLoader readingId={id} ScreenComponent={InterpretationScreen} />;
}
