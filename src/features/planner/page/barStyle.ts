import type { Bar } from '@/domain/pages/laneLayout';
import { radius } from '@/shared/theme/tokens';

const BAR_MARGIN = 1.5;

/** Returns a bar's horizontal box. An end at which the event continues is square and touches the cell's edge. */
export function getBarBox({ firstColumn, columnCount, continuesBefore, continuesAfter }: Bar, columnWidth: number) {
  const leftMargin = continuesBefore ? 0 : BAR_MARGIN;
  const rightMargin = continuesAfter ? 0 : BAR_MARGIN + 0.5;
  const leftRadius = continuesBefore ? 0 : radius.mark;
  const rightRadius = continuesAfter ? 0 : radius.mark;
  return {
    left: firstColumn * columnWidth + leftMargin,
    width: columnCount * columnWidth - leftMargin - rightMargin,
    borderTopLeftRadius: leftRadius,
    borderBottomLeftRadius: leftRadius,
    borderTopRightRadius: rightRadius,
    borderBottomRightRadius: rightRadius,
  };
}
