import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { createExpoDeviceLock } from './deviceLock';
import { isSystemPromptOpen } from './systemPrompts';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(async () => ({ success: true })),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));

const deviceLock = createExpoDeviceLock();

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('reports a passcode at security level %s as %s', async (level, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[level]);

  expect(await deviceLock.hasPasscode()).toBe(expected);
});

test('authenticates with the device passcode as fallback', async () => {
  await deviceLock.authenticateOwner('Unlock your journal');

  expect(authenticateAsync).toHaveBeenLastCalledWith({
    promptMessage: 'Unlock your journal',
    disableDeviceFallback: false,
    requireConfirmation: false,
  });
});

test('does not verify the owner when the prompt is cancelled', async () => {
  jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: false, error: 'user_cancel' });

  expect(await deviceLock.authenticateOwner('Unlock your journal')).toBe(false);
});

test('marks authentication as a system prompt', async () => {
  const authentication = deviceLock.authenticateOwner('Unlock your journal');

  expect(isSystemPromptOpen()).toBe(true);
  await authentication;
});

test('protects the app switcher with a full blur on iOS and FLAG_SECURE on Android', async () => {
  await deviceLock.enableAppSwitcherProtection();

  expect({
    blurCalls: jest.mocked(ScreenCapture.enableAppSwitcherProtectionAsync).mock.calls,
    flagCalls: jest.mocked(ScreenCapture.preventScreenCaptureAsync).mock.calls,
  }).toEqual(
    Platform.select({ ios: { blurCalls: [[1]], flagCalls: [] }, android: { blurCalls: [], flagCalls: [[]] } }),
  );
});

test('removes the protection with the matching call', async () => {
  await deviceLock.disableAppSwitcherProtection();

  expect(
    Platform.select({
      ios: ScreenCapture.disableAppSwitcherProtectionAsync,
      android: ScreenCapture.allowScreenCaptureAsync,
    }),
  ).toHaveBeenCalledTimes(1);
});
