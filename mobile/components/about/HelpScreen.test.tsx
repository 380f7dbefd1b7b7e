import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp } from '@/test/renderApp';

test('dials a helpline from Settings', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  const { user } = await renderApp('/settings');

  await user.press(screen.getByRole('button', { name: 'If you need help now' }));
  await user.press(screen.getByRole('button', { name: 'Samaritans' }));

  expect(Linking.openURL).toHaveBeenCalledWith('tel:116123');
});

test('says so when the device cannot start a call', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('no activity handles tel:'));
  const { user } = await renderApp('/help');

  await user.press(screen.getByRole('button', { name: 'Samaritans' }));

  expect(await screen.findByText(/The call didn’t start/)).toBeOnTheScreen();
});
