import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import type { Reading } from '@/domain/reading';
import { useAppStateListener } from '@/state/appState';
import { createNotesEditor, type NotesEditor } from '@/state/notesEditor';
import { useFinalizeDraft } from '@/state/readings';
import { useServices } from '@/state/services';

/**
 * Returns the editor of the reading on screen. Leaving the screen or the app turns a draft into a saved reading,
 * and reloads the journal queries, which autosave leaves alone.
 */
export function useOpenReading(reading: Reading): NotesEditor {
  const services = useServices();
  const [editor] = useState(() => createNotesEditor(services, reading));
  const { mutate: finalizeDraft } = useFinalizeDraft();
  const readingId = reading.id;

  const leaveReading = useCallback(() => {
    void editor.saveText().then(() => finalizeDraft(readingId));
  }, [editor, finalizeDraft, readingId]);

  useEffect(() => editor.adoptStoredReading(reading), [editor, reading]);
  useFocusEffect(useCallback(() => leaveReading, [leaveReading]));
  useAppStateListener('background', leaveReading);

  return editor;
}
