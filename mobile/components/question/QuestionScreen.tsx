import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button, Hint, ScrollScreen, ThemedText } from '@/components/ui';
import { isValidQuestion } from '@/domain/limits';
import { QUESTION_FORM, useFormDraft } from '@/state/formDrafts';
import { QuestionField } from './QuestionField';
import { TopicPicker } from './TopicPicker';

function openCast(): void {
  Keyboard.dismiss();
  router.navigate('/cast');
}

export function QuestionScreen(): ReactElement {
  const { fields, updateFields } = useFormDraft(QUESTION_FORM);
  return (
    <ScrollScreen
      leadingButton="menu"
      title="New reading"
      footer={
        <>
          {fields.question.trim() === '' && <Hint>Write your question to continue.</Hint>}
          <Button label="Continue" isDisabled={!isValidQuestion(fields.question)} onPress={openCast} />
        </>
      }
    >
      <ThemedText role="heading" variant="title">
        What is on your mind?
      </ThemedText>
      <QuestionField
        placeholder="A question or a concern, in your own words"
        value={fields.question}
        onChange={(question) => updateFields({ question })}
      />
      <TopicPicker value={fields.topic} onChange={(topic) => updateFields({ topic })} />
    </ScrollScreen>
  );
}
