import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FieldError, Section, TextArea, ThemedText } from '@/components/ui';
import { getQuestionLengthError, MAX_QUESTION_LENGTH } from '@/domain/limits';
import { countCodePoints, sanitizeText } from '@/domain/text';
import { spacing } from '@/theme';

interface QuestionFieldProps {
  title?: string;
  placeholder: string;
  value: string;
  onChange(value: string): void;
}

/** Accepts text past the limit and reports it, so that a long paste is never cut. */
export function QuestionField({ title, placeholder, value, onChange }: QuestionFieldProps): ReactElement {
  const lengthError = getQuestionLengthError(value);
  return (
    <Section title={title}>
      <TextArea
        label="Question"
        variant="question"
        placeholder={placeholder}
        value={value}
        onChangeText={(text) => onChange(sanitizeText(text))}
        footer={
          <ThemedText variant="detail" color={lengthError ? 'accent' : 'secondaryText'} style={styles.counter}>
            {`${countCodePoints(value.trim())} / ${MAX_QUESTION_LENGTH}`}
          </ThemedText>
        }
      />
      {lengthError !== null && <FieldError message={lengthError} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  counter: { textAlign: 'right', paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
