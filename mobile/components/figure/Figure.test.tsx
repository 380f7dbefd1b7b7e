import { render, screen } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';
import { Figure } from './Figure';

test('draws line 1 lowest', () => {
  render(<Figure lines={[7, 8, 8, 8, 8, 8]} width={100} />);

  const bars = screen.UNSAFE_getAllByType(Rect).map((bar) => bar.props);
  const lowestY = Math.max(...bars.map((bar) => bar.y));
  expect(bars.filter((bar) => bar.y === lowestY)).toMatchObject([{ width: 100 }]);
});
