import type { ReactElement } from 'react';
import { QuestionField } from '@/components/question/QuestionField';
import { TopicPicker } from '@/components/question/TopicPicker';
import { FieldError, ListGroup, Section, SegmentedControl, type SegmentOption } from '@/components/ui';
import { isManualMethod, type Method, type Reading } from '@/domain/reading';
import { DateTimeRow } from './DateTimeRow';

const METHOD_OPTIONS: SegmentOption<Method>[] = [
  { value: 'yarrow', label: 'Yarrow' },
  { value: 'manual_coins', label: 'Own coins' },
  { value: 'other', label: 'Other' },
];

export type ReadingFieldValues = Pick<Reading, 'question' | 'topic' | 'method'>;

interface ReadingFieldsProps {
  values: ReadingFieldValues;
  onChange(changes: Partial<ReadingFieldValues>): void;
  date: Date;
  maximumDate: Date;
  onChangeDate(date: Date): void;
}

/** The fields that Manual entry and Edit reading share. */
export function ReadingFields({ values, onChange, date, maximumDate, onChangeDate }: ReadingFieldsProps): ReactElement {
  const isManual = isManualMethod(values.method);
  return (
    <>
      <QuestionField
        title="Question"
        placeholder="What did you ask?"
        value={values.question}
        onChange={(question) => onChange({ question })}
      />
      <TopicPicker value={values.topic} onChange={(topic) => onChange({ topic })} />
      <Section
        title={isManual ? 'How and when' : 'When'}
        footnote={isManual ? undefined : 'Lines that were cast in the app stay as they fell.'}
      >
        {isManual && (
          <SegmentedControl
            label="Method"
            options={METHOD_OPTIONS}
            value={values.method}
            onChange={(method) => onChange({ method })}
          />
        )}
        <ListGroup>
          <DateTimeRow value={date} maximumDate={maximumDate} onChange={onChangeDate} />
        </ListGroup>
        {date > maximumDate && <FieldError message="The date and time can’t be in the future." />}
      </Section>
    </>
  );
}
