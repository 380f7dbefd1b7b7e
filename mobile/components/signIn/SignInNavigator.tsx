import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useCloseScreenWhen } from '@/components/shell/useCloseScreenWhen';
import { useIsSignedIn } from '@/state/session';

/** Holds the email and code screens, and returns to the screen that opened them once the user is signed in. */
export function SignInNavigator(): ReactElement {
  useCloseScreenWhen(useIsSignedIn());
  return <Stack screenOptions={{ headerShown: false }} />;
}
