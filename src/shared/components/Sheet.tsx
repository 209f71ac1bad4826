import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/ThemeProvider';
import { MAX_CONTENT_WIDTH, radius, spacing, springs } from '../theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const RISE_DISTANCE = 80;

type Props = {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Stays on screen while `children` scroll. */
  footer?: ReactNode;
};

/**
 * A modal panel at the bottom of the screen, open for as long as it is mounted. iOS presents one modal at a time,
 * so a flow of several steps changes the content of one sheet.
 */
export function Sheet({ title, onClose, children, footer }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = insets.bottom + spacing.lg;
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withSpring(1, springs.page)), [progress]);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 2),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <View style={[styles.container, { paddingTop: insets.top + spacing.lg }]}>
        <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]} />
        <Pressable style={StyleSheet.absoluteFill} onPress={onClose} aria-hidden focusable={false} />
        <Animated.View
          style={[styles.panel, { backgroundColor: colors.paper }, panelStyle]}
          onAccessibilityEscape={onClose}
        >
          <View style={styles.header}>
            <AppText
              variant="heading"
              role="heading"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton
              icon="x"
              color="mutedText"
              label={t('common.close')}
              onPress={onClose}
              testID="close-sheet-button"
            />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={{ paddingBottom: footer ? spacing.xs : paddingBottom }}
          >
            {children}
          </ScrollView>
          {footer && <View style={[styles.footer, { borderColor: colors.line, paddingBottom }]}>{footer}</View>}
        </Animated.View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.md, borderTopWidth: 1 },
});
