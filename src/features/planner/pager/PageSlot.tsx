import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, type SharedValue } from 'react-native-reanimated';

import type { Day } from '@/domain/dates/day';
import type { PlannerView } from '@/domain/preferences';

import { Page } from '../page/Page';
import { usePlannerLayout } from '../plannerLayout';

type SlidingPageProps = { view: PlannerView; date: Day; position: number; scrollPosition: SharedValue<number> };

/** One of the pager's three reusable pages. An off-screen page renders at low priority, after the visible one. */
export function PageSlot({
  view,
  date,
  position,
  scrollPosition,
  isCurrent,
}: SlidingPageProps & { isCurrent: boolean }) {
  const latestPage = <SlidingPage view={view} date={date} position={position} scrollPosition={scrollPosition} />;
  const deferredPage = useDeferredValue<typeof latestPage | null>(latestPage, null);
  return (
    // Without `collapsable`, each turn would flatten one slot and rebuild another.
    <View collapsable={false} aria-hidden={!isCurrent} style={isCurrent ? styles.currentSlot : styles.otherSlot}>
      {isCurrent ? latestPage : deferredPage}
    </View>
  );
}

function SlidingPage({ view, date, position, scrollPosition }: SlidingPageProps) {
  const { width } = usePlannerLayout();
  const isMotionReduced = useReducedMotion();
  const motionStyle = useAnimatedStyle(() => {
    const offset = position - scrollPosition.get();
    const isFading = isMotionReduced && Math.abs(offset) < 1;
    return { opacity: isFading ? 1 - Math.abs(offset) : 1, transform: [{ translateX: isFading ? 0 : offset * width }] };
  });

  return (
    <Animated.View style={[StyleSheet.absoluteFill, motionStyle]}>
      <Page view={view} date={date} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  currentSlot: { position: 'absolute', inset: 0 },
  otherSlot: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
