import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countDaysBetween, getMonth, SUPPORTED_RANGE, type Day } from '@/domain/dates/day';
import { isRangeLoaded } from '@/domain/events/eventIndex';
import {
  buildListRows,
  getListRange,
  LIST_STEP_DAY_COUNT,
  startsNewMonth,
  type ListRow,
} from '@/domain/pages/listPage';
import { EmptyState } from '@/shared/components/EmptyState';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useCalendars, useDevice, usePlanner, useStamps } from '@/shared/state/AppContext';
import { getVisibleCalendarIds } from '@/shared/state/calendarsStore';
import { useAlmanacOptions } from '@/shared/state/useAlmanacOptions';
import { spacing } from '@/shared/theme/tokens';

import { EmptyBanner } from '../page/EmptyBanner';
import { useEventNavigation } from '../useEventNavigation';
import { useEventLoading, useIsRangeEmpty, useMonthIndexes } from '../usePageData';
import { ListItem } from './ListItem';
import { MonthHeading } from './MonthHeading';

/** After this many days without an event the list waits for a tap, so an empty calendar is not read to 2100. */
const MAX_EMPTY_DAY_COUNT = 12 * LIST_STEP_DAY_COUNT;

// On a small phone the footer leaves about a third of the last row on screen, and the title still has to follow it.
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 25, minimumViewTime: 0 };

export function ListView() {
  const startDate = usePlanner((state) => state.listStartDate);
  const jumpCount = usePlanner((state) => state.jumpCount);
  return <EventList key={jumpCount} startDate={startDate} />;
}

function EventList({ startDate }: { startDate: Day }) {
  const { t } = useTranslation();
  const { formatMediumDate } = useFormatter();
  const { startNewEvent } = useEventNavigation();
  const almanacOptions = useAlmanacOptions();
  const today = useDevice((state) => state.today);
  const stampsByDay = useStamps((state) => state.stampsByDay);
  const followListScroll = usePlanner((state) => state.followListScroll);
  const hasVisibleCalendar = useCalendars((state) => getVisibleCalendarIds(state).length > 0);
  const isListingCalendars = useCalendars(
    ({ permission, listStatus }) => permission === 'granted' && listStatus === 'loading',
  );
  const [stepCount, setStepCount] = useState(1);
  const [resumeDate, setResumeDate] = useState(startDate);

  const range = getListRange(startDate, stepCount);
  useEventLoading(range, range);
  const indexes = useMonthIndexes(range);
  const isFirstStepEmpty = useIsRangeEmpty(getListRange(startDate, 1));
  const rows = buildListRows(
    range,
    indexes,
    almanacOptions,
    (day) => day === today || Boolean(stampsByDay[day]?.length),
  );

  const isLoaded = isRangeLoaded(indexes, range);
  const canExtend =
    (isLoaded || !(hasVisibleCalendar || isListingCalendars)) && range.lastDay < SUPPORTED_RANGE.lastDay;
  const lastEventDate = rows.findLast(({ indexedEvent }) => indexedEvent)?.day ?? startDate;
  const isPaused =
    countDaysBetween(lastEventDate > resumeDate ? lastEventDate : resumeDate, range.lastDay) + 1 >= MAX_EMPTY_DAY_COUNT;

  function resumeLoading() {
    setResumeDate(range.lastDay);
    setStepCount(stepCount + 1);
  }

  return (
    <FlashList<ListRow>
      testID="event-list"
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ isFirstOfDay }) => String(isFirstOfDay)}
      renderItem={({ item, index }) => (
        <>
          {startsNewMonth(rows, index) && <MonthHeading month={getMonth(item.day)} />}
          <ListItem row={item} isLoaded={isLoaded} />
        </>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems: [firstItem] }) => firstItem && followListScroll(firstItem.item.day)}
      onEndReached={() => canExtend && !isPaused && setStepCount(stepCount + 1)}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        isFirstStepEmpty ? (
          <View style={styles.header}>
            <EmptyBanner
              illustration="empty-list"
              message={t('planner.emptyList')}
              onAddEvent={() => startNewEvent(startDate)}
            />
          </View>
        ) : null
      }
      ListFooterComponent={
        canExtend && isPaused ? (
          <EmptyState
            illustration="empty-day"
            message={t('planner.listEnd', { date: formatMediumDate(range.lastDay) })}
            action={{ label: t('planner.showLaterDates'), onPress: resumeLoading }}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs },
});
