import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, ScrollScreen, StatusCard, StatusIcon } from '@/components/ui';

export function NoServerAccount(): ReactElement {
  return (
    <ScrollScreen leadingButton="menu" largeTitle="Account">
      <StatusCard
        illustration={<StatusIcon name="cloudOff" />}
        title="Accounts aren’t available"
        message="This copy of Sixfold has no server, so it can’t sync, coach or interpret. To move your journal to another phone, export it in Settings."
      >
        <Button label="Open Settings" variant="secondary" onPress={() => router.navigate('/settings')} />
      </StatusCard>
    </ScrollScreen>
  );
}
