import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ExportBackupRow } from '@/components/backup/ExportBackupRow';
import { ListGroup, ListRow, Section } from '@/components/ui';

export function DataSection(): ReactElement {
  return (
    <Section title="Your data">
      <ListGroup>
        <ExportBackupRow title="Export database" />
        <ListRow
          title="Import database"
          subtitle="Merge a backup, or replace this journal"
          onPress={() => router.navigate('/import')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow title="Delete all data" isDestructive onPress={() => router.navigate('/delete-all')} />
      </ListGroup>
    </Section>
  );
}
