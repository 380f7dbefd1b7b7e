import { useState, useSyncExternalStore, type ReactElement, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { useLeaveGuard } from '@/components/shell/useLeaveGuard';
import { Button, FieldError, Notice, Section, TextArea } from '@/components/ui';
import { MAX_EDITOR_TEXT_LENGTH } from '@/domain/limits';
import { countCodePoints, formatCount } from '@/domain/text';
import type { NotesEditor, NotesEditorState, NotesField } from '@/state/notesEditor';
import { useServices } from '@/state/services';

const FIELD_TEXT = {
  notes: { title: 'Notes', placeholder: 'What stands out to you?' },
  outcome: { title: 'How it unfolded', placeholder: 'Come back and write what happened.' },
};

const STATUS_LABELS: Record<NotesEditorState['status'], string | undefined> = {
  unchanged: undefined,
  saving: 'Saving…',
  saved: 'Saved',
  failed: 'Not saved',
};

const LIMIT_MESSAGE = `That text wasn’t added, because a note can have up to ${formatCount(MAX_EDITOR_TEXT_LENGTH, 'character')}.`;

interface NotesInputProps {
  editor: NotesEditor;
  field: NotesField;
  inputRef?: Ref<TextInput>;
}

function NotesInput({ editor, field, inputRef }: NotesInputProps): ReactElement {
  const state = useSyncExternalStore(editor.subscribe, editor.getState);
  const [isChangeRefused, setIsChangeRefused] = useState(false);
  const { title, placeholder } = FIELD_TEXT[field];
  const text = state.text[field];
  const status = state.lastEditedField === field ? state.status : 'unchanged';

  function changeText(changedText: string): void {
    // A merge can exceed the limit; such a note can still be shortened.
    const isTooLong = changedText.length > text.length && countCodePoints(changedText) > MAX_EDITOR_TEXT_LENGTH;
    setIsChangeRefused(isTooLong);
    if (!isTooLong) editor.setText(field, changedText);
  }

  return (
    <Section title={title} status={STATUS_LABELS[status]}>
      <TextArea ref={inputRef} label={title} placeholder={placeholder} value={text} onChangeText={changeText} />
      {isChangeRefused && <FieldError message={LIMIT_MESSAGE} />}
      {status === 'failed' && (
        <Notice
          title="Couldn’t save your latest words"
          message="They are still here. Check that your phone has free storage."
        >
          <Button label="Retry" onPress={editor.saveText} />
        </Notice>
      )}
    </Section>
  );
}

/** The notes and the outcome. Only these components subscribe to the editor, so typing renders nothing else. */
export function NotesFields({ editor, inputRef }: Omit<NotesInputProps, 'field'>): ReactElement {
  const { dialogs } = useServices();
  const status = useSyncExternalStore(editor.subscribe, () => editor.getState().status);

  useLeaveGuard(status === 'saving' || status === 'failed', async () => {
    if (await editor.saveText()) return true;
    return dialogs.requestConfirmation({
      title: 'Leave without saving?',
      message: 'Your latest words couldn’t be saved. Stay to copy them, or free some storage and retry.',
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
      isDestructive: true,
    });
  });

  return (
    <>
      <NotesInput editor={editor} field="notes" inputRef={inputRef} />
      <NotesInput editor={editor} field="outcome" />
    </>
  );
}
