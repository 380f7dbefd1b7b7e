import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { set } from 'date-fns/set';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DateTimeLabel } from '@/components/native/DateTimeLabel';
import type { DateTimeInputProps } from '@/services/nativeControls';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function PreviewDateTimeInput({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimeInputProps): ReactElement {
  const formatInput = (date?: Date): string | undefined => date && format(date, INPUT_FORMATS[mode]);

  function changeValue(text: string): void {
    const [first, second, third] = text.split(/[-:]/).map(Number);
    const date = set(
      value,
      mode === 'date' ? { year: first, month: second - 1, date: third } : { hours: first, minutes: second },
    );
    if (text !== '' && isValid(date)) onChange(date);
  }

  // The browser's input lies unseen above a label that is formatted as on a phone.
  return (
    <View>
      <DateTimeLabel mode={mode} value={value} />
      <input
        type={mode}
        aria-label={label}
        value={formatInput(value)}
        min={formatInput(minimumDate)}
        max={formatInput(maximumDate)}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => changeValue(event.target.value)}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          boxSizing: 'border-box',
          opacity: 0,
          cursor: 'pointer',
        }}
      />
    </View>
  );
}
