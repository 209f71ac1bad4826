import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollViewInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Keeps `pageIndex` in step with a horizontal, paging `ScrollView`. */
export function useGuidePager(pageWidth: number) {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const [pageIndex, setPageIndex] = useState(0);
  // The pages that an animated scroll passes are ignored, so that each of several rapid taps counts.
  const pendingIndex = useRef<number | null>(null);

  function showPage(index: number) {
    pendingIndex.current = index;
    setPageIndex(index);
    scrollViewRef.current?.scrollTo({ x: index * pageWidth, animated: !isMotionReduced });
  }

  function followScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / pageWidth);
    if (pendingIndex.current !== null && pendingIndex.current !== nearestIndex) return;
    pendingIndex.current = null;
    setPageIndex(nearestIndex);
  }

  function cancelPendingScroll() {
    pendingIndex.current = null;
  }

  return { scrollViewRef, pageIndex, showPage, followScroll, cancelPendingScroll };
}
