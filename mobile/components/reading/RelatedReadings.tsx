import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ReadingOutcomeRow } from '@/components/diary/ReadingOutcomeRow';
import { ReadingRow } from '@/components/diary/ReadingRow';
import { ListGroup, ListRow, LoadErrorNotice, Section } from '@/components/ui';
import { formatHexagramTitle } from '@/domain/hexagramLabels';
import { getHexagram } from '@/domain/hexagrams';
import type { Reading } from '@/domain/reading';
import { useRelatedReadingsQuery } from '@/state/relatedReadings';

const MAX_EARLIER_ROW_COUNT = 2;

/** The parent, the follow-ups and the first earlier readings. A group with no readings is left out. */
export function RelatedReadings({ reading }: { reading: Reading }): ReactElement | null {
  const query = useRelatedReadingsQuery(reading);
  if (query.isError) return <LoadErrorNotice title="Couldn’t load related readings" onRetry={query.refetch} />;
  if (!query.data) return null;

  const { parent, followUps, earlierReadings } = query.data;
  return (
    <>
      {parent && (
        <Section title="Follows up on">
          <ListGroup>
            <ReadingRow reading={parent} />
          </ListGroup>
        </Section>
      )}
      {followUps.length > 0 && (
        <Section title={followUps.length === 1 ? 'Follow-up reading' : 'Follow-up readings'}>
          <ListGroup>
            {followUps.map((followUp) => (
              <ReadingRow key={followUp.id} reading={followUp} />
            ))}
          </ListGroup>
        </Section>
      )}
      {earlierReadings.length > 0 && (
        <Section title={`Earlier readings with ${formatHexagramTitle(getHexagram(reading.primaryNumber))}`}>
          <ListGroup>
            {earlierReadings.slice(0, MAX_EARLIER_ROW_COUNT).map((earlierReading) => (
              <ReadingOutcomeRow key={earlierReading.id} reading={earlierReading} />
            ))}
            {earlierReadings.length > MAX_EARLIER_ROW_COUNT && (
              <ListRow
                title="All earlier readings"
                value={String(earlierReadings.length)}
                onPress={() => router.navigate(`/reading/${reading.id}/earlier`)}
              />
            )}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
