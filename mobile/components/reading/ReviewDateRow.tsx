import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '@/components/ui';
import type { Reading } from '@/domain/reading';
import { formatReviewDate } from '@/domain/reviewDates';
import { useNow } from '@/state/appState';

export function ReviewDateRow({ reading }: { reading: Reading }): ReactElement {
  const now = useNow();
  return (
    <ListGroup>
      <ListRow
        title="Look back on"
        value={reading.reviewDate === null ? 'No date' : formatReviewDate(reading.reviewDate, now)}
        onPress={() => router.navigate(`/reading/${reading.id}/review`)}
      />
    </ListGroup>
  );
}
