import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Call before rendering. Returns the function that presses Android's back button. */
export function mockBackButton(): () => Promise<void> {
  const listeners = new Set<BackListener>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  // Android calls the latest listener first, and stops at the first that returns true.
  return () => act(async () => void [...listeners].findLast((listener) => listener({} as never)));
}
