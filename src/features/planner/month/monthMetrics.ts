import { DAYS_PER_WEEK } from '@/domain/dates/day';
import { MAX_TITLES_PER_CELL, MONTH_ROW_COUNT } from '@/domain/pages/monthPage';
import type { Language } from '@/domain/preferences';

import type { PlannerLayout } from '../plannerLayout';

export type MonthMetrics = ReturnType<typeof getMonthMetrics>;

const REFERENCE_CELL_WIDTH = 53;
// One lane more than the titles, for a holiday's name.
const MAX_LANE_COUNT = MAX_TITLES_PER_CELL + 1;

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
  const numberHeight = Math.round((isRokuyoInline || !showsRokuyo ? 22 : 19) * scale);
  const rokuyoLineHeight = showsRokuyo && !isRokuyoInline ? Math.round(9.5 * scale) : 0;
  const headerHeight = numberHeight + rokuyoLineHeight;
  const laneHeight = (isRokuyoInline ? 14.5 : 13) * scale;
  const footerHeight = 10 * scale;

  // A row always has room for one title. If six such rows do not fit, the grid scrolls.
  const fittedHeight = (contentHeight - weekdayHeight) / MONTH_ROW_COUNT;
  const cellHeight = Math.max(fittedHeight, headerHeight + laneHeight + footerHeight);
  const fittedLaneCount = Math.floor((cellHeight - headerHeight - footerHeight) / laneHeight + 0.01);

  return {
    cellWidth,
    cellHeight,
    weekdayHeight,
    numberHeight,
    rokuyoLineHeight,
    headerHeight,
    laneHeight,
    footerHeight,
    laneCount: Math.min(fittedLaneCount, MAX_LANE_COUNT),
    isRokuyoInline,
    isScrollable: cellHeight > fittedHeight,
    scale,
    widthScale,
  };
}
