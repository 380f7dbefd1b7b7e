import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { useServices } from './services';

/** Calls `listener` each time the app enters `targetState`. */
export function useAppStateListener(targetState: AppStateStatus, listener: () => void): void {
  const notifyListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === targetState) notifyListener();
    });
    return () => subscription.remove();
  }, [targetState]);
}

/** Returns the current time, and renders again when the app returns to the foreground so that "Today" stays true. */
export function useNow(): Date {
  const { clock } = useServices();
  const [, setActivationCount] = useState(0);
  useAppStateListener('active', () => setActivationCount((count) => count + 1));
  return clock.getNow();
}
