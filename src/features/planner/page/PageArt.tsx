import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { RefillId } from '@/domain/pages/refillId';
import { getRefill, getStatusBarStyle } from '@/shared/art/refills';
import { getArtDimStyle, isLightScene, STATUS_BAR_SCRIMS, TITLE_DIM_GRADIENT } from '@/shared/theme/artColors';
import { useTheme } from '@/shared/theme/ThemeProvider';

import { ART, usePlannerLayout } from '../plannerLayout';

const CROSS_FADE_MS = 180;
const SCRIM_FADE_HEIGHT = 14;

/** On the canvas, centred on the left edge of the title's area, which then lies in its inner half. */
const TITLE_ELLIPSE = { centerY: 105, radiusX: 390, radiusY: 230 };

/**
 * Draws the refill's top slice against the paper and its bottom slice against the screen's edge. When the refill
 * changes, expo-image keeps the old picture until the new one is decoded.
 */
export function PageArt({ refillId }: { refillId: RefillId }) {
  const { scheme } = useTheme();
  const { artScale, paperTop, titleTop, isCompact } = usePlannerLayout();
  const refill = getRefill(refillId);
  const { background, backgroundColor, skyColor, textColor } = refill;
  const artTop = paperTop - ART.paperTop * artScale;
  const sliceSize = { width: ART.width * artScale, height: ART.sliceHeight * artScale };
  // Without a memory cache, only the three mounted pages hold decoded pictures.
  const imageProps = { source: background, cachePolicy: 'none', transition: CROSS_FADE_MS, alt: '' } as const;

  return (
    <View aria-hidden testID={`refill-${refillId}`} style={[styles.art, { backgroundColor }]}>
      <Image {...imageProps} contentPosition="bottom" style={[styles.slice, sliceSize, styles.footer]} />
      <Image
        {...imageProps}
        contentPosition="top"
        style={[styles.slice, sliceSize, { top: artTop, backgroundColor: skyColor }]}
      />
      {scheme === 'dark' && <View style={[StyleSheet.absoluteFill, getArtDimStyle(textColor)]} />}
      {scheme === 'dark' && isLightScene(textColor) && (
        <View
          style={[
            styles.titleDim,
            {
              left: -TITLE_ELLIPSE.radiusX * artScale,
              top: artTop + (TITLE_ELLIPSE.centerY - TITLE_ELLIPSE.radiusY) * artScale,
              width: 2 * TITLE_ELLIPSE.radiusX * artScale,
              height: 2 * TITLE_ELLIPSE.radiusY * artScale,
            },
          ]}
        />
      )}
      {isCompact && (
        <View
          style={{
            height: titleTop + SCRIM_FADE_HEIGHT,
            backgroundImage: STATUS_BAR_SCRIMS[getStatusBarStyle(refill, scheme)],
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  art: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  slice: { position: 'absolute', right: 0 },
  footer: { bottom: 0 },
  titleDim: { position: 'absolute', backgroundImage: TITLE_DIM_GRADIENT },
});
