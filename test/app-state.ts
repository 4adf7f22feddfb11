import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Call before rendering. Returns the function that moves the app to a new state. */
export function mockAppState(): (state: AppStateStatus) => Promise<void> {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state) => act(async () => [...listeners].forEach((listener) => listener(state)));
}
