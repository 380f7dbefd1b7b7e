import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReadingPdfScreen } from '@/components/export/ReadingPdfScreen';

export default function ReadingPdfRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReadingPdfScreen readingId={id} />;
}
