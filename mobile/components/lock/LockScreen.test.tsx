import { act, fireEvent, screen } from '@testing-library/react-native';
import { addSeconds } from 'date-fns/addSeconds';
import { router } from 'expo-router';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { trackSystemPrompt } from '@/services/systemPrompts';
import { askQuestion, tossLines } from '@/test/casting';
import { createFakeDeviceLock } from '@/test/fakeDeviceLock';
import { createFakePreferenceStorage } from '@/test/fakeServices';
import { buildReading, TEST_NOW } from '@/test/readings';
import { advanceTime, renderApp, setAppState } from '@/test/renderApp';

const QUESTION = 'Should I tell her?';
const reading = buildReading({ question: QUESTION });

const isLocked = () => screen.queryByText('Your journal is locked') !== null;

function renderWithLock(deviceLock, path = '/') {
  const preferenceStorage = createFakePreferenceStorage({ isLockEnabled: true });
  return renderApp(path, { readings: [reading], preferenceStorage, deviceLock });
}

function renderLocked(path = '/') {
  return renderWithLock(createFakeDeviceLock({ isOwnerVerified: false }), path);
}

/** The prompt at start-up succeeds, and later ones fail. */
function renderUnlocked(path = '/') {
  const deviceLock = createFakeDeviceLock({ isOwnerVerified: false });
  deviceLock.authenticateOwner.mockResolvedValueOnce(true);
  return renderWithLock(deviceLock, path);
}

async function unlockJournal(deviceLock) {
  deviceLock.authenticateOwner.mockResolvedValueOnce(true);
  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  await advanceTime();
}

async function leaveAndReturn() {
  await setAppState('background');
  await setAppState('active');
}

async function leaveDuringPrompt(clock, elapsedSeconds: number) {
  await trackSystemPrompt(() => setAppState('background'));
  clock.getNow = () => addSeconds(TEST_NOW, elapsedSeconds);
  await setAppState('active');
}

describe('at a cold start', () => {
  test.each([
    ['the Diary', '/'],
    ['a linked reading', `/reading/${reading.id}`],
  ])('renders %s only after authentication', async (_name, path) => {
    const { deviceLock } = await renderLocked(path);
    expect(screen.queryByText(QUESTION, { includeHiddenElements: true })).toBeNull();

    await unlockJournal(deviceLock);

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test('opens the journal when the device no longer has a passcode', async () => {
    await renderWithLock(createFakeDeviceLock({ hasPasscode: false, isOwnerVerified: false }));

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test('stays locked, with an error, when authentication throws', async () => {
    const deviceLock = createFakeDeviceLock();
    deviceLock.authenticateOwner.mockRejectedValueOnce(new Error('The current activity is no longer available'));

    await renderWithLock(deviceLock);

    expect(screen.getByText('Your phone couldn’t check that it’s you. Try again.')).toBeOnTheScreen();
  });
});

describe('on leaving the app', () => {
  test('hides the journal from sight and from screen readers', async () => {
    await renderUnlocked();

    await setAppState('background');

    expect(screen.queryByText(QUESTION)).toBeNull();
    expect(screen.getByText(QUESTION, { includeHiddenElements: true })).not.toBeVisible();
  });

  test('closes the keyboard', async () => {
    await renderUnlocked();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await setAppState('background');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('does not lock when the app is only inactive', async () => {
    await renderUnlocked();

    await setAppState('inactive');
    await setAppState('active');

    expect(isLocked()).toBe(false);
  });

  test('does not lock when the lock is off', async () => {
    await renderApp('/');

    await setAppState('background');

    expect(isLocked()).toBe(false);
  });

  test('prompts on return', async () => {
    const { deviceLock } = await renderUnlocked();
    deviceLock.authenticateOwner.mockClear();

    await leaveAndReturn();

    expect(deviceLock.authenticateOwner.mock.calls).toEqual([['Unlock your journal']]);
  });

  test('keeps work that exists only on screen', async () => {
    const { deviceLock } = await renderUnlocked('/new');
    await askQuestion();
    await tossLines(2);

    await leaveAndReturn();
    await unlockJournal(deviceLock);

    expect(screen.getAllByLabelText(/not cast yet/)).toHaveLength(4);
  });
});

describe('while locked', () => {
  test('does not prompt again when its own prompt is cancelled', async () => {
    const { deviceLock } = await renderLocked();

    await trackSystemPrompt(() => setAppState(Platform.select({ ios: 'inactive', android: 'background' })));
    await setAppState('active');

    expect(deviceLock.authenticateOwner).toHaveBeenCalledTimes(1);
  });

  test('prompts once for a double tap on Unlock', async () => {
    const { deviceLock } = await renderLocked();
    deviceLock.authenticateOwner.mockClear();

    fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
    await unlockJournal(deviceLock);

    expect(deviceLock.authenticateOwner).toHaveBeenCalledTimes(1);
  });

  test('does not mount a screen that a link opens', async () => {
    await renderUnlocked();
    await leaveAndReturn();

    act(() => router.navigate(`/reading/${reading.id}`));
    await advanceTime();

    expect(screen.queryByLabelText('Notes', { includeHiddenElements: true })).toBeNull();
  });

  test('opens New reading for a pressed reminder only after authentication', async () => {
    const { deviceLock, notifier } = await renderLocked();
    act(() => notifier.pressReminder());
    await advanceTime();
    expect(screen).toHavePathname('/');

    await unlockJournal(deviceLock);

    expect(screen).toHavePathname('/new');
  });

  if (Platform.OS === 'android') {
    test('leaves the app on the back button, without navigating', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
      await renderLocked('/manual');

      fireEvent(screen.getByLabelText('Journal lock'), 'requestClose');

      expect(exitApp).toHaveBeenCalledTimes(1);
      expect(screen).toHavePathname('/manual');
    });
  }
});

describe('in the background with a prompt or picker open', () => {
  test('stays unlocked for 59 seconds on Android, where the prompt itself causes that state', async () => {
    const { clock } = await renderUnlocked();

    await leaveDuringPrompt(clock, 59);

    expect(isLocked()).toBe(Platform.select({ android: false, ios: true }));
  });

  test('does not mount a screen that a link opens before the timeout is checked', async () => {
    await renderUnlocked();
    await trackSystemPrompt(() => setAppState('background'));

    act(() => router.navigate('/manual'));
    await advanceTime();

    expect(screen.queryByText('Manual entry', { includeHiddenElements: true })).toBeNull();
  });

  test.each([
    ['a minute has passed', 60],
    ['the clock was set back an hour', -3600],
  ])('locks when %s', async (_name, elapsedSeconds) => {
    const { clock } = await renderUnlocked();

    await leaveDuringPrompt(clock, elapsedSeconds);

    expect(isLocked()).toBe(true);
  });
});
