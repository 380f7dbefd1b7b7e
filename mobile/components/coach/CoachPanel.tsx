import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { CoachRequest } from '@/api/generation';
import { Button, Card, Hint, Section } from '@/components/ui';
import { isValidQuestion, MIN_REPHRASE_LENGTH } from '@/domain/limits';
import { countCodePoints } from '@/domain/text';
import { useCoach, useGenerationAvailability } from '@/state/generation';
import { spacing, useIsStackedLayout } from '@/theme';
import { AvailabilityHint } from './AvailabilityHint';
import { CareMessage } from './CareMessage';
import { GenerationError } from './GenerationError';
import { HelpLink } from './HelpLink';
import { QuestionList } from './QuestionList';
import { TextPlaceholder } from './TextPlaceholder';

interface CoachPanelProps extends Omit<CoachRequest, 'kind'> {
  onSelect(question: string): void;
}

export function CoachPanel({ question, topic, onSelect }: CoachPanelProps): ReactElement {
  const coach = useCoach();
  const isAvailable = useGenerationAvailability() === 'available';
  const isStacked = useIsStackedLayout();
  const isTooShort = countCodePoints(question.trim()) < MIN_REPHRASE_LENGTH;
  const pendingKind = coach.isPending ? coach.variables.kind : null;
  const questions = coach.data?.items ?? [];

  function requestQuestions(kind: CoachRequest['kind']): void {
    Keyboard.dismiss();
    coach.mutate({ kind, topic, question: isValidQuestion(question) ? question.trim() : '' });
  }

  return (
    <Section title="Coach">
      <View style={isStacked ? styles.stackedButtons : styles.buttons}>
        <View style={!isStacked && styles.button}>
          <Button
            label="Suggest"
            variant="secondary"
            isDisabled={!isAvailable}
            isBusy={pendingKind === 'suggest'}
            onPress={() => requestQuestions('suggest')}
          />
        </View>
        <View style={!isStacked && styles.button}>
          <Button
            label="Rephrase"
            variant="secondary"
            isDisabled={!isAvailable || isTooShort || !isValidQuestion(question)}
            isBusy={pendingKind === 'rephrase'}
            onPress={() => requestQuestions('rephrase')}
          />
        </View>
      </View>
      <AvailabilityHint featureName="use the coach" />
      {isAvailable && isTooShort && coach.isIdle && <Hint>Write a few words to use Rephrase.</Hint>}
      {coach.isPending && (
        <Card>
          <TextPlaceholder paragraphCount={pendingKind === 'suggest' ? 5 : 3} />
        </Card>
      )}
      {coach.isError && (
        <GenerationError
          error={coach.error}
          failureTitle="Couldn’t reach the coach. Try again."
          onRetry={() => requestQuestions(coach.variables.kind)}
        />
      )}
      {coach.data?.notice && <CareMessage notice={coach.data.notice} />}
      {questions.length > 0 && <QuestionList questions={questions} icon="insert" onSelect={onSelect} />}
      {questions.length > 0 && coach.data?.notice?.kind !== 'crisis' && <HelpLink />}
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  stackedButtons: { gap: spacing.sm },
  button: { flex: 1 },
});
