import type { ReactElement } from 'react';
import { Introduction, ListGroup, ListRow, Section } from '@/components/ui';
import { formatFullDate, toReadingTime } from '@/domain/dates';
import { formatCount, formatInteger } from '@/domain/text';
import type { BackupComparison, PickedBackup } from '@/state/backup';

const COUNT_TITLES: [keyof BackupComparison, string][] = [
  ['backupOnlyCount', 'Only in the backup'],
  ['differentCount', 'In both, with differences'],
  ['identicalCount', 'The same in both'],
  ['journalOnlyCount', 'Only in your journal'],
];

interface BackupSummaryProps {
  backup: PickedBackup;
  comparison: BackupComparison;
}

export function BackupSummary({ backup, comparison }: BackupSummaryProps): ReactElement {
  return (
    <>
      <Introduction
        title={`A backup of ${formatCount(backup.readings.length, 'reading')}`}
      >{`${formatFullDate(toReadingTime(new Date(backup.exportedAt)))}\n${backup.fileName}`}</Introduction>
      <Section title="Compared with your journal">
        <ListGroup>
          {COUNT_TITLES.map(([countName, title]) => (
            <ListRow key={countName} title={title} value={formatInteger(comparison[countName])} />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
