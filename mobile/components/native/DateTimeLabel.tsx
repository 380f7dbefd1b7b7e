import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ThemedText } from '@/components/ui';
import type { DateTimeInputProps } from '@/services/nativeControls';
import { createThemedStyles, MIN_TOUCH_TARGET, radius, spacing } from '@/theme';

/** The value of a date or time input whose picker opens as a dialog. */
export function DateTimeLabel({ mode, value }: Pick<DateTimeInputProps, 'mode' | 'value'>): ReactElement {
  return (
    <View style={useStyles().label}>
      <ThemedText>{format(value, mode === 'date' ? 'd MMM yyyy' : 'HH:mm')}</ThemedText>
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
