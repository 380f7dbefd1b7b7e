import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@/test/renderApp';

test.each([
  [0, 1],
  [200, 2],
])('at a scroll offset of %i, shows the title %i time(s)', async (offset, expectedCount) => {
  await renderApp('/about');

  fireEvent.scroll(screen.getByText('The book'), { nativeEvent: { contentOffset: { y: offset } } });

  expect(screen.getAllByText('About the text', { includeHiddenElements: true })).toHaveLength(expectedCount);
});
