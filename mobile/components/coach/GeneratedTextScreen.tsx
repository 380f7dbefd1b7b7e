import { useEffect, useRef, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { CastCard } from '@/components/reading/CastCard';
import { Button, ScrollScreen } from '@/components/ui';
import { findInterpretation } from '@/domain/generatedText';
import type { Interpretation, Reading } from '@/domain/reading';
import { useGenerationAvailability, useTextGeneration } from '@/state/generation';
import { AvailabilityHint } from './AvailabilityHint';
import { CareMessage } from './CareMessage';
import { GenerationError } from './GenerationError';
import { HelpLink } from './HelpLink';
import { TextPlaceholder } from './TextPlaceholder';

interface GeneratedTextScreenProps {
  reading: Reading;
  kind: Interpretation['kind'];
  title: string;
  failureTitle: string;
  renderText(text: string): ReactElement;
}

/** Shows a reading's stored text of `kind`, and requests it if there is none. */
export function GeneratedTextScreen({
  reading,
  kind,
  title,
  failureTitle,
  renderText,
}: GeneratedTextScreenProps): ReactElement {
  const isAvailable = useGenerationAvailability() === 'available';
  const { mutate: generateText, data: notice, error, isIdle, isPending, isSuccess } = useTextGeneration(reading, kind);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const text = findInterpretation(reading, kind)?.text;
  const needsText = text === undefined && isAvailable && isIdle;
  const isCrisis = notice?.kind === 'crisis';

  useEffect(() => {
    if (needsText) generateText();
  }, [needsText, generateText]);

  function regenerateText(): void {
    generateText(undefined, { onSettled: () => scrollRef.current?.scrollTo({ y: 0 }) });
  }

  return (
    <ScrollScreen
      leadingButton="back"
      title={title}
      scrollRef={scrollRef}
      footer={
        text !== undefined && (
          <>
            <AvailabilityHint featureName="regenerate" />
            <Button
              label="Regenerate"
              icon="refresh"
              variant="secondary"
              isDisabled={!isAvailable}
              isBusy={isPending}
              onPress={regenerateText}
            />
          </>
        )
      }
    >
      <CastCard reading={reading} />
      {error && <GenerationError error={error} failureTitle={failureTitle} onRetry={regenerateText} />}
      {/* An interpretation's own text includes any notice but the crisis one. */}
      {notice && (isCrisis || kind === 'followups') && <CareMessage notice={notice} />}
      {text === undefined ? <AvailabilityHint featureName="continue" /> : renderText(text)}
      {text === undefined && (needsText || isPending || (isSuccess && !isCrisis)) && (
        <TextPlaceholder paragraphCount={3} />
      )}
      {text !== undefined && !isCrisis && <HelpLink />}
    </ScrollScreen>
  );
}
