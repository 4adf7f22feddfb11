import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the app becomes active. Returns the function that unsubscribes. */
export function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

export function useOnForeground(handler: () => void): void {
  const handleForeground = useEffectEvent(handler);
  useEffect(() => subscribeToForeground(() => handleForeground()), []);
}
