import { screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '@/test/renderApp';

test('keeps the chosen theme after a restart', async () => {
  const { user, preferenceStorage } = await renderApp('/settings');
  await user.press(screen.getByRole('radio', { name: 'Dark' }));
  await advanceTime();
  screen.unmount();

  await renderApp('/settings', { preferenceStorage });

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F1EBDD' });
});

test('applies the chosen theme to the native controls', async () => {
  const { user, systemAppearance } = await renderApp('/settings');

  await user.press(screen.getByRole('radio', { name: 'Dark' }));
  await advanceTime();

  expect(systemAppearance.applyTheme).toHaveBeenLastCalledWith('dark', '#171614');
});
