import { impactAsync, notificationAsync } from 'expo-haptics';
import { expoHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

test('plays an impact as light feedback', () => {
  expoHaptics.playImpact();

  expect(impactAsync).toHaveBeenLastCalledWith('light');
});

test('plays a success as notification feedback', () => {
  expoHaptics.playSuccess();

  expect(notificationAsync).toHaveBeenLastCalledWith('success');
});
