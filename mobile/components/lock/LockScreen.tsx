import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { MessageScreen } from '@/components/shell/MessageScreen';
import { Button, FieldError } from '@/components/ui';
import { LockOverlay } from './LockOverlay';

interface LockScreenProps {
  hasUnlockFailed: boolean;
  onUnlock(): void;
}

export function LockScreen({ hasUnlockFailed, onUnlock }: LockScreenProps): ReactElement {
  useEffect(() => {
    Keyboard.dismiss();
    // A mounted screen beneath the lock can focus its own input.
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  return (
    <LockOverlay>
      <MessageScreen title="Your journal is locked" message="Open it as you unlock your phone.">
        <Button label="Unlock" icon="lock" onPress={onUnlock} />
        {hasUnlockFailed && <FieldError message="Your phone couldn’t check that it’s you. Try again." />}
      </MessageScreen>
    </LockOverlay>
  );
}
