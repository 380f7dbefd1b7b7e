import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLeaveGuard } from '@/components/shell/useLeaveGuard';
import { Button, FieldError, ScrollScreen, ThemedText, useAnnouncement } from '@/components/ui';
import { isValidQuestion } from '@/domain/limits';
import { LINE_COUNT } from '@/domain/lines';
import { QUESTION_FORM, useFormDraft, type QuestionFields } from '@/state/formDrafts';
import { useServices } from '@/state/services';
import { spacing } from '@/theme';
import { CoinRow } from './CoinRow';
import { LineCaption } from './LineCaption';
import { describeSlot, LineSlots } from './LineSlots';
import { useCastCompletion } from './useCastCompletion';
import { useCastProgress } from './useCastProgress';

function Cast({ fields }: { fields: QuestionFields }): ReactElement {
  const { dialogs } = useServices();
  const { tosses, lines, isAnimating, castLine } = useCastProgress();
  const { isSaved, hasSaveFailed, saveCast } = useCastCompletion({ ...fields, lines, method: 'app_coins' });
  const isComplete = lines.length === LINE_COUNT;

  useAnnouncement(lines.length > 0 ? describeSlot(lines.length - 1, lines.at(-1)) : null);
  useLeaveGuard(!isSaved, () =>
    dialogs.requestConfirmation({
      title: 'Discard this cast?',
      message: 'Any lines cast so far will be lost. Your question is kept.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep casting',
      isDestructive: true,
    }),
  );

  const footer = hasSaveFailed ? (
    <>
      <FieldError message="Couldn’t save this reading. Check that your phone has free storage." />
      <Button label="Retry" onPress={saveCast} />
    </>
  ) : (
    <Button label={isComplete ? 'Opening your reading' : 'Toss'} isBusy={isComplete} onPress={castLine} />
  );

  return (
    <ScrollScreen
      leadingButton="back"
      title={isComplete ? 'Cast complete' : `Line ${lines.length + 1} of ${LINE_COUNT}`}
      footer={footer}
    >
      <View style={styles.stage}>
        <ThemedText variant="question" isCentered numberOfLines={3}>
          {fields.question.trim()}
        </ThemedText>
        <LineSlots lines={lines} />
        <CoinRow key={tosses.length} coins={tosses.at(-1)?.coins} isAnimating={isAnimating} />
        <LineCaption value={lines.at(-1)} isHidden={isAnimating} />
      </View>
    </ScrollScreen>
  );
}

export function CastScreen(): ReactElement {
  // Saving clears the form while this screen still shows its question.
  const [fields] = useState(useFormDraft(QUESTION_FORM).fields);
  return isValidQuestion(fields.question) ? <Cast fields={fields} /> : <Redirect href="/new" />;
}

const styles = StyleSheet.create({ stage: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.lg } });
