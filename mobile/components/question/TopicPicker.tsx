import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui';
import { TOPIC_LABELS, TOPICS, type Topic } from '@/domain/reading';
import { spacing, useIsNarrowLayout } from '@/theme';

interface TopicPickerProps {
  value: Topic | null;
  onChange(topic: Topic | null): void;
}

export function TopicPicker({ value, onChange }: TopicPickerProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <View role="group" aria-label="Topic" style={styles.chips}>
      {TOPICS.map((topic) => (
        <Chip
          key={topic}
          label={TOPIC_LABELS[topic]}
          isSelected={topic === value}
          isStretched={!isNarrow}
          onPress={() => onChange(topic === value ? null : topic)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, marginVertical: -spacing.xs },
});
