import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/components/ui';
import { MIN_READING_DATE } from '@/domain/limits';
import { useServices } from '@/state/services';
import { spacing } from '@/theme';

interface DateTimeRowProps {
  value: Date;
  maximumDate: Date;
  onChange(value: Date): void;
}

export function DateTimeRow({ value, maximumDate, onChange }: DateTimeRowProps): ReactElement {
  const { DateTimeInput } = useServices().controls;
  return (
    <ListRow title="Date and time">
      <View style={styles.inputs}>
        <DateTimeInput
          mode="date"
          label="Date"
          value={value}
          minimumDate={MIN_READING_DATE}
          maximumDate={maximumDate}
          onChange={onChange}
        />
        <DateTimeInput mode="time" label="Time" value={value} onChange={onChange} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  inputs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, maxWidth: '100%' },
});
