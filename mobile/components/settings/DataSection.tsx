import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListGroup, ListRow, Section } from '@/components/ui';

export function DataSection(): ReactElement {
  return (
    <Section title="Your data">
      <ListGroup>
        <ListRow title="Delete all data" isDestructive onPress={() => router.navigate('/delete-all')} />
      </ListGroup>
    </Section>
  );
}
