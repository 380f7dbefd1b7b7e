import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup, ListRow, Section, ThemedText } from '@/components/ui';
import { formatFullDate, toReadingTime } from '@/domain/dates';
import { formatCount } from '@/domain/text';
import type { BackupComparison, PickedBackup } from '@/state/backup';
import { spacing } from '@/theme';

const COUNT_TITLES: [keyof BackupComparison, string][] = [
  ['backupOnlyCount', 'Only in the backup'],
  ['differentCount', 'In both, with differences'],
  ['identicalCount', 'The same in both'],
  ['journalOnlyCount', 'Only in your journal'],
];

export function BackupSummary({
  backup,
  comparison,
}: {
  backup: PickedBackup;
  comparison: BackupComparison;
}): ReactElement {
  return (
    <>
      <View style={styles.heading}>
        <ThemedText role="heading" variant="title">
          A backup of {formatCount(backup.readings.length, 'reading')}
        </ThemedText>
        <ThemedText variant="detail" color="secondaryText">
          {formatFullDate(toReadingTime(new Date(backup.exportedAt)))}
          {'\n'}
          {backup.fileName}
        </ThemedText>
      </View>
      <Section title="Compared with your journal">
        <ListGroup>
          {COUNT_TITLES.map(([countName, title]) => (
            <ListRow key={countName} title={title} value={comparison[countName].toLocaleString('en-GB')} />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs, marginTop: spacing.sm } });
