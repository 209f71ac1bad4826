import * as Haptics from 'expo-haptics';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { PRESSED_SCALE, springs } from '../theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.8;

export type SpringPressableProps = Omit<
  PressableProps,
  'children' | 'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> & {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
};

/** The app's standard control. It animates `opacity` and `transform`, so `style` must not set them. */
export function SpringPressable({ style, onPress, role = 'button', ...pressableProps }: SpringPressableProps) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - PRESSED_SCALE) }],
  }));

  function handlePress() {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      style={[style, pressStyle]}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, springs.press))}
      onPressOut={() => pressProgress.set(withSpring(0, springs.press))}
    />
  );
}
