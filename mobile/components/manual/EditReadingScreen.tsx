import { router } from 'expo-router';
import isEqual from 'fast-deep-equal';
import { useEffect, useState, type ReactElement } from 'react';
import { useLeaveGuard } from '@/components/shell/useLeaveGuard';
import { Button, FieldError, Hint, ScrollScreen } from '@/components/ui';
import { isValidQuestion } from '@/domain/limits';
import { areLinesComplete, type PartialLines } from '@/domain/lines';
import { isManualMethod, type Reading } from '@/domain/reading';
import { fromPickerDate, toPickerDate } from '@/domain/wallClock';
import { useNow } from '@/state/appState';
import { useUpdateReading } from '@/state/readings';
import { useServices } from '@/state/services';
import { CastInput } from './CastInput';
import { ReadingFields, type ReadingFieldValues } from './ReadingFields';

interface EditFields extends ReadingFieldValues, Pick<Reading, 'createdAt'> {
  lines: PartialLines;
}

function getEditFields({ question, topic, method, lines, createdAt }: Reading): EditFields {
  return { question, topic, method, lines, createdAt };
}

export function EditReadingScreen({ reading: storedReading }: { reading: Reading }): ReactElement {
  const { dialogs } = useServices();
  const now = useNow().toISOString();
  // Changes are measured against the copy that the form started from, so a field that sync changes meanwhile is kept.
  const [reading] = useState(storedReading);
  const [fields, setFields] = useState(getEditFields(reading));
  const update = useUpdateReading();

  const { utcOffsetMinutes } = reading;
  const { lines, createdAt } = fields;
  // A reading made under a fast clock can keep its date.
  const latestTimestamp = reading.createdAt > now ? reading.createdAt : now;
  const isComplete = areLinesComplete(lines) && isValidQuestion(fields.question);
  const updateFields = (changes: Partial<EditFields>): void => setFields((previous) => ({ ...previous, ...changes }));

  useLeaveGuard(!update.isSuccess && !isEqual(fields, getEditFields(reading)), () =>
    dialogs.requestConfirmation({
      title: 'Discard your changes?',
      message: 'The reading will stay as it was.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }),
  );
  useEffect(() => {
    if (update.isSuccess) router.back();
  }, [update.isSuccess]);

  function saveChanges(): void {
    if (isComplete) update.mutate({ reading, changes: { ...fields, lines, question: fields.question.trim() } });
  }

  return (
    <ScrollScreen
      leadingButton="back"
      title="Edit reading"
      footer={
        <>
          {!isComplete && <Hint>Needs six lines and a question.</Hint>}
          {update.isError && (
            <FieldError message="Couldn’t save your changes. Check that your phone has free storage." />
          )}
          <Button
            label="Save"
            isDisabled={!isComplete || createdAt > latestTimestamp}
            isBusy={update.isPending || update.isSuccess}
            onPress={saveChanges}
          />
        </>
      }
    >
      {isManualMethod(reading.method) && (
        <CastInput lines={lines} onChange={(changedLines) => updateFields({ lines: changedLines })} />
      )}
      <ReadingFields
        values={fields}
        onChange={updateFields}
        date={toPickerDate({ createdAt, utcOffsetMinutes })}
        maximumDate={toPickerDate({ createdAt: latestTimestamp, utcOffsetMinutes })}
        onChangeDate={(date) => updateFields({ createdAt: fromPickerDate(date, utcOffsetMinutes) })}
      />
    </ScrollScreen>
  );
}
