import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ALMANAC_RANGE } from '@/domain/almanac/range';
import { listMonths } from '@/domain/dates/calendarArithmetic';
import { addDays, containsDay } from '@/domain/dates/day';
import { isRangeEmpty } from '@/domain/events/eventIndex';
import { getListRange } from '@/domain/pages/listPage';
import { getDrawnRange, getPageRange } from '@/domain/pages/paging';
import type { IllustrationName } from '@/shared/art/illustrations';
import { useCalendars, useDevice, useEvents, usePlanner, usePreferences, useStores } from '@/shared/state/AppContext';
import { getVisibleCalendarIds } from '@/shared/state/calendarsStore';
import { useAccessAction } from '@/shared/state/useWriteAccess';

export type Notice = {
  message: string;
  illustration: IllustrationName;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
};

const SYNC_WINDOW_DAY_COUNT = 31;

/** Returns the facts about the visible page that a notice depends on. */
function usePageConditions() {
  const today = useDevice((state) => state.today);
  const weekStart = usePreferences((state) => state.weekStart);
  const view = usePlanner((state) => state.view);
  const anchorDate = usePlanner((state) => state.anchorDate);
  const pageRange = view === 'list' ? getListRange(anchorDate, 1) : getPageRange(view, anchorDate, weekStart);
  const drawnMonths = listMonths(view === 'list' ? pageRange : getDrawnRange(view, anchorDate, weekStart));
  const isOld = anchorDate < addDays(today, -SYNC_WINDOW_DAY_COUNT);

  return {
    isOutsideAlmanac: !containsDay(ALMANAC_RANGE, anchorDate),
    isOldAndEmpty: useEvents(({ indexes }) => isOld && isRangeEmpty(indexes, pageRange)),
    // The list extends past its first visible date, and it stops at a month that failed.
    hasFailedMonth: useEvents(({ failedMonths }) =>
      failedMonths.some((month) => view === 'list' || drawnMonths.includes(month)),
    ),
  };
}

/** Returns the most urgent notice that applies. The others wait until it is resolved or dismissed. */
export function useNotice(): Notice | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { calendars, preferences } = useStores();
  const accessAction = useAccessAction();
  const { isOutsideAlmanac, isOldAndEmpty, hasFailedMonth } = usePageConditions();
  const listStatus = useCalendars((state) => state.listStatus);
  const hasVisibleCalendar = useCalendars((state) => getVisibleCalendarIds(state).length > 0);
  const storageStatus = usePreferences((state) => state.storageStatus);
  const isSyncTipDismissed = usePreferences((state) => state.isSyncTipDismissed);
  const holidayNoticeStatus = usePreferences((state) => state.holidayNoticeStatus);

  if (listStatus === 'failed' || hasFailedMonth) {
    const action = { label: t('common.retry'), onPress: () => void calendars.getState().refreshCalendars() };
    return { message: t('common.readFailed'), illustration: 'read-error', action };
  }
  if (isOutsideAlmanac) return { message: t('planner.notices.almanacUnavailable'), illustration: 'no-search-result' };
  if (storageStatus !== 'ok') {
    const message = t(
      storageStatus === 'unavailable' ? 'planner.notices.storageUnavailable' : 'planner.notices.storageInvalid',
    );
    return { message, illustration: 'read-error', onDismiss: () => preferences.getState().dismissStorageNotice() };
  }
  if (accessAction)
    return { message: t('planner.notices.accessMissing'), illustration: 'access-denied', action: accessAction };
  if (listStatus === 'loaded' && !hasVisibleCalendar) {
    const action = { label: t('planner.notices.chooseCalendars'), onPress: () => navigation.navigate('Settings') };
    return { message: t('common.noCalendarsSelected'), illustration: 'no-calendar-selected', action };
  }
  if (isOldAndEmpty && !isSyncTipDismissed) {
    const onDismiss = () => preferences.getState().recordPreferences({ isSyncTipDismissed: true });
    return { message: t('planner.notices.syncWindow'), illustration: 'no-search-result', onDismiss };
  }
  if (holidayNoticeStatus === 'pending') {
    const onDismiss = () => preferences.getState().recordPreferences({ holidayNoticeStatus: 'dismissed' });
    return { message: t('planner.notices.holidaysHidden'), illustration: 'no-calendar-selected', onDismiss };
  }
  return null;
}
