import { createContext, use } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_HEIGHT, MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, spacing } from '@/shared/theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '@/shared/theme/typography';

/** Positions on a refill's canvas. */
export const ART = { width: 390, paperTop: 212, sliceHeight: 300, mascotHeight: 135 } as const;

const NARROW_WIDTH = 360;
const MIN_TOP_INSET = 20;

const SIZES = {
  regular: { headerHeight: 158, addButtonSize: 56, toolbarPadding: 6 },
  compact: { headerHeight: 104, addButtonSize: 48, toolbarPadding: 4 },
};

// The iOS home indicator is centred, so a corner button can enter its inset. Android's inset can hold system buttons.
const BOTTOM_INSET_OVERLAP = Platform.OS === 'android' ? 0 : 18;

export type PlannerLayout = ReturnType<typeof useComputedPlannerLayout>;

/** The paper ends above the notice, so that a notice never covers a date. */
export function useComputedPlannerLayout(noticeHeight: number) {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = Math.min(window.width, MAX_CONTENT_WIDTH);
  const isCompact = window.height < COMPACT_HEIGHT;
  const isNarrow = width < NARROW_WIDTH;
  const { headerHeight, addButtonSize, toolbarPadding } = SIZES[isCompact ? 'compact' : 'regular'];

  const paperTop = Math.max(
    Math.max(insets.top, MIN_TOP_INSET) + headerHeight,
    Math.round((ART.mascotHeight * width) / ART.width),
  );
  const paperMargin = isNarrow ? 6 : spacing.sm;
  const footerInset = Math.max(insets.bottom - BOTTOM_INSET_OVERLAP, isCompact ? 6 : spacing.md);
  const footerHeight = footerInset + Math.max(addButtonSize, noticeHeight) + toolbarPadding;
  const toolbarHeight = MIN_TOUCH_SIZE + 2 * toolbarPadding;

  return {
    width,
    isCompact,
    isNarrow,
    /** The grids have fixed columns, so they scale their own text and measure their rows from it. */
    fontScale: Math.min(Math.max(window.fontScale, 1), MAX_COMPACT_FONT_SCALE),
    artScale: Math.max(width / ART.width, paperTop / ART.paperTop),
    titleTop: paperTop - headerHeight,
    paperTop,
    paperMargin,
    paperWidth: width - 2 * paperMargin,
    toolbarHeight,
    toolbarPadding,
    contentHeight: window.height - paperTop - toolbarHeight - footerHeight,
    footerInset,
    addButtonSize,
  };
}

export const PlannerLayoutContext = createContext<PlannerLayout | null>(null);

export function usePlannerLayout(): PlannerLayout {
  const layout = use(PlannerLayoutContext);
  if (!layout) throw new Error('PlannerLayoutContext has no provider above this component');
  return layout;
}
