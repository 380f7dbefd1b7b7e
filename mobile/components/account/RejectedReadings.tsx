import type { ReactElement } from 'react';
import { openReading } from '@/components/shell/navigation';
import { ListGroup, ListRow, Section } from '@/components/ui';
import type { RejectedReading } from '@/db/syncStates';

const MAX_LISTED_READINGS = 5;

export function RejectedReadings({ readings }: { readings: RejectedReading[] }): ReactElement {
  return (
    <Section
      title="Refused by the server"
      status={readings.length > MAX_LISTED_READINGS ? `Latest ${MAX_LISTED_READINGS}` : undefined}
      footnote="A refused reading is safe on this phone. It is sent again when you edit it or tap Sync now."
    >
      <ListGroup>
        {readings.slice(0, MAX_LISTED_READINGS).map(({ id, question, rejectionReason }) => (
          <ListRow key={id} title={question} subtitle={rejectionReason ?? undefined} onPress={() => openReading(id)} />
        ))}
      </ListGroup>
    </Section>
  );
}
