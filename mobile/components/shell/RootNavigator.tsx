import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { DeferredMount } from '@/components/lock/DeferredMount';
import { DeferredSharing } from '@/components/lock/DeferredSharing';
import { LockableView } from '@/components/lock/LockableView';
import { LockScreen } from '@/components/lock/LockScreen';
import { ReminderPressHandler } from '@/components/reminders/ReminderPressHandler';
import { useJournalLock } from '@/state/journalLock';
import { useExpiredDraftFinalization } from '@/state/readings';
import { useReminderRescheduling } from '@/state/reminders';

export function RootNavigator(): ReactElement {
  const { isLocked, canOpenScreens, hasUnlockFailed, unlockJournal } = useJournalLock();
  useExpiredDraftFinalization();
  useReminderRescheduling();
  return (
    <DeferredSharing isUnlocked={canOpenScreens}>
      <LockableView isLocked={isLocked}>
        <Stack
          screenOptions={{ headerShown: false }}
          // A link must not start a screen's effects, such as an export, beneath the lock.
          screenLayout={({ children }) => <DeferredMount canMount={canOpenScreens}>{children}</DeferredMount>}
        />
      </LockableView>
      {isLocked && <LockScreen hasUnlockFailed={hasUnlockFailed} onUnlock={unlockJournal} />}
      {canOpenScreens && <ReminderPressHandler />}
    </DeferredSharing>
  );
}
