import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { DURATIONS_MS } from './tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.4;

type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> &
  Pick<ViewProps, 'style' | 'children'>;

/** The base of every control that can be tapped. */
export function Touchable({ role = 'button', disabled, style, ...props }: TouchableProps): ReactNode {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: disabled ? DISABLED_OPACITY : opacity.get() }));
  const animateOpacity = (value: number): void =>
    opacity.set(withTiming(value, { duration: DURATIONS_MS.press }));
  return (
    <AnimatedPressable
      {...props}
      role={role}
      disabled={disabled}
      onPressIn={() => animateOpacity(PRESSED_OPACITY)}
      onPressOut={() => animateOpacity(1)}
      style={[style, animatedStyle]}
    />
  );
}
