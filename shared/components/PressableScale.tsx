import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;
const SPRING = { duration: 180, dampingRatio: 0.7 };

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** A button or card that shrinks while pressed. Reanimated honours the reduced-motion setting. */
export function PressableScale({ style, ...pressableProps }: PressableScaleProps): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      style={[style, scaleStyle]}
    />
  );
}
