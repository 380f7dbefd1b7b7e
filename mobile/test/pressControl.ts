import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

/** Presses a control, and waits for the queries and renders that follow. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function pressText(text: string) {
  fireEvent.press(screen.getByText(text));
  await advanceTime();
}
