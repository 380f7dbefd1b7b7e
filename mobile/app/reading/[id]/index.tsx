import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReadingDetail } from '@/components/reading/ReadingDetail';
import { ReadingLoader } from '@/components/reading/ReadingLoader';

export default function ReadingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReadingLoader readingId={id} ScreenComponent={ReadingDetail} />;
}
