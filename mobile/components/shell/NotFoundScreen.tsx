import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { MessageScreen } from './MessageScreen';

export function NotFoundScreen(): ReactElement {
  return (
    <MessageScreen title="Nothing here" message="That link doesn’t lead to a page in Sixfold.">
      <Button label="Open the Diary" onPress={() => router.dismissTo('/')} />
    </MessageScreen>
  );
}
