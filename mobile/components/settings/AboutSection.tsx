import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListGroup, ListRow, Section } from '@/components/ui';

export function AboutSection(): ReactElement {
  return (
    <Section title="About">
      <ListGroup>
        <ListRow title="About the text" onPress={() => router.navigate('/about')} />
        <ListRow title="If you need help now" onPress={() => router.navigate('/help')} />
      </ListGroup>
    </Section>
  );
}
