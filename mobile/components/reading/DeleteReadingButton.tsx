import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, FieldError } from '@/components/ui';
import type { NotesEditor } from '@/state/notesEditor';
import { useDeleteReading } from '@/state/readings';
import { useServices } from '@/state/services';

export function DeleteReadingButton({ readingId, editor }: { readingId: string; editor: NotesEditor }): ReactElement {
  const { dialogs } = useServices();
  const deletion = useDeleteReading();

  function closeDeletedReading(): void {
    // Saving leftover text would bring the reading back.
    editor.discardUnsavedText();
    router.back();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete this reading?',
      message: 'Its question, notes and outcome will be erased. This can’t be undone.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(readingId, { onSuccess: closeDeletedReading });
  }

  return (
    <>
      {deletion.isError && <FieldError message="Couldn’t delete this reading. Try again." />}
      <Button label="Delete reading" variant="plainDestructive" onPress={confirmDeletion} />
    </>
  );
}
