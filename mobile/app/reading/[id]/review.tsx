import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReviewDateScreen } from '@/components/reading/ReviewDateScreen';
import { ReadingLoader } from '@/components/reading/ReadingLoader';

export default function ReviewDateRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReadingLoader readingId={id} ScreenComponent={ReviewDateScreen} />;
}
