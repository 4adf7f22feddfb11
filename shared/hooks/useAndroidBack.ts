import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/**
 * Calls `handler` on Android's back button while the screen is focused. It returns false to let
 * the screen close. The listener is added once, so a sheet that opens later takes precedence.
 */
export function useAndroidBack(handler: () => boolean): void {
  const isFocused = useIsFocused();
  const handleBackPress = useEffectEvent(handler);

  useEffect(() => {
    if (!isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isFocused]);
}
