import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

/** Goes from the Question screen to the Cast screen. */
export async function askQuestion(question = 'What now?') {
  fireEvent.changeText(screen.getByLabelText('Question'), question);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await advanceTime();
}

export async function tossLines(lineCount: number) {
  for (let index = 0; index < lineCount; index += 1) {
    fireEvent.press(screen.getByText('Toss'));
    await advanceTime(900);
  }
}
