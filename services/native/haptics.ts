import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Haptics } from '@/shared/types/haptics';

/** A device without a vibration motor rejects, which needs no handling. */
function ignoreError(): void {}

export const nativeHaptics: Haptics = {
  playTick: () => void impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
};
