import { useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { openCreatedReading } from '@/components/shell/navigation';
import { Button, FieldError, Hint, ScrollScreen } from '@/components/ui';
import { toReadingTime } from '@/domain/dates';
import { isValidQuestion } from '@/domain/limits';
import { areLinesComplete, EMPTY_LINES, type PartialLines } from '@/domain/lines';
import type { Reading } from '@/domain/reading';
import { useNow } from '@/state/appState';
import { useExclusiveMutation } from '@/state/exclusiveMutation';
import { useFormDraft, type FormDefinition } from '@/state/formDrafts';
import { useCreateReading } from '@/state/readings';
import { CastInput } from './CastInput';
import { ReadingFields, type ReadingFieldValues } from './ReadingFields';
import { SavedEntryBanner } from './SavedEntryBanner';

interface ManualEntryFields extends ReadingFieldValues {
  lines: PartialLines;
  /** Milliseconds since the epoch; null until the user picks a date or a time. */
  chosenTime: number | null;
}

const MANUAL_ENTRY_FORM: FormDefinition<ManualEntryFields> = {
  formName: 'manualEntry',
  emptyFields: { question: '', topic: null, method: 'yarrow', lines: EMPTY_LINES, chosenTime: null },
};

export function ManualEntryScreen(): ReactElement {
  const now = useNow();
  const { fields, updateFields } = useFormDraft(MANUAL_ENTRY_FORM);
  const [savedReadings, setSavedReadings] = useState<Reading[]>([]);
  const { mutateAsync: createReading } = useCreateReading();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  const { lines, chosenTime, ...values } = fields;
  const lastSavedReading = savedReadings.at(-1);
  // In a notebook, the next entry's date is close to the previous one's.
  const date = new Date(chosenTime ?? lastSavedReading?.createdAt ?? now);
  const isComplete = areLinesComplete(lines) && isValidQuestion(values.question);
  const canSave = isComplete && date <= now;

  const { mutate: saveEntry, isError: hasSaveFailed } = useExclusiveMutation(
    async (onSaved: (reading: Reading) => void) => {
      if (!canSave) return;
      Keyboard.dismiss();
      const reading = await createReading({
        ...values,
        lines,
        ...toReadingTime(date),
        status: 'saved',
        parentReadingId: null,
      });
      updateFields({ ...MANUAL_ENTRY_FORM.emptyFields, method: values.method });
      onSaved(reading);
    },
  );

  function startNextEntry(reading: Reading): void {
    setSavedReadings([...savedReadings, reading]);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <ScrollScreen
      leadingButton="back"
      title="Manual entry"
      scrollRef={scrollRef}
      footer={
        <>
          {!isComplete && <Hint>Needs six lines and a question.</Hint>}
          {hasSaveFailed && (
            <FieldError message="Couldn’t save this reading. Check that your phone has free storage." />
          )}
          <Button
            label="Save"
            isDisabled={!canSave}
            onPress={() => saveEntry((reading) => openCreatedReading(reading.id))}
          />
        </>
      }
    >
      {lastSavedReading && <SavedEntryBanner reading={lastSavedReading} savedCount={savedReadings.length} />}
      <CastInput
        lines={lines}
        resetKey={savedReadings.length}
        onChange={(changedLines) => updateFields({ lines: changedLines })}
      />
      <ReadingFields
        values={values}
        onChange={updateFields}
        date={date}
        maximumDate={now}
        onChangeDate={(changedDate) => updateFields({ chosenTime: changedDate.getTime() })}
      />
      <Button
        label="Save and add another"
        variant="secondary"
        isDisabled={!canSave}
        onPress={() => saveEntry(startNextEntry)}
      />
    </ScrollScreen>
  );
}
