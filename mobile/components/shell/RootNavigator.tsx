import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { LockableView } from '@/components/lock/LockableView';
import { LockScreen } from '@/components/lock/LockScreen';
import { MountWhenUnlocked } from '@/components/lock/MountWhenUnlocked';
import { ReminderPressHandler } from '@/components/reminders/ReminderPressHandler';
import { useJournalLock } from '@/state/journalLock';
import { useExpiredDraftFinalization } from '@/state/readings';
import { useReminderRescheduling } from '@/state/reminders';

export function RootNavigator(): ReactElement {
  const { isLocked, hasUnlockFailed, unlockJournal } = useJournalLock();
  useExpiredDraftFinalization();
  useReminderRescheduling();
  return (
    <>
      <LockableView isLocked={isLocked}>
        <Stack
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <MountWhenUnlocked isLocked={isLocked}>{children}</MountWhenUnlocked>}
        />
      </LockableView>
      {isLocked ? <LockScreen hasUnlockFailed={hasUnlockFailed} onUnlock={unlockJournal} /> : <ReminderPressHandler />}
    </>
  );
}
