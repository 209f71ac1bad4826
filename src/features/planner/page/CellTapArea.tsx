import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useLongPressGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePalette } from '@/shared/theme/ThemeProvider';
import { radius } from '@/shared/theme/tokens';

const MAX_TAP_DISTANCE = 10;
const LONG_PRESS_MS = 500;
const HIGHLIGHT_OPACITY = 0.1;
// A swipe or a scroll has usually started by then, so it shows no highlight.
const HIGHLIGHT_DELAY_MS = 60;

type Props = {
  cellWidth: number;
  cellHeight: number;
  onTap(column: number, row: number): void;
  onLongPress(column: number, row: number): void;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** Makes every cell of a uniform grid tappable with one pair of gestures, in place of a control for each cell. */
export function CellTapArea({ cellWidth, cellHeight, onTap, onLongPress, style, children }: Props) {
  const { text } = usePalette();
  // Gesture ids are global, and three pages are mounted.
  const testID = `tap-area-${useId()}`;
  const pressedCell = useSharedValue({ column: 0, row: 0 });
  const highlightOpacity = useSharedValue(0);

  const tap = useTapGesture({
    testID: `${testID}-tap`,
    maxDistance: MAX_TAP_DISTANCE,
    // Outlasts the long press, so that no duration falls between the two gestures.
    maxDuration: 2 * LONG_PRESS_MS,
    onBegin: ({ x, y }) => {
      'worklet';
      pressedCell.set({ column: Math.floor(x / cellWidth), row: Math.floor(y / cellHeight) });
      highlightOpacity.set(withDelay(HIGHLIGHT_DELAY_MS, withTiming(HIGHLIGHT_OPACITY, { duration: 60 })));
    },
    onActivate: () => {
      'worklet';
      scheduleOnRN(onTap, pressedCell.get().column, pressedCell.get().row);
    },
    onFinalize: () => {
      'worklet';
      highlightOpacity.set(withTiming(0, { duration: 120 }));
    },
  });
  const longPress = useLongPressGesture({
    testID: `${testID}-long-press`,
    maxDistance: MAX_TAP_DISTANCE,
    minDuration: LONG_PRESS_MS,
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(onLongPress, Math.floor(x / cellWidth), Math.floor(y / cellHeight));
    },
  });
  const gesture = useCompetingGestures(longPress, tap);

  const highlightStyle = useAnimatedStyle(() => ({
    opacity: highlightOpacity.get(),
    transform: [
      { translateX: pressedCell.get().column * cellWidth },
      { translateY: pressedCell.get().row * cellHeight },
    ],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID={testID} style={style}>
        {children}
        <Animated.View
          style={[styles.highlight, { width: cellWidth, height: cellHeight, backgroundColor: text }, highlightStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  highlight: { position: 'absolute', left: 0, top: 0, borderRadius: radius.mark, pointerEvents: 'none' },
});
