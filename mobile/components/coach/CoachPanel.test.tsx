import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeGenerationServer, CRISIS_NOTICE } from '@/test/fakeGeneration';
import { createErrorResponse } from '@/test/fakeServer';
import { pressText } from '@/test/pressControl';
import { advanceTime, renderApp } from '@/test/renderApp';

async function renderCoach({ question = 'Should I move?', ...options } = {}) {
  const app = await renderApp('/new', { server: createFakeGenerationServer(), isSignedIn: true, ...options });
  fireEvent.changeText(screen.getByLabelText('Question'), question);
  await advanceTime();
  return app;
}

test.each([
  [{ isOnline: false }, 'You are offline. Go online to use the coach.'],
  [{ isSignedIn: false }, 'Sign in to use the coach.'],
])('is disabled with a hint when %j', async (options, expectedHint) => {
  await renderCoach(options);

  expect(screen.getAllByRole('button', { name: /Suggest|Rephrase/, disabled: true })).toHaveLength(2);
  expect(screen.getByText(expectedHint)).toBeOnTheScreen();
});

test('disables Rephrase under 3 characters', async () => {
  await renderCoach({ question: 'Hi ' });

  expect(screen.getByRole('button', { name: 'Rephrase' })).toBeDisabled();
});

test('asks for suggestions on the chosen topic', async () => {
  const { server } = await renderCoach({ question: '' });
  await pressText('Work');

  await pressText('Suggest');

  expect(server.requests.find(({ route }) => route === 'POST /coach').body).toEqual({
    kind: 'suggest',
    question: '',
    topic: 'work',
  });
  expect(screen.getAllByText(/^Suggestion/)).toHaveLength(5);
});

test('fills the field with a tapped rewrite', async () => {
  await renderCoach();
  await pressText('Rephrase');

  await pressText('Rewrite 2?');

  expect(screen.getByLabelText('Question')).toHaveDisplayValue('Rewrite 2?');
});

test('restores the typed question after several rewrites were tried', async () => {
  await renderCoach();
  await pressText('Rephrase');
  await pressText('Rewrite 1?');
  await pressText('Rewrite 2?');

  await pressText('Go back to my own words');

  expect(screen.getByLabelText('Question')).toHaveDisplayValue('Should I move?');
});

test('reports the daily limit', async () => {
  const { server } = await renderCoach();
  server.setResponse(() => createErrorResponse(429, 'daily_quota'));

  await pressText('Suggest');

  expect(screen.getByText('Daily limit reached')).toBeOnTheScreen();
});

test('repeats a failed request on Retry', async () => {
  const { server } = await renderCoach();
  server.setResponse(() => createErrorResponse(500, 'generation_failed'));
  await pressText('Rephrase');
  server.setResponse(null);

  await pressText('Retry');

  expect(screen.getAllByText(/^Rewrite/)).toHaveLength(3);
});

test('leads from a support message to the helplines', async () => {
  const { server } = await renderCoach();
  server.setResponse(() => Response.json({ items: [], notice: CRISIS_NOTICE }));
  await pressText('Rephrase');

  await pressText('If you need help now');

  expect(screen).toHavePathname('/help');
});

test('links to the helplines beneath ordinary rewrites', async () => {
  await renderCoach();
  await pressText('Rephrase');

  await pressText('If you need help now');

  expect(screen).toHavePathname('/help');
});
