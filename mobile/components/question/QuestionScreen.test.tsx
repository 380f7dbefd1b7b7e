import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '@/test/renderApp';

async function typeQuestion(question) {
  await renderApp('/new');
  fireEvent.changeText(screen.getByLabelText('Question'), question);
  await advanceTime();
}

test('disables Continue for a blank question', async () => {
  await typeQuestion(' \n ');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('accepts a question of 500 code points', async () => {
  await typeQuestion('𠮷'.repeat(500));

  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('refuses a longer question and names the limit', async () => {
  await typeQuestion('a'.repeat(501));

  expect(screen.getByText('A question can have up to 500 characters. Shorten it by 1 character.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});
