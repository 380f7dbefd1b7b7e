import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { CoachPanel } from '@/components/coach/CoachPanel';
import { Button, Hint, Introduction, ScrollScreen } from '@/components/ui';
import { isValidQuestion } from '@/domain/limits';
import { QUESTION_FORM, useFormDraft } from '@/state/formDrafts';
import { useReadingCountQuery } from '@/state/readings';
import { ParentReadingNote } from './ParentReadingNote';
import { QuestionField } from './QuestionField';
import { TopicPicker } from './TopicPicker';

function openCast(): void {
  Keyboard.dismiss();
  router.navigate('/cast');
}

export function QuestionScreen(): ReactElement {
  const { fields, updateFields } = useFormDraft(QUESTION_FORM);
  const { data: readingCount } = useReadingCountQuery();
  const [replacement, setReplacement] = useState({ typedQuestion: '', suggestion: '' });
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { question, topic, parentReadingId } = fields;
  const isSuggestionShown = question === replacement.suggestion;

  function applySuggestion(suggestion: string): void {
    setReplacement({ typedQuestion: isSuggestionShown ? replacement.typedQuestion : question, suggestion });
    updateFields({ question: suggestion });
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <ScrollScreen
      leadingButton="menu"
      title="New reading"
      scrollRef={scrollRef}
      footer={
        <>
          {question.trim() === '' && <Hint>Write your question to continue.</Hint>}
          <Button label="Continue" isDisabled={!isValidQuestion(question)} onPress={openCast} />
        </>
      }
    >
      <Introduction title="What is on your mind?" />
      <QuestionField
        placeholder="A question or a concern, in your own words"
        value={question}
        onChange={(text) => updateFields({ question: text })}
      />
      {isSuggestionShown && replacement.typedQuestion.trim() !== '' && (
        <Button
          label="Go back to my own words"
          variant="secondary"
          onPress={() => updateFields({ question: replacement.typedQuestion })}
        />
      )}
      {parentReadingId !== null && (
        <ParentReadingNote readingId={parentReadingId} onUnlink={() => updateFields({ parentReadingId: null })} />
      )}
      <TopicPicker value={topic} onChange={(changedTopic) => updateFields({ topic: changedTopic })} />
      {/* This screen stays mounted, so the key clears the coach's answers after each new reading. */}
      <CoachPanel key={readingCount} question={question} topic={topic} onSelect={applySuggestion} />
    </ScrollScreen>
  );
}
