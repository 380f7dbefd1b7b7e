import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { JournalPdfScreen } from '@/components/export/JournalPdfScreen';

export default function JournalPdfRoute(): ReactElement {
  const { firstDay, lastDay } = useLocalSearchParams<{ firstDay?: string; lastDay?: string }>();
  return <JournalPdfScreen range={firstDay && lastDay ? { firstDay, lastDay } : undefined} />;
}
