import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Section } from '@/components/ui';
import type { Reading } from '@/domain/reading';
import { QUESTION_FORM, useFormDraft } from '@/state/formDrafts';
import { useServices } from '@/state/services';
import { GeneratedTextScreen } from './GeneratedTextScreen';
import { QuestionList } from './QuestionList';

function Followups({ reading, questions }: { reading: Reading; questions: string[] }): ReactElement {
  const { dialogs } = useServices();
  const { fields, updateFields } = useFormDraft(QUESTION_FORM);

  async function confirmReplacement(): Promise<boolean> {
    const typedQuestion = fields.question.trim();
    if (typedQuestion === '' || questions.includes(typedQuestion)) return true;
    return dialogs.requestConfirmation({
      title: 'Replace your unfinished question?',
      message: 'You had started writing another question in New reading.',
      confirmLabel: 'Replace',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
  }

  async function startFollowup(question: string): Promise<void> {
    if (!(await confirmReplacement())) return;
    updateFields({ question, topic: reading.topic, parentReadingId: reading.id });
    router.dismissTo('/new');
  }

  return (
    <Section title="Where to go next" footnote="Choose one to start a new reading, linked to this one.">
      <QuestionList questions={questions} icon="chevronRight" onSelect={startFollowup} />
    </Section>
  );
}

export function FollowupsScreen({ reading }: { reading: Reading }): ReactElement {
  return (
    <GeneratedTextScreen
      reading={reading}
      kind="followups"
      title="Follow-up questions"
      failureTitle="Couldn’t get follow-up questions. Try again."
      renderText={(text) => <Followups reading={reading} questions={text.split('\n')} />}
    />
  );
}
