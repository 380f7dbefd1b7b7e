import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditReadingScreen } from '@/components/manual/EditReadingScreen';
import { ReadingLoader } from '@/components/reading/ReadingLoader';

export default function EditReadingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReadingLoader readingId={id} ScreenComponent={EditReadingScreen} />;
}
