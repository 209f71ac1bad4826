import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_HEIGHT, MAX_CONTENT_WIDTH } from '@/shared/theme/tokens';

/** Positions on the canvas of the `permission-gate` illustration. */
const ART = { width: 390, sheetTop: 372, mascotsTop: 225 };

/** The height that the sheet's text and buttons need at a font scale of 1. */
const SHEET_HEIGHTS = { regular: 430, compact: 360 };

/** The hero takes the height that the sheet leaves, between the mascots alone and the whole picture. */
export function useGateMetrics() {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = Math.min(window.width, MAX_CONTENT_WIDTH);
  const isCompact = window.height < COMPACT_HEIGHT;
  const artScale = width / ART.width;
  const sheetHeight = SHEET_HEIGHTS[isCompact ? 'compact' : 'regular'] * window.fontScale + insets.bottom;
  const fullHeroHeight = ART.sheetTop * artScale;
  const minHeroHeight = (ART.sheetTop - ART.mascotsTop) * artScale + insets.top;
  const heroHeight = Math.min(Math.max(window.height - sheetHeight, minHeroHeight), fullHeroHeight);
  return { width, isCompact, heroHeight, artTop: heroHeight - fullHeroHeight };
}
