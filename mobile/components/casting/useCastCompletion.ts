import { useEffect, useEffectEvent } from 'react';
import { openCreatedReading } from '@/components/shell/navigation';
import { toReadingTime } from '@/domain/dates';
import type { NewReading } from '@/domain/editing';
import { LINE_COUNT } from '@/domain/lines';
import { QUESTION_FORM, useFormDraft, type QuestionFields } from '@/state/formDrafts';
import { useCreateReading } from '@/state/readings';
import { useServices } from '@/state/services';
import { durations } from '@/theme';

interface CastCompletion {
  isSaved: boolean;
  hasSaveFailed: boolean;
  saveCast(): void;
}

/** Saves the cast as a draft when its sixth line lands, then opens it after a short delay. */
export function useCastCompletion(cast: QuestionFields & Pick<NewReading, 'lines' | 'method'>): CastCompletion {
  const { clock, haptics } = useServices();
  const { updateFields } = useFormDraft(QUESTION_FORM);
  const creation = useCreateReading();
  const isComplete = cast.lines.length === LINE_COUNT;
  const readingId = creation.data?.id;

  function saveCast(): void {
    creation.mutate(
      { ...cast, ...toReadingTime(clock.getNow()), status: 'draft' },
      { onSuccess: () => updateFields(QUESTION_FORM.emptyFields) },
    );
  }

  const saveCompletedCast = useEffectEvent(saveCast);
  useEffect(() => {
    if (isComplete) saveCompletedCast();
  }, [isComplete]);

  useEffect(() => {
    if (readingId === undefined) return;
    haptics.playSuccess();
    const openTimer = setTimeout(() => openCreatedReading(readingId), durations.completedCastDelay);
    return () => clearTimeout(openTimer);
  }, [haptics, readingId]);

  return { isSaved: creation.isSuccess, hasSaveFailed: creation.isError, saveCast };
}
