import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { TextField } from '../TextField';

test('an error is announced on iOS only, because Android reads the live region', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

  render(<TextField label="Phone" error="Enter one phone number." />);

  expect(announce.mock.calls).toEqual(Platform.OS === 'ios' ? [['Enter one phone number.']] : []);
});
