import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { RefillId } from '@/domain/pages/refillId';
import { getRefill } from '@/shared/art/refills';
import { getArtDimStyle } from '@/shared/theme/artColors';
import { useTheme } from '@/shared/theme/ThemeProvider';

import { ART, usePlannerLayout } from '../plannerLayout';

const CROSS_FADE_MS = 180;

/**
 * Draws the refill's top slice against the paper and its bottom slice against the screen's edge. When the refill
 * changes, expo-image keeps the old picture until the new one is decoded.
 */
export function PageArt({ refillId }: { refillId: RefillId }) {
  const { scheme } = useTheme();
  const { artScale, paperTop } = usePlannerLayout();
  const { background, backgroundColor, skyColor, textColor } = getRefill(refillId);
  const sliceSize = { width: ART.width * artScale, height: ART.sliceHeight * artScale };
  // Without a memory cache, only the three mounted pages hold decoded pictures.
  const imageProps = { source: background, cachePolicy: 'none', transition: CROSS_FADE_MS, alt: '' } as const;

  return (
    <View aria-hidden testID={`refill-${refillId}`} style={[styles.art, { backgroundColor }]}>
      <Image {...imageProps} contentPosition="bottom" style={[styles.slice, sliceSize, styles.footer]} />
      <Image
        {...imageProps}
        contentPosition="top"
        style={[styles.slice, sliceSize, { top: paperTop - ART.paperTop * artScale, backgroundColor: skyColor }]}
      />
      {scheme === 'dark' && <View style={[StyleSheet.absoluteFill, getArtDimStyle(textColor)]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  art: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  slice: { position: 'absolute', right: 0 },
  footer: { bottom: 0 },
});
