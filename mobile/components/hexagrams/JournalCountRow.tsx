import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '@/components/ui';
import { formatCount } from '@/domain/text';

interface JournalCountRowProps {
  hexagramNumber: number;
  primaryCount: number;
  resultingCount: number;
}

export function JournalCountRow({ hexagramNumber, primaryCount, resultingCount }: JournalCountRowProps): ReactElement {
  const readingCount = primaryCount + resultingCount;
  return (
    <ListGroup>
      {readingCount === 0 ? (
        <ListRow title="In your journal" value="Not yet" />
      ) : (
        <ListRow
          title="In your journal"
          subtitle={resultingCount > 0 ? `${primaryCount} as primary, ${resultingCount} as resulting` : undefined}
          value={formatCount(readingCount, 'reading')}
          onPress={() => router.navigate(`/hexagram/${hexagramNumber}/readings`)}
        />
      )}
    </ListGroup>
  );
}
