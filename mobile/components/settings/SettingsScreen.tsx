import type { ReactElement } from 'react';
import { ScrollScreen } from '@/components/ui';
import { AppearanceSection } from './AppearanceSection';

export function SettingsScreen(): ReactElement {
  return (
    <ScrollScreen leadingButton="menu" largeTitle="Settings">
      <AppearanceSection />
    </ScrollScreen>
  );
}
