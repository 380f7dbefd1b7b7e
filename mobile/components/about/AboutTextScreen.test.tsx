import { screen } from '@testing-library/react-native';
import { pressControl } from '@/test/pressControl';
import { renderApp } from '@/test/renderApp';

test('leads to the hexagram library', async () => {
  await renderApp('/settings');
  await pressControl('About the text');

  await pressControl('Read the 64 hexagrams');

  expect(screen).toHavePathname('/hexagrams');
});
