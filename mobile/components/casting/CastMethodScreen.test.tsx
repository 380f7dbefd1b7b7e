import { screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '@/test/renderApp';

test('has three coins selected by default', async () => {
  await renderApp('/cast-method');

  expect(screen.getByRole('radio', { name: /Three coins/ })).toBeChecked();
});

test('shows the odds of the selected method', async () => {
  const { user } = await renderApp('/cast-method');

  await user.press(screen.getByRole('radio', { name: /Yarrow odds/ }));
  await advanceTime();

  expect(screen.getAllByText(/in 16/).map((text) => text.props.children)).toEqual([
    '1 in 16',
    '5 in 16',
    '7 in 16',
    '3 in 16',
  ]);
});

test('shows an error when the choice cannot be stored', async () => {
  const { user, preferenceStorage } = await renderApp('/cast-method');
  preferenceStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await user.press(screen.getByRole('radio', { name: /Yarrow odds/ }));

  expect(await screen.findByText(/Couldn’t save your choice/)).toBeOnTheScreen();
});
