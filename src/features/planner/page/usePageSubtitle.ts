import { useTranslation } from 'react-i18next';

import { getMonthRange, getWeekRange } from '@/domain/dates/calendarArithmetic';
import { getMonth, getYear, type Day, type WeekStart } from '@/domain/dates/day';
import { getTitleDay } from '@/domain/pages/refillId';
import type { PlannerView } from '@/domain/preferences';
import { formatEraYear, formatTraditionalMonth } from '@/shared/i18n/formats/japaneseYear';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { usePreferences } from '@/shared/state/AppContext';

/** Returns the line under the month: the year, then the era in Japanese or the page's dates. */
export function usePageSubtitle(view: PlannerView, date: Day, weekStart: WeekStart): string {
  const { t } = useTranslation();
  const { language, formatDayRange, formatMonthDay } = useFormatter();
  const showsExtras = usePreferences((state) => state.showAlmanacExtras);
  const titleDay = getTitleDay(view, date, weekStart);
  const year = getYear(titleDay);

  if (language === 'ja' && showsExtras) {
    // A month in which the era changes is named for the new era.
    const eraDay = view === 'month' ? getMonthRange(getMonth(date)).lastDay : titleDay;
    return `${year} · ${formatEraYear(eraDay)} ${formatTraditionalMonth(titleDay)}`;
  }
  if (view === 'week') return `${year} · ${formatDayRange(getWeekRange(date, weekStart))}`;
  if (view === 'list') return `${year} · ${t('planner.listFrom', { date: formatMonthDay(date) })}`;
  return String(year);
}
