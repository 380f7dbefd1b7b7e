import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeDeviceLock } from '@/test/fakeDeviceLock';
import { createFakePreferenceStorage } from '@/test/fakeServices';
import { advanceTime, renderApp, setAppState } from '@/test/renderApp';

// Testing Library does not find Android's native switch by role.
const getLockSwitch = () => screen.getByLabelText('Lock the journal');

function renderSettings(preferences = {}, deviceLock = createFakeDeviceLock()) {
  return renderApp('/settings', { preferenceStorage: createFakePreferenceStorage(preferences), deviceLock });
}

async function setLockSwitch(value: boolean) {
  fireEvent(getLockSwitch(), 'valueChange', value);
  await advanceTime();
}

test('summarizes the reminder', async () => {
  await renderSettings({ reminder: { mode: 'weekly', weekday: 2, time: '19:15', notificationIds: ['previous'] } });

  expect(screen.getByText('Tuesdays, 19:15')).toBeOnTheScreen();
});

test('hides the app in the app switcher once the lock is on', async () => {
  const { deviceLock } = await renderSettings();

  await setLockSwitch(true);

  expect(deviceLock.enableAppSwitcherProtection).toHaveBeenCalledTimes(1);
});

test('shows the app in the app switcher once the lock is off', async () => {
  const { deviceLock } = await renderSettings({ isLockEnabled: true });

  await setLockSwitch(false);

  expect(deviceLock.disableAppSwitcherProtection).toHaveBeenCalledTimes(1);
});

test.each([false, true])('keeps isLockEnabled %s when authentication fails', async (isLockEnabled) => {
  const { deviceLock, preferenceStorage } = await renderSettings({ isLockEnabled });
  deviceLock.authenticateOwner.mockResolvedValue(false);

  await setLockSwitch(!isLockEnabled);

  expect(JSON.parse(await preferenceStorage.getItem('preferences'))).toMatchObject({ isLockEnabled });
});

test('says that the lock needs a passcode until the device has one', async () => {
  const { deviceLock } = await renderSettings({}, createFakeDeviceLock({ hasPasscode: false }));
  expect(screen.getByText(/only when your phone has a passcode/)).toBeOnTheScreen();

  deviceLock.hasPasscode.mockResolvedValue(true);
  await setAppState('active');

  expect(screen.queryByText(/only when your phone has a passcode/)).toBeNull();
});

test('shows an error when the lock setting cannot be stored', async () => {
  const { preferenceStorage } = await renderSettings();
  preferenceStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await setLockSwitch(true);

  expect(screen.getByText('Couldn’t change the lock. Try again.')).toBeOnTheScreen();
});
