import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToast } from '../state/AppContext';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, radius, shadows, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;
const ENTER_DURATION_MS = 260;

// Clears the planner's "+" and the other screens' footer buttons.
const FOOTER_CLEARANCE = 80;

/** In units of the font scale. Where the message would be narrower, the action wraps below it. */
const MIN_MESSAGE_WIDTH = 140;

export function ToastHost() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const toast = useToast((state) => state.toast);
  const hideToast = useToast((state) => state.hideToast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View style={[styles.container, { bottom: insets.bottom + FOOTER_CLEARANCE }]}>
      <Animated.View
        key={message}
        entering={FadeInDown.duration(ENTER_DURATION_MS)}
        role="alert"
        testID="toast"
        style={[styles.toast, { backgroundColor: colors.inverse }]}
      >
        <AppText
          variant="detail"
          weight="semibold"
          color="onInverse"
          style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
        >
          {message}
        </AppText>
        {action && (
          <SpringPressable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <AppText variant="detail" weight="bold" color="accentOnInverse">
              {action.label}
            </AppText>
          </SpringPressable>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    boxShadow: shadows.floating,
  },
  message: { flexGrow: 1, flexShrink: 1, padding: spacing.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
});
