import { impactAsync, notificationAsync } from 'expo-haptics';

import { nativeHaptics } from '../haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn().mockResolvedValue(undefined),
  notificationAsync: jest.fn().mockResolvedValue(undefined),
}));

test('a tick is a light impact', () => {
  nativeHaptics.playTick();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('a success is the success notification', () => {
  nativeHaptics.playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
