import { screen, userEvent } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

/** Presses a button, and waits for the queries and renders that follow. */
export async function pressButton(name: string | RegExp) {
  await userEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

export async function selectMenuItem(name: string) {
  await pressButton('More');
  await userEvent.press(screen.getByRole('menuitem', { name }));
  await advanceTime();
}
