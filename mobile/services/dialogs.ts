import { Alert, AppState } from 'react-native';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to false if the user cancels, dismisses the dialog or leaves the app. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}

export const systemDialogs: Dialogs = {
  requestConfirmation: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      // A system dialog stays above the journal lock, so leaving the app must disarm it.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'background') resolveRequest(false);
      });
      function resolveRequest(isConfirmed: boolean): void {
        subscription.remove();
        resolve(isConfirmed);
      }
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolveRequest(false) },
          { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => resolveRequest(true) },
        ],
        { cancelable: true, onDismiss: () => resolveRequest(false) },
      );
    }),
};
