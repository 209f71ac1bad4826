import { MINUTES_PER_HOUR } from '@/domain/dates/instant';
import type { BlockLimits, Placement } from '@/domain/pages/blockLayout';

import type { PlannerLayout } from '../plannerLayout';

export type GridVariant = 'day' | 'week';

export type GridMetrics = ReturnType<typeof getGridMetrics>;

const VARIANTS = {
  day: {
    dayCount: 1,
    hourHeight: 58,
    minBlockHeight: 26,
    maxColumnCount: 4,
    rightPadding: 10,
    blockGap: 3,
    gutter: { hour24: 50, hour12: 62 },
  },
  week: {
    dayCount: 7,
    hourHeight: 44,
    minBlockHeight: 20,
    maxColumnCount: 3,
    rightPadding: 0,
    blockGap: 1.5,
    gutter: { hour24: 26, hour12: 36 },
  },
};

export function getGridMetrics(
  variant: GridVariant,
  { paperWidth, fontScale }: PlannerLayout,
  uses24HourClock: boolean,
) {
  const { dayCount, hourHeight, minBlockHeight, maxColumnCount, rightPadding, blockGap, gutter } = VARIANTS[variant];
  // The week needs its width for the columns, so its gutter and hour labels do not follow the font scale.
  const gutterScale = variant === 'day' ? fontScale : 1;
  const gutterWidth = gutter[uses24HourClock ? 'hour24' : 'hour12'] * gutterScale;
  const blockLimits: BlockLimits = {
    minDurationMinutes: Math.ceil((minBlockHeight / hourHeight) * MINUTES_PER_HOUR),
    maxColumnCount,
  };
  return {
    variant,
    dayCount,
    fontScale,
    gutterScale,
    gutterWidth,
    gridWidth: paperWidth - gutterWidth,
    dayWidth: (paperWidth - gutterWidth - rightPadding) / dayCount,
    minuteHeight: (hourHeight * fontScale) / MINUTES_PER_HOUR,
    blockGap,
    blockLimits,
  };
}

export function getBlockBox(placement: Placement, dayIndex: number, { dayWidth, minuteHeight, blockGap }: GridMetrics) {
  const columnWidth = (dayWidth - 1) / placement.columnCount;
  return {
    left: dayIndex * dayWidth + placement.column * columnWidth + 1,
    width: placement.columnSpan * columnWidth - blockGap,
    top: placement.startMinute * minuteHeight + 1.5,
    height: (placement.endMinute - placement.startMinute) * minuteHeight - 2,
  };
}
