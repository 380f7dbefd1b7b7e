import '@/test/androidNativeModules';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDateTimeInput } from './NativeDateTimeInput';

const VALUE = new Date(2027, 0, 9, 8, 12);
const SELECTED_DATE = new Date(2027, 0, 7, 8, 12);

function renderInput() {
  const onChange = jest.fn();
  render(<NativeDateTimeInput mode="date" label="Date" value={VALUE} maximumDate={VALUE} onChange={onChange} />);
  return onChange;
}

function openAndroidDialog() {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
  fireEvent.press(screen.getByRole('button', { name: 'Date, 9 Jan 2027' }));
  return open.mock.lastCall[0];
}

if (Platform.OS === 'android') {
  test('opens a dialog with the value and its limit', () => {
    renderInput();

    expect(openAndroidDialog()).toMatchObject({ mode: 'date', value: VALUE, maximumDate: VALUE });
  });

  test("reports the dialog's date", () => {
    const onChange = renderInput();

    openAndroidDialog().onValueChange({ nativeEvent: { timestamp: SELECTED_DATE.getTime() } }, SELECTED_DATE);

    expect(onChange.mock.calls).toEqual([[SELECTED_DATE]]);
  });
} else {
  test('shows a compact picker with the value and its limit', () => {
    renderInput();

    expect(screen.getByLabelText('Date').props).toMatchObject({
      displayIOS: 'compact',
      date: VALUE.getTime(),
      maximumDate: VALUE.getTime(),
    });
  });

  test("reports the picker's date", () => {
    const onChange = renderInput();

    fireEvent(screen.getByLabelText('Date'), 'change', { nativeEvent: { timestamp: SELECTED_DATE.getTime() } });

    expect(onChange.mock.calls).toEqual([[SELECTED_DATE]]);
  });
}
