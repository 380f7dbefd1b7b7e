import { saveReading } from '@/db/readingWrites';
import { applyEdit } from '@/domain/editing';
import { mergeReadings } from '@/domain/merge';
import { isLiveReading, type Reading, type ReadingRecord } from '@/domain/reading';
import { sanitizeText } from '@/domain/text';
import { createStore, type ReadonlyStore } from '@/services/store';
import { createVersionEntry } from './journal';
import type { Services } from './services';

/** How long typing must pause before the status becomes `saved`, so that it does not flicker between keys. */
const SAVED_STATUS_DELAY_MS = 500;

export type NotesField = 'notes' | 'outcome';

export interface NotesEditorState {
  text: Record<NotesField, string>;
  status: 'unchanged' | 'saving' | 'saved' | 'failed';
  lastEditedField: NotesField;
}

export interface NotesEditor extends ReadonlyStore<NotesEditorState> {
  setText(field: NotesField, value: string): void;
  /** Stores any unsaved text. Resolves to whether all of it is stored. */
  saveText(): Promise<boolean>;
  discardUnsavedText(): void;
  /** Takes over changes made elsewhere, unless there is unsaved text, whose save merges them instead. */
  adoptStoredReading(reading: Reading): void;
}

/**
 * Autosaves a reading's notes and outcome. There is no debounce: each change starts a save at once, and changes
 * made during a save go into the next one. Leaving the screen or the app therefore has nothing to flush.
 */
export function createNotesEditor(
  { database, clock, randomSource }: Pick<Services, 'database' | 'clock' | 'randomSource'>,
  initialReading: Reading,
): NotesEditor {
  const { editId } = createVersionEntry(randomSource);
  const { getState, setState, subscribe } = createStore<NotesEditorState>({
    text: { notes: initialReading.notes, outcome: initialReading.outcome },
    status: 'unchanged',
    lastEditedField: 'notes',
  });
  let saveNumber = 0;
  let reading = initialReading;
  let hasUnsavedText = false;
  let activeSave: Promise<boolean> | null = null;
  let statusTimer: ReturnType<typeof setTimeout> | undefined;

  function updateState(changes: Partial<NotesEditorState>): void {
    setState({ ...getState(), ...changes });
  }

  /** Text and versions are adopted together: versions without their text would erase it on the next save. */
  function adoptRecord(record: ReadingRecord): void {
    if (!isLiveReading(record)) return;
    reading = record;
    updateState({ text: { notes: record.notes, outcome: record.outcome } });
  }

  async function saveUntilStored(): Promise<boolean> {
    try {
      while (hasUnsavedText) {
        const { text } = getState();
        saveNumber += 1;
        const editedReading = applyEdit(reading, text, { editId, saveNumber }, clock.getNow());
        reading = editedReading;
        const storedRecord = await database.runTransaction((session) => saveReading(session, editedReading));
        hasUnsavedText = getState().text !== text;
        if (!hasUnsavedText) adoptRecord(storedRecord);
      }
      statusTimer = setTimeout(() => updateState({ status: 'saved' }), SAVED_STATUS_DELAY_MS);
      return true;
    } catch {
      updateState({ status: 'failed' });
      return false;
    } finally {
      activeSave = null;
    }
  }

  function saveText(): Promise<boolean> {
    if (!hasUnsavedText) return Promise.resolve(true);
    activeSave ??= saveUntilStored();
    return activeSave;
  }

  return {
    getState,
    subscribe,
    setText(field, value) {
      const { text, status } = getState();
      clearTimeout(statusTimer);
      hasUnsavedText = true;
      updateState({
        text: { ...text, [field]: sanitizeText(value) },
        // An error stays visible until a save succeeds.
        status: status === 'failed' ? 'failed' : 'saving',
        lastEditedField: field,
      });
      void saveText();
    },
    saveText,
    discardUnsavedText() {
      hasUnsavedText = false;
    },
    adoptStoredReading(storedReading) {
      // Merging, instead of replacing, ignores a copy that was read before this editor's last save.
      if (!hasUnsavedText) adoptRecord(mergeReadings(reading, storedReading));
    },
  };
}
