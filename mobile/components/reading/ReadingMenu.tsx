import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { HeaderMenu } from '@/components/ui';

export function ReadingMenu({ readingId }: { readingId: string }): ReactElement {
  return (
    <HeaderMenu
      items={[
        { label: 'Edit reading', onSelect: () => router.navigate(`/reading/${readingId}/edit`) },
        { label: 'Share as PDF', onSelect: () => router.navigate(`/reading/${readingId}/pdf`) },
      ]}
    />
  );
}
