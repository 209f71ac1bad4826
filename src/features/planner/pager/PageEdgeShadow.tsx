import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useReducedMotion, type SharedValue } from 'react-native-reanimated';

import { PAGE_EDGE_GRADIENT } from '@/shared/theme/tokens';

import { usePlannerLayout } from '../plannerLayout';

/** The shadow that the earlier page casts on the later one while they slide. */
export function PageEdgeShadow({ scrollPosition }: { scrollPosition: SharedValue<number> }) {
  const { width } = usePlannerLayout();
  const isMotionReduced = useReducedMotion();
  const shadowStyle = useAnimatedStyle(() => {
    const progress = scrollPosition.get() - Math.floor(scrollPosition.get());
    return {
      opacity: isMotionReduced ? 0 : interpolate(progress, [0, 0.08, 0.85, 1], [0, 1, 1, 0]),
      transform: [{ translateX: (1 - progress) * width }],
    };
  });
  return <Animated.View style={[styles.shadow, shadowStyle]} />;
}

const styles = StyleSheet.create({
  shadow: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 36,
    backgroundImage: PAGE_EDGE_GRADIENT,
    pointerEvents: 'none',
  },
});
