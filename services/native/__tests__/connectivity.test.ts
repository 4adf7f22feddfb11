import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetInfoConnectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function emitState(isConnected: boolean | null) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);
}

test('the reachability probe is off', () => {
  createNetInfoConnectivity();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test('an unknown state counts as online', () => {
  const connectivity = createNetInfoConnectivity();

  emitState(null);

  expect(connectivity.isOnline()).toBe(true);
});

test('a listener hears each change once', () => {
  const values: boolean[] = [];
  createNetInfoConnectivity().subscribe((isOnline) => values.push(isOnline));

  [true, false, false, true].forEach(emitState);

  expect(values).toEqual([false, true]);
});
