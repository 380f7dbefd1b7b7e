import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { ExportBackupRow } from '@/components/backup/ExportBackupRow';
import {
  Button,
  Card,
  FieldError,
  ListGroup,
  Notice,
  ProgressBar,
  ScrollScreen,
  Section,
  ThemedText,
  ThemedTextInput,
} from '@/components/ui';
import { useDeleteAllData } from '@/state/dataDeletion';
import { useIsSignedIn } from '@/state/session';
import { spacing } from '@/theme';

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
    <ScrollScreen leadingButton="back" largeTitle="Delete all data" footer={footer}>
      {isSignedIn && (
        <Notice
          icon="cloud"
          title="This deletes on every device"
          message="You are signed in, so your readings will also be erased from your account and your other devices. To clear only this phone, sign out first."
        />
      )}
      <ThemedText color="secondaryText">
        Every reading on this phone will be erased, with its notes, outcome and interpretation, and so will any question
        you haven’t cast yet. This can’t be undone. Your settings stay as they are.
      </ThemedText>
      <ListGroup>
        <ExportBackupRow title="Export a backup first" />
      </ListGroup>
      <Section title="Confirmation" footnote={`${CONFIRMATION_LABEL}.`}>
        <Card style={styles.inputCard}>
          <ThemedTextInput
            label={CONFIRMATION_LABEL}
            value={typedText}
            onChangeText={setTypedText}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            style={styles.input}
          />
        </Card>
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ inputCard: { padding: 0 }, input: { padding: spacing.lg } });
