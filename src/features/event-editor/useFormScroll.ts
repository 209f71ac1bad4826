import { useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { FormErrors } from '@/domain/editing/validation';
import { spacing } from '@/shared/theme/tokens';

/** Keeps an open picker and the first error in view. */
export function useFormScroll(isPickerOpen: boolean) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const viewportHeightRef = useRef(0);
  const scheduleTopRef = useRef(0);

  return {
    scrollViewRef,
    measureViewport({ nativeEvent: { layout } }: LayoutChangeEvent) {
      viewportHeightRef.current = layout.height;
    },
    measureSchedule({ nativeEvent: { layout } }: LayoutChangeEvent) {
      scheduleTopRef.current = layout.y;
      const overflow = layout.y + layout.height + insets.bottom + spacing.sm - viewportHeightRef.current;
      if (isPickerOpen && overflow > 0) scrollViewRef.current?.scrollTo({ y: overflow });
    },
    /** Without an error it scrolls to the top, where the banner is. */
    scrollToError({ title, schedule, calendar, notes }: FormErrors) {
      // The next frame has laid out the error's own line.
      requestAnimationFrame(() => {
        if (!title && (schedule || calendar))
          scrollViewRef.current?.scrollTo({ y: scheduleTopRef.current - spacing.sm });
        else if (!title && notes) scrollViewRef.current?.scrollToEnd();
        else scrollViewRef.current?.scrollTo({ y: 0 });
      });
    },
  };
}
