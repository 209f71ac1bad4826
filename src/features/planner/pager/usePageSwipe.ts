import { usePanGesture } from 'react-native-gesture-handler';
import { cancelAnimation, clamp, ReduceMotion, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { springs } from '@/shared/theme/tokens';

const ACTIVATION_DISTANCE = 12;
const VERTICAL_FAIL_DISTANCE = 16;
/** A release turns the page when the finger, continuing for this long, would pass `TURN_THRESHOLD` of its width. */
const PROJECTION_SECONDS = 0.15;
const TURN_THRESHOLD = 0.2;

type Options = {
  initialPosition: number;
  minPosition: number;
  maxPosition: number;
  pageWidth: number;
  isEnabled: boolean;
  onTurn(position: number): void;
};

/** Moves `scrollPosition`, in pages, on the UI thread. Turns are counted there, so none waits for a render. */
export function usePageSwipe({ initialPosition, minPosition, maxPosition, pageWidth, isEnabled, onTurn }: Options) {
  const scrollPosition = useSharedValue(initialPosition);
  const targetPosition = useSharedValue(initialPosition);
  const dragStartPosition = useSharedValue(initialPosition);

  /** Only the target page and its two neighbours are drawn. */
  function clampToDrawnPages(position: number) {
    'worklet';
    const target = targetPosition.get();
    return clamp(position, Math.max(minPosition, target - 1), Math.min(maxPosition, target + 1));
  }

  const gesture = usePanGesture({
    testID: 'page-swipe',
    enabled: isEnabled,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-VERTICAL_FAIL_DISTANCE, VERTICAL_FAIL_DISTANCE],
    onActivate: () => {
      'worklet';
      cancelAnimation(scrollPosition);
      dragStartPosition.set(scrollPosition.get());
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      scrollPosition.set(clampToDrawnPages(dragStartPosition.get() - translationX / pageWidth));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const projectedPages = -(translationX + velocityX * PROJECTION_SECONDS) / pageWidth;
      // A flick back towards the start abandons the turn; it does not turn the other way.
      const isTurn = !canceled && Math.abs(projectedPages) > TURN_THRESHOLD && projectedPages * translationX <= 0;
      const target = clampToDrawnPages(targetPosition.get() + (isTurn ? Math.sign(projectedPages) : 0));
      if (target !== targetPosition.get()) {
        targetPosition.set(target);
        scheduleOnRN(onTurn, target);
      }
      scrollPosition.set(clampToDrawnPages(scrollPosition.get()));
      // With Reduce Motion this value drives a cross-fade, which must still run.
      scrollPosition.set(withSpring(target, { ...springs.page, reduceMotion: ReduceMotion.Never }));
    },
  });

  return { gesture, scrollPosition };
}
