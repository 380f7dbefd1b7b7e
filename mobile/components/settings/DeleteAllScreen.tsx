import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ExportBackupRow } from '@/components/backup/ExportBackupRow';
import {
  Button,
  FieldError,
  Hint,
  Introduction,
  ListGroup,
  Notice,
  ProgressBar,
  ScrollScreen,
  Section,
  TextField,
} from '@/components/ui';
import { useDeleteAllData } from '@/state/dataDeletion';
import { useIsSignedIn } from '@/state/session';

const CONFIRMATION_WORD = 'DELETE';
const CONFIRMATION_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

export function DeleteAllScreen(): ReactElement {
  const isSignedIn = useIsSignedIn();
  const deletion = useDeleteAllData();
  const [typedText, setTypedText] = useState('');
  const isConfirmed = typedText.trim().toUpperCase() === CONFIRMATION_WORD;

  function deleteData(): void {
    Keyboard.dismiss();
    deletion.mutate(undefined, { onSuccess: () => router.dismissTo('/') });
  }

  const footer = (
    <>
      {deletion.isError && <FieldError message="Couldn’t delete your journal. Nothing was removed. Try again." />}
      {deletion.isPending && <ProgressBar label="Deleting your journal" fraction={deletion.progress} />}
      {!isConfirmed && <Hint>{`Type ${CONFIRMATION_WORD} to continue.`}</Hint>}
      <Button
        label={isSignedIn ? 'Delete on every device' : 'Delete everything'}
        variant="destructive"
        isDisabled={!isConfirmed}
        isBusy={deletion.isPending}
        onPress={deleteData}
      />
    </>
  );

  return (
    <ScrollScreen leadingButton="back" title="Delete all data" footer={footer}>
      <Introduction title="Erase your whole journal?">
        Every reading, note and unfinished question on this phone will be erased. Your settings stay. This can’t be
        undone.
      </Introduction>
      {isSignedIn && (
        <Notice
          icon="cloud"
          title="This deletes on every device"
          message="You are signed in, so your readings will also be erased from your account and your other devices. To clear only this phone, sign out first."
        />
      )}
      <ListGroup>
        <ExportBackupRow title="Export a backup first" />
      </ListGroup>
      <Section title={CONFIRMATION_LABEL}>
        <TextField
          label={CONFIRMATION_LABEL}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Section>
    </ScrollScreen>
  );
}
