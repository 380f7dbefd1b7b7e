import { Alert, AppState } from 'react-native';
import { systemDialogs } from './dialogs';

function openDialog() {
  const alert = jest.spyOn(Alert, 'alert').mockReturnValue();
  const removeListener = jest.fn();
  const addListener = jest.mocked(AppState.addEventListener).mockReturnValue({ remove: removeListener });
  const confirmation = systemDialogs.requestConfirmation({
    title: 'Discard this cast?',
    message: 'Your question is kept.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep casting',
    isDestructive: true,
  });
  const [, , [cancelButton, confirmButton], options] = alert.mock.lastCall;
  const [, emitAppState] = addListener.mock.lastCall;
  return { confirmation, cancelButton, confirmButton, options, emitAppState, removeListener };
}

test('labels the buttons and marks the destructive one', () => {
  const { cancelButton, confirmButton } = openDialog();

  expect([cancelButton, confirmButton]).toMatchObject([
    { text: 'Keep casting', style: 'cancel' },
    { text: 'Discard', style: 'destructive' },
  ]);
});

test.each([
  ['confirmButton', true],
  ['cancelButton', false],
])('a press on %s resolves to %s', async (buttonName, expected) => {
  const dialog = openDialog();

  dialog[buttonName].onPress();

  expect(await dialog.confirmation).toBe(expected);
});

test("resolves to false when Android's back button dismisses the dialog", async () => {
  const { confirmation, options } = openDialog();

  options.onDismiss();

  expect(await confirmation).toBe(false);
});

test.each([
  ['background', false],
  ['inactive', true],
])('a confirmation after the app state %s resolves to %s', async (appState, expected) => {
  const { confirmation, confirmButton, emitAppState } = openDialog();

  emitAppState(appState);
  confirmButton.onPress();

  expect(await confirmation).toBe(expected);
});

test('removes its app state listener once answered', () => {
  const { confirmButton, removeListener } = openDialog();

  confirmButton.onPress();

  expect(removeListener).toHaveBeenCalledTimes(1);
});
