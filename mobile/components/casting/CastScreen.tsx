import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLeaveGuard } from '@/components/shell/useLeaveGuard';
import { Button, FieldError, ScrollScreen, ThemedText, useAnnouncement } from '@/components/ui';
import type { CastMethod } from '@/domain/castMethods';
import { isValidQuestion } from '@/domain/limits';
import { LINE_COUNT } from '@/domain/lines';
import { QUESTION_FORM, useFormDraft, type QuestionFields } from '@/state/formDrafts';
import { usePreferences } from '@/state/preferences';
import { useServices } from '@/state/services';
import { spacing } from '@/theme';
import { CAST_PRESENTATIONS } from './castPresentations';
import { LineCaption } from './LineCaption';
import { describeSlot, LineSlots } from './LineSlots';
import { useCastCompletion } from './useCastCompletion';
import { useCastLayout } from './useCastLayout';
import { useCastProgress } from './useCastProgress';

function Cast({ fields, method }: { fields: QuestionFields; method: CastMethod }): ReactElement {
  const { dialogs } = useServices();
  const { isCompact, scale } = useCastLayout();
  const { buttonLabel, Animation, animationDurationMs } = CAST_PRESENTATIONS[method];
  const { randomBytes, lines, isAnimating, castLine } = useCastProgress(method, animationDurationMs);
  const { isSaved, hasSaveFailed, saveCast } = useCastCompletion({ ...fields, lines, method });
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
    <Button label={isComplete ? 'Opening your reading' : buttonLabel} isBusy={isComplete} onPress={castLine} />
  );

  return (
    <ScrollScreen
      leadingButton="back"
      title={isComplete ? 'Cast complete' : `Line ${lines.length + 1} of ${LINE_COUNT}`}
      footer={footer}
    >
      <View style={[styles.content, { gap: isCompact ? spacing.sm : spacing.lg }]}>
        <ThemedText variant={isCompact ? 'excerpt' : 'question'} isCentered numberOfLines={isCompact ? 2 : 3}>
          {fields.question.trim()}
        </ThemedText>
        <LineSlots lines={lines} scale={scale} />
        <Animation randomBytes={randomBytes} isAnimating={isAnimating} scale={scale} />
        <LineCaption value={lines.at(-1)} isHidden={isAnimating} isCompact={isCompact} />
      </View>
    </ScrollScreen>
  );
}

export function CastScreen(): ReactElement {
  // Saving clears the form while this screen still shows its question.
  const [fields] = useState(useFormDraft(QUESTION_FORM).fields);
  // A link can open Settings above a cast, whose lines must keep their method.
  const [method] = useState(usePreferences().castMethod);
  return isValidQuestion(fields.question) ? <Cast fields={fields} method={method} /> : <Redirect href="/new" />;
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'space-evenly' } });
