import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { BrandMark } from '@/components/figure/BrandMark';
import { Card, Section, ThemedText } from '@/components/ui';
import { formatNextReminder, REMINDER_TEXT, type ReminderSchedule } from '@/domain/reminders';
import { useNow } from '@/state/appState';
import { spacing } from '@/theme';

// The app does not ask for Android's exact alarm permission, so the system may defer delivery.
const FOOTNOTE = Platform.select({ android: 'Your phone may deliver it a little later to save battery.' });

/** Shows the notification as it will arrive. */
export function NextReminder({ schedule }: { schedule: ReminderSchedule }): ReactElement {
  const now = useNow();
  return (
    <Section title="Next reminder" footnote={FOOTNOTE}>
      <Card accessible style={styles.card}>
        <BrandMark width={34} />
        <View style={styles.content}>
          <View style={styles.header}>
            <ThemedText variant="control">Sixfold</ThemedText>
            <ThemedText variant="detail" color="secondaryText">
              {formatNextReminder(schedule, now)}
            </ThemedText>
          </View>
          <ThemedText>{REMINDER_TEXT}</ThemedText>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
