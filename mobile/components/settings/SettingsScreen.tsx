import type { ReactElement } from 'react';
import { ScrollScreen } from '@/components/ui';
import { AboutSection } from './AboutSection';
import { AppearanceSection } from './AppearanceSection';
import { DataSection } from './DataSection';
import { PracticeSection } from './PracticeSection';

export function SettingsScreen(): ReactElement {
  return (
    <ScrollScreen leadingButton="menu" largeTitle="Settings">
      <AppearanceSection />
      <PracticeSection />
      <DataSection />
      <AboutSection />
    </ScrollScreen>
  );
}
