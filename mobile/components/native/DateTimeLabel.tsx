import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ThemedText } from '@/components/ui';
import type { DateTimeInputProps } from '@/services/nativeControls';
import { createThemedStyles, MIN_TOUCH_TARGET, radius, spacing } from '@/theme';

type DateTimeValue = Pick<DateTimeInputProps, 'mode' | 'value'>;

export function formatInputValue({ mode, value }: DateTimeValue): string {
  return format(value, mode === 'date' ? 'd MMM yyyy' : 'HH:mm');
}

/** The value of a date or time input whose picker opens as a dialog. */
export function DateTimeLabel(props: DateTimeValue): ReactElement {
  return (
    <View style={useStyles().label}>
      <ThemedText>{formatInputValue(props)}</ThemedText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
}));
