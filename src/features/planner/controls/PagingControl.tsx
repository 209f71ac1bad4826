import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { getMonth } from '@/domain/dates/day';
import { getPageRange, getPageStart } from '@/domain/pages/paging';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { usePlanner, usePreferences } from '@/shared/state/AppContext';

import { usePlannerLayout } from '../plannerLayout';

/** Turns pages for a screen reader, which takes the swipe for itself. It is invisible and lies over the mascots. */
export function PagingControl() {
  const { t } = useTranslation();
  const { formatDayRange, formatFullDate, formatYearMonth } = useFormatter();
  const { titleTop, paperTop } = usePlannerLayout();
  const weekStart = usePreferences((state) => state.weekStart);
  const view = usePlanner((state) => state.view);
  const anchorDate = usePlanner((state) => state.anchorDate);
  const showDate = usePlanner((state) => state.showDate);
  if (view === 'list') return null;

  const pageNames = {
    day: formatFullDate(anchorDate),
    week: formatDayRange(getPageRange(view, anchorDate, weekStart)),
    month: formatYearMonth(getMonth(anchorDate)),
  };
  const turnPage = ({ nativeEvent: { actionName } }: AccessibilityActionEvent) =>
    showDate(getPageStart(view, anchorDate, actionName === 'increment' ? 1 : -1, weekStart));

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('planner.page')}
      aria-valuetext={pageNames[view]}
      accessibilityActions={[
        { name: 'decrement', label: t('planner.previousPage') },
        { name: 'increment', label: t('planner.nextPage') },
      ]}
      onAccessibilityAction={turnPage}
      testID="paging-control"
      style={[styles.control, { top: titleTop, height: paperTop - titleTop }]}
    />
  );
}

const styles = StyleSheet.create({
  control: { position: 'absolute', right: 0, width: '50%', pointerEvents: 'none' },
});
