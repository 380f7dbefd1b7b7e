import type { ReactElement } from 'react';
import { useCloseScreenWhen } from '@/components/shell/useCloseScreenWhen';
import { Button, FactRow, FieldError, Introduction, ListGroup, ScrollScreen } from '@/components/ui';
import { formatCount } from '@/domain/text';
import { useSignOut } from '@/state/account';
import { useServices } from '@/state/services';
import { useIsSignedIn } from '@/state/session';
import { useFinalSync } from '@/state/sync';
import { UnsyncedChangesNotice } from './UnsyncedChangesNotice';

export function SignOutScreen(): ReactElement {
  const { dialogs } = useServices();
  const isSignedIn = useIsSignedIn();
  const finalSync = useFinalSync();
  const signOut = useSignOut();
  const unsyncedCount = finalSync.data ?? 0;
  useCloseScreenWhen(signOut.isSuccess || (signOut.isIdle && !isSignedIn));

  function keepJournal(): void {
    if (signOut.isPending) return;
    // Resetting drops the callback of a running final sync, which would clear the journal.
    finalSync.reset();
    signOut.mutate('keep');
  }

  function clearIfSynced(): void {
    finalSync.mutate(undefined, {
      onSuccess(remainingCount) {
        if (remainingCount === 0) signOut.mutate('clear');
      },
    });
  }

  async function clearAnyway(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Lose ${formatCount(unsyncedCount, 'change')}?`,
      message: 'What hasn’t synced will be erased. This can’t be undone.',
      confirmLabel: 'Clear',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) signOut.mutate('clear');
  }

  function clearJournal(): void {
    if (signOut.isError) signOut.mutate('clear');
    else if (unsyncedCount > 0) void clearAnyway();
    else clearIfSynced();
  }

  return (
    <ScrollScreen
      leadingButton="back"
      title="Sign out"
      footer={
        <>
          {(signOut.isError || finalSync.isError) && <FieldError message="Couldn’t clear the journal. Try again." />}
          <Button label="Keep journal" onPress={keepJournal} />
          <Button
            label={unsyncedCount > 0 ? 'Clear anyway' : 'Clear journal'}
            variant="plainDestructive"
            isBusy={finalSync.isPending || (signOut.isPending && signOut.variables === 'clear')}
            onPress={clearJournal}
          />
        </>
      }
    >
      <Introduction title="Keep the journal on this phone?">
        Either way you are signed out, and your account keeps everything that has synced.
      </Introduction>
      {unsyncedCount > 0 ? (
        <UnsyncedChangesNotice changeCount={unsyncedCount} />
      ) : (
        <ListGroup>
          <FactRow icon="book" title="If you keep it">
            You can go on reading and writing. Your changes sync when you next sign in.
          </FactRow>
          <FactRow icon="close" title="If you clear it">
            Sixfold syncs one last time, then removes every reading from this phone. Signing in brings them back. A
            question you haven’t cast yet is erased.
          </FactRow>
        </ListGroup>
      )}
    </ScrollScreen>
  );
}
