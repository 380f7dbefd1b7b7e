import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FollowupsScreen } from '@/components/coach/FollowupsScreen';
import { ReadingLoader } from '@/components/reading/ReadingLoader';

export default function FollowupsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReadingLoader readingId={id} ScreenComponent={FollowupsScreen} />;
}
