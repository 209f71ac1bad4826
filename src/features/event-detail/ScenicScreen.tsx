import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getRefill, getStatusBarStyle } from '@/shared/art/refills';
import { BackButton } from '@/shared/components/ScreenHeader';
import { useRefillId } from '@/shared/state/useRefillId';
import { getArtDimStyle } from '@/shared/theme/artColors';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { COMPACT_HEIGHT, MAX_CONTENT_WIDTH, radius, shadows, spacing } from '@/shared/theme/tokens';

/** The part of a refill's canvas that holds the scene, and the height of it that the mascots need. */
const SCENE = { width: 390, height: 212, mascotHeight: 135 };

/** A panel below the scene of the planner's visible refill, with a back button. */
export function ScenicScreen({ children }: { children: ReactNode }) {
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const refill = getRefill(useRefillId());
  const { background, skyColor, textColor } = refill;
  const scale = Math.min(window.width, MAX_CONTENT_WIDTH) / SCENE.width;
  const sceneHeight =
    window.height < COMPACT_HEIGHT
      ? SCENE.mascotHeight * scale
      : Math.min(SCENE.height * scale, insets.top + SCENE.mascotHeight * scale);

  return (
    <View style={[styles.screen, { backgroundColor: colors.canvas }]}>
      <StatusBar style={getStatusBarStyle(refill, scheme)} />
      <View style={styles.column}>
        <View aria-hidden style={[styles.scene, { height: sceneHeight + radius.sheet, backgroundColor: skyColor }]}>
          <Image
            source={background}
            contentPosition="top"
            alt=""
            style={[styles.art, { height: SCENE.height * scale + radius.sheet }]}
          />
          {scheme === 'dark' && <View style={[StyleSheet.absoluteFill, getArtDimStyle(textColor)]} />}
        </View>
        <View style={[styles.back, { top: insets.top + spacing.sm, backgroundColor: colors.paper }]}>
          <BackButton />
        </View>
        <View style={[styles.panel, { backgroundColor: colors.canvas }]}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  scene: { overflow: 'hidden' },
  art: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  back: { position: 'absolute', left: spacing.lg, borderRadius: radius.pill, boxShadow: shadows.control },
  panel: {
    flex: 1,
    marginTop: -radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    overflow: 'hidden',
  },
});
