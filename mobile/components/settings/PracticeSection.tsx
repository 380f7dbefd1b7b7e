import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListGroup, ListRow, Section } from '@/components/ui';

export function PracticeSection(): ReactElement {
  return (
    <Section title="Practice">
      <ListGroup>
        <ListRow title="Reminders" onPress={() => router.navigate('/reminders')} />
      </ListGroup>
    </Section>
  );
}
