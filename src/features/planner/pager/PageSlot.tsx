import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, type SharedValue } from 'react-native-reanimated';

import type { Day } from '@/domain/dates/day';
import type { PlannerView } from '@/domain/preferences';

import { Page } from '../page/Page';
import { usePlannerLayout } from '../plannerLayout';

type Props = {
  view: PlannerView;
  date: Day;
  position: number;
  isCurrent: boolean;
  scrollPosition: SharedValue<number>;
};

/** One of the pager's three reusable pages. An off-screen page renders at low priority, after the visible one. */
export const PageSlot = memo(function PageSlot({ view, date, position, isCurrent, scrollPosition }: Props) {
  const { width } = usePlannerLayout();
  const isMotionReduced = useReducedMotion();
  const latestPage = { view, date, position };
  const deferredPage = useDeferredValue<typeof latestPage | null>(latestPage, null);
  const page = isCurrent ? latestPage : deferredPage;
  const drawnPosition = page?.position ?? position;

  const motionStyle = useAnimatedStyle(() => {
    const offset = drawnPosition - scrollPosition.get();
    const isFading = isMotionReduced && Math.abs(offset) < 1;
    return { opacity: isFading ? 1 - Math.abs(offset) : 1, transform: [{ translateX: isFading ? 0 : offset * width }] };
  });

  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, motionStyle]}>
      {page && <Page view={page.view} date={page.date} />}
    </Animated.View>
  );
});
