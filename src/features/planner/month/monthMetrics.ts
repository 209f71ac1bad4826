import { PixelRatio } from 'react-native';

import { DAYS_PER_WEEK } from '@/domain/dates/day';
import { MAX_TITLES_PER_CELL, MONTH_ROW_COUNT } from '@/domain/pages/monthPage';
import type { Language } from '@/domain/preferences';

import type { PlannerLayout } from '../plannerLayout';

export type MonthMetrics = ReturnType<typeof getMonthMetrics>;

const REFERENCE_CELL_WIDTH = 53;
// One lane more than the titles, for a holiday's name.
const MAX_LANE_COUNT = MAX_TITLES_PER_CELL + 1;
// Lanes shrink to this share of their height when that makes room for one more title.
const MIN_LANE_SHRINK = 0.88;

/** A cell is, from the top: the number, a romanised rokuyo, the lanes, and a footer for stamps and "+n". */
export function getMonthMetrics(
  { paperWidth, contentHeight, fontScale, isCompact }: PlannerLayout,
  language: Language,
  showsRokuyo: boolean,
) {
  const cellWidth = paperWidth / DAYS_PER_WEEK;
  const widthScale = Math.min(Math.max(cellWidth / REFERENCE_CELL_WIDTH, 0.88), 1.1);
  const scale = widthScale * fontScale;
  const isRokuyoInline = language === 'ja' && fontScale === 1;

  const weekdayHeight = Math.round((isCompact ? 18 : 22) * fontScale);
  const numberHeight = Math.round(((isRokuyoInline || !showsRokuyo ? 22 : 19) - (isCompact ? 2 : 0)) * scale);
  const rokuyoLineHeight = showsRokuyo && !isRokuyoInline ? Math.round(9.5 * scale) : 0;
  const headerHeight = numberHeight + rokuyoLineHeight;
  const idealLaneHeight = (language === 'ja' ? 14.5 : 13) * scale;
  const footerHeight = 10 * scale;

  // A row always has room for one title. If six such rows do not fit, the grid scrolls.
  const fittedHeight = (contentHeight - weekdayHeight) / MONTH_ROW_COUNT;
  const minHeight = headerHeight + idealLaneHeight + footerHeight;
  // Whole pixels, because Android rounds each line of the rokuyo columns up to one.
  const cellHeight = Math.floor(Math.max(fittedHeight, minHeight) * PixelRatio.get()) / PixelRatio.get();
  const lanesHeight = cellHeight - headerHeight - footerHeight;
  const idealLaneCount = Math.min(Math.floor(lanesHeight / idealLaneHeight), MAX_LANE_COUNT);
  const shrunkLaneCount = Math.min(Math.floor(lanesHeight / (idealLaneHeight * MIN_LANE_SHRINK)), MAX_TITLES_PER_CELL);
  const laneCount = Math.max(idealLaneCount, shrunkLaneCount);

  return {
    cellWidth,
    cellHeight,
    weekdayHeight,
    numberHeight,
    numberFontSize: (rokuyoLineHeight > 0 || isCompact ? 13 : 14) * scale,
    rokuyoLineHeight,
    headerHeight,
    laneHeight: Math.min(idealLaneHeight, lanesHeight / laneCount),
    footerHeight,
    laneCount,
    isRokuyoInline,
    isScrollable: minHeight > fittedHeight,
    scale,
    /** "Butsumetsu" fills the cell at this size, so it cannot follow the font scale. */
    romanisedFontSize: 8.5 * widthScale,
  };
}
