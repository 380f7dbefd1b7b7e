import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EarlierReadingsScreen } from '@/components/reading/EarlierReadingsScreen';
import { ReadingLoader } from '@/components/reading/ReadingLoader';

export default function EarlierReadingsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReadingLoader readingId={id} ScreenComponent={EarlierReadingsScreen} />;
}
