import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { HeaderMenu } from '@/components/ui';

export function DiaryMenu(): ReactElement {
  return <HeaderMenu items={[{ label: 'Manual entry', onSelect: () => router.navigate('/manual') }]} />;
}
