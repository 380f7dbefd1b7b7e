import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useExpiredDraftFinalization } from '@/state/readings';

export function RootNavigator(): ReactElement {
  useExpiredDraftFinalization();
  return <Stack screenOptions={{ headerShown: false }} />;
}
