import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/ui';
import { formatFullDate } from '@/domain/dates';
import { METHOD_LABELS, TOPIC_LABELS, type Reading } from '@/domain/reading';
import { spacing } from '@/theme';

/** A longer question is set as a paragraph, so that the figures stay near the top. */
const MAX_TITLE_LENGTH = 140;

export function ReadingHeading({ reading }: { reading: Reading }): ReactElement {
  const details = [
    formatFullDate(reading),
    METHOD_LABELS[reading.method],
    reading.topic && TOPIC_LABELS[reading.topic],
  ];
  return (
    <View style={styles.heading}>
      <ThemedText variant="detail" color="secondaryText">
        {details.filter(Boolean).join(' · ')}
      </ThemedText>
      <ThemedText role="heading" variant={reading.question.length > MAX_TITLE_LENGTH ? 'passage' : 'title'} selectable>
        {reading.question}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.sm } });
