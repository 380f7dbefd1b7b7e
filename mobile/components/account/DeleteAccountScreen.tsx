import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCloseScreenWhen } from '@/components/shell/useCloseScreenWhen';
import {
  Button,
  EmptyState,
  FactRow,
  FieldError,
  Hint,
  Introduction,
  ListGroup,
  Screen,
  ScrollScreen,
  Section,
  StatusIcon,
  useAnnouncement,
} from '@/components/ui';
import { useDeleteAccount, useDownloadCloudCopy } from '@/state/account';
import { useIsOnline } from '@/state/network';
import { useServices } from '@/state/services';
import { useIsSignedIn } from '@/state/session';

const DELETED_TITLE = 'Account deleted';

function AccountDeleted(): ReactElement {
  useAnnouncement(DELETED_TITLE);
  return (
    <Screen leadingButton="back">
      <EmptyState
        illustration={<StatusIcon name="check" />}
        title={DELETED_TITLE}
        message="The server no longer has your readings. Your journal is still on this phone."
      >
        <Button label="Done" onPress={() => router.dismissTo('/account')} />
      </EmptyState>
    </Screen>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { dialogs } = useServices();
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  const download = useDownloadCloudCopy();
  const deletion = useDeleteAccount();
  useCloseScreenWhen(!isSignedIn && !deletion.isPending && !deletion.isSuccess);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete your account for good?',
      message: 'Everything on the server will be erased. This can’t be undone.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  if (deletion.isSuccess) return <AccountDeleted />;
  return (
    <ScrollScreen
      leadingButton="back"
      title="Delete account"
      footer={
        <>
          {deletion.isError && <FieldError message="Couldn’t delete your account. Try again." />}
          {!isOnline && <Hint>Go online to download or delete.</Hint>}
          {isOnline && download.isPending && <Hint>Wait for the download to finish.</Hint>}
          <Button
            label="Delete account"
            variant="destructive"
            isDisabled={!isOnline || download.isPending}
            isBusy={deletion.isPending}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <Introduction title="Take a copy first?">
        The server may hold readings from your other devices that this phone hasn’t fetched.
      </Introduction>
      <Section footnote="A backup file that you can import in Settings.">
        <Button
          label="Download cloud copy"
          variant="secondary"
          isDisabled={!isOnline}
          isBusy={download.isPending}
          onPress={download.mutate}
        />
        {download.isError && <FieldError message="Couldn’t download the copy. Try again." />}
      </Section>
      <Section title="When you delete">
        <ListGroup>
          <FactRow icon="cloudOff" title="The server erases everything">
            Your account and synced readings are removed. Every device is signed out.
          </FactRow>
          <FactRow icon="book" title="This phone keeps its journal">
            You can go on using Sixfold without an account.
          </FactRow>
        </ListGroup>
      </Section>
    </ScrollScreen>
  );
}
