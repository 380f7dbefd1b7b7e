import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Notice } from './Notice';

test('announces its title and its message', () => {
  render(<Notice title="Daily limit reached" message="You can still cast and write." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Daily limit reached. You can still cast and write.',
  );
});
