import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { use, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Touchable } from '@/components/ui';
import type { DateTimeInputProps } from '@/services/nativeControls';
import { ColorSchemeContext, useColors } from '@/theme';
import { DateTimeLabel, formatInputValue } from './DateTimeLabel';

export function NativeDateTimeInput({ label, onChange, ...range }: DateTimeInputProps): ReactElement {
  const colors = useColors();
  const colorScheme = use(ColorSchemeContext);
  const pickerProps = { ...range, onValueChange: (_event: unknown, date: Date) => onChange(date) };

  if (Platform.OS === 'android') {
    return (
      <Touchable
        aria-label={`${label}, ${formatInputValue(range)}`}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      >
        <DateTimeLabel mode={range.mode} value={range.value} />
      </Touchable>
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={label}
      accentColor={colors.accent}
      themeVariant={colorScheme}
    />
  );
}
