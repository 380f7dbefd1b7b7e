import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { CareNotice } from '@/api/generation';
import { Button, Notice } from '@/components/ui';

const TITLES: Record<CareNotice['kind'], string> = {
  crisis: 'Please talk to someone',
  medical: 'A question of health',
  legal: 'A question of law',
  financial: 'A question of money',
};

export function CareMessage({ notice }: { notice: CareNotice }): ReactElement {
  const isCrisis = notice.kind === 'crisis';
  return (
    <Notice icon={isCrisis ? 'heart' : 'alert'} title={TITLES[notice.kind]} message={notice.message}>
      {isCrisis && <Button label="If you need help now" onPress={() => router.navigate('/help')} />}
    </Notice>
  );
}
