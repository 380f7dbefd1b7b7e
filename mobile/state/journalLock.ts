import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';
import type { DeviceLock } from '@/services/deviceLock';
import { isSystemPromptOpen } from '@/services/systemPrompts';
import { useAppStateListener } from './appState';
import { useExclusiveMutation } from './exclusiveMutation';
import { usePreferences, useUpdatePreferences } from './preferences';
import { useServices } from './services';

/** How long the app may stay in the background, behind a prompt or picker of its own, without locking. */
const SYSTEM_PROMPT_TIMEOUT_MS = 60_000;

/** A device without a passcode can verify nobody, so denying access there would lock the owner out. */
async function requestAccess(deviceLock: DeviceLock, promptMessage: string): Promise<boolean> {
  return !(await deviceLock.hasPasscode()) || deviceLock.authenticateOwner(promptMessage);
}

function useAppSwitcherProtection(isEnabled: boolean): void {
  const { deviceLock } = useServices();
  useEffect(() => {
    if (!isEnabled) return;
    void deviceLock.enableAppSwitcherProtection();
    return () => void deviceLock.disableAppSwitcherProtection();
  }, [deviceLock, isEnabled]);
}

interface JournalLock {
  isLocked: boolean;
  /** Also false behind a prompt, because a link arrives before the return that checks the prompt's timeout. */
  canOpenScreens: boolean;
  hasUnlockFailed: boolean;
  unlockJournal(): void;
}

/** Locks at start-up and in the background, and prompts once on each return to the foreground. */
export function useJournalLock(): JournalLock {
  const { clock, deviceLock } = useServices();
  const { isLockEnabled } = usePreferences();
  const [isLocked, setIsLocked] = useState(isLockEnabled);
  const [isBehindPrompt, setIsBehindPrompt] = useState(false);
  const backgroundPeriod = useRef<{ startTime: number; timeoutMs: number } | null>(null);
  const unlocking = useExclusiveMutation(async () => {
    if (await requestAccess(deviceLock, 'Unlock your journal')) setIsLocked(false);
  });

  useAppSwitcherProtection(isLockEnabled);

  const promptIfLocked = useEffectEvent(() => {
    if (isLocked) unlocking.mutate();
  });
  useEffect(() => promptIfLocked(), []);

  useAppStateListener('background', () => {
    if (!isLockEnabled) return;
    // On iOS a prompt only makes the app inactive, so `background` always means that the user left.
    const isCausedByPrompt = Platform.OS === 'android' && isSystemPromptOpen();
    backgroundPeriod.current = {
      startTime: clock.getNow().getTime(),
      timeoutMs: isCausedByPrompt ? SYSTEM_PROMPT_TIMEOUT_MS : 0,
    };
    if (isCausedByPrompt) setIsBehindPrompt(true);
    else setIsLocked(true);
  });

  // Timers do not run in the background, so the timeout is checked on return.
  useAppStateListener('active', () => {
    const period = backgroundPeriod.current;
    backgroundPeriod.current = null;
    setIsBehindPrompt(false);
    // The absolute value covers a clock that was set back.
    if (period && Math.abs(clock.getNow().getTime() - period.startTime) >= period.timeoutMs) {
      setIsLocked(true);
      unlocking.mutate();
    }
  });

  return {
    isLocked,
    canOpenScreens: !isLocked && !isBehindPrompt,
    hasUnlockFailed: unlocking.isError,
    unlockJournal: unlocking.mutate,
  };
}

export interface LockSetting {
  /** While authentication is pending, this is the requested value. */
  isEnabled: boolean;
  hasPasscode: boolean;
  hasFailed: boolean;
  setIsEnabled(isEnabled: boolean): void;
}

export function useLockSetting(): LockSetting {
  const { deviceLock } = useServices();
  const { isLockEnabled } = usePreferences();
  const { mutateAsync: updatePreferences } = useUpdatePreferences();
  const passcodeQuery = useQuery({ queryKey: ['devicePasscode'], queryFn: () => deviceLock.hasPasscode(), gcTime: 0 });
  const update = useExclusiveMutation(async (isEnabled: boolean) => {
    const promptMessage = isEnabled ? 'Turn on the journal lock' : 'Turn off the journal lock';
    if (await requestAccess(deviceLock, promptMessage)) await updatePreferences({ isLockEnabled: isEnabled });
  });

  useAppStateListener('active', () => void passcodeQuery.refetch());

  return {
    isEnabled: update.isPending ? update.variables === true : isLockEnabled,
    hasPasscode: passcodeQuery.data !== false,
    hasFailed: update.isError,
    setIsEnabled: update.mutate,
  };
}
