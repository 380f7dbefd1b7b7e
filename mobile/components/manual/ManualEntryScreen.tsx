import { useEffect, useRef, useState, type ReactElement } from 'react';
import { QuestionField } from '@/components/question/QuestionField';
import { TopicPicker } from '@/components/question/TopicPicker';
import { openCreatedReading } from '@/components/shell/navigation';
import {
  Button,
  FieldError,
  Hint,
  ListGroup,
  ScrollScreen,
  Section,
  SegmentedControl,
  type SegmentOption,
} from '@/components/ui';
import { toReadingTime } from '@/domain/dates';
import { isValidQuestion } from '@/domain/limits';
import { areLinesComplete, type PartialLines } from '@/domain/lines';
import type { Method, Reading } from '@/domain/reading';
import { useNow } from '@/state/appState';
import { useFormDraft, type FormDefinition } from '@/state/formDrafts';
import { useCreateReading } from '@/state/readings';
import { DateTimeRow } from './DateTimeRow';
import { LinePicker } from './LinePicker';

interface ManualEntryFields extends Pick<Reading, 'question' | 'topic' | 'method'> {
  lines: PartialLines;
}

const MANUAL_ENTRY_FORM: FormDefinition<ManualEntryFields> = {
  formName: 'manualEntry',
  emptyFields: { question: '', topic: null, method: 'yarrow', lines: [null, null, null, null, null, null] },
};

const METHOD_OPTIONS: SegmentOption<Method>[] = [
  { value: 'yarrow', label: 'Yarrow' },
  { value: 'manual_coins', label: 'Own coins' },
  { value: 'other', label: 'Other' },
];

export function ManualEntryScreen(): ReactElement {
  const now = useNow();
  const { fields, updateFields } = useFormDraft(MANUAL_ENTRY_FORM);
  const [date, setDate] = useState(now);
  const creation = useCreateReading();
  const isSaving = useRef(false);
  const { lines } = fields;
  const isFutureDate = date > now;
  const isComplete = areLinesComplete(lines) && isValidQuestion(fields.question);

  useEffect(() => {
    if (creation.isError) isSaving.current = false;
  }, [creation.isError, creation.submittedAt]);

  function saveEntry(): void {
    if (!isComplete || isSaving.current) return;
    isSaving.current = true;
    creation.mutate(
      { ...fields, lines, ...toReadingTime(date), status: 'saved', parentReadingId: null },
      {
        onSuccess(reading) {
          openCreatedReading(reading.id);
          updateFields({ ...MANUAL_ENTRY_FORM.emptyFields, method: fields.method });
        },
      },
    );
  }

  return (
    <ScrollScreen
      leadingButton="back"
      title="Manual entry"
      footer={
        <>
          {!isComplete && <Hint>Choose six lines and write the question to save.</Hint>}
          {creation.isError && (
            <FieldError message="Couldn’t save this reading. Check that your phone has free storage." />
          )}
          <Button label="Save" isDisabled={!isComplete || isFutureDate} onPress={saveEntry} />
        </>
      }
    >
      <LinePicker lines={lines} onChange={(changedLines) => updateFields({ lines: changedLines })} />
      <QuestionField
        title="Question"
        placeholder="What did you ask?"
        value={fields.question}
        onChange={(question) => updateFields({ question })}
      />
      <TopicPicker value={fields.topic} onChange={(topic) => updateFields({ topic })} />
      <Section title="How and when">
        <SegmentedControl
          label="Method"
          options={METHOD_OPTIONS}
          value={fields.method}
          onChange={(method) => updateFields({ method })}
        />
        <ListGroup>
          <DateTimeRow value={date} maximumDate={now} onChange={setDate} />
        </ListGroup>
        {isFutureDate && <FieldError message="The date and time can’t be in the future." />}
      </Section>
    </ScrollScreen>
  );
}
