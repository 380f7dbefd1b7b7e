import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { nativeAppearance } from './systemAppearance';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => undefined) }));

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('the %s theme sets the native colour scheme to %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  nativeAppearance.applyTheme(theme, '#171614');

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test('sets the colour of the window behind the screens', () => {
  nativeAppearance.applyTheme('dark', '#171614');

  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#171614');
});
