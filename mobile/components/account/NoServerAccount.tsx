import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, ScrollScreen } from '@/components/ui';
import { StatusCard } from './StatusCard';

export function NoServerAccount(): ReactElement {
  return (
    <ScrollScreen leadingButton="menu" largeTitle="Account">
      <StatusCard
        icon="cloudOff"
        title="Accounts aren’t available"
        message="This copy of Sixfold has no server, so it can’t sync, coach or interpret. Your journal works without one. To move it to another phone, export it in Settings."
      >
        <Button label="Open Settings" variant="secondary" onPress={() => router.navigate('/settings')} />
      </StatusCard>
    </ScrollScreen>
  );
}
