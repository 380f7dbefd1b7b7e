import { endOfDay } from 'date-fns/endOfDay';
import { useEffect, useEffectEvent, useReducer } from 'react';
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

/** Returns the current time. Renders again at midnight and on a return to the foreground, so "Today" stays true. */
export function useNow(): Date {
  const { clock } = useServices();
  const [refreshCount, refreshTime] = useReducer((count: number) => count + 1, 0);
  useAppStateListener('active', refreshTime);
  useEffect(() => {
    const now = clock.getNow();
    const midnightTimer = setTimeout(refreshTime, endOfDay(now).getTime() + 1 - now.getTime());
    return () => clearTimeout(midnightTimer);
  }, [clock, refreshCount]);
  return clock.getNow();
}
