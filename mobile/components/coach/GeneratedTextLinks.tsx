import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListGroup, ListRow, Section } from '@/components/ui';
import { findInterpretation } from '@/domain/generatedText';
import type { Reading } from '@/domain/reading';
import { useGenerationAvailability } from '@/state/generation';
import { AvailabilityHint } from './AvailabilityHint';

const STORED_SUBTITLE = 'Saved with this reading';

/** A stored text opens at any time. A new one needs a connection and an account. */
export function GeneratedTextLinks({ reading }: { reading: Reading }): ReactElement {
  const isAvailable = useGenerationAvailability() === 'available';
  const hasInterpretation = findInterpretation(reading, 'custom') !== undefined;
  const hasFollowups = findInterpretation(reading, 'followups') !== undefined;
  return (
    <Section>
      <ListGroup>
        <ListRow
          title="Custom interpretation"
          subtitle={hasInterpretation ? STORED_SUBTITLE : 'This cast in plain words, for your question'}
          isDisabled={!isAvailable && !hasInterpretation}
          onPress={() => router.navigate(`/reading/${reading.id}/interpretation`)}
        />
        <ListRow
          title="Follow-up questions"
          subtitle={hasFollowups ? STORED_SUBTITLE : undefined}
          isDisabled={!isAvailable && !hasFollowups}
          onPress={() => router.navigate(`/reading/${reading.id}/followups`)}
        />
      </ListGroup>
      {!(hasInterpretation && hasFollowups) && <AvailabilityHint featureName="get these" />}
    </Section>
  );
}
