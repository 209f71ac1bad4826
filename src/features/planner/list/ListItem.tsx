import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { getDayOfMonth } from '@/domain/dates/day';
import type { ListRow } from '@/domain/pages/listPage';
import { AppText } from '@/shared/components/AppText';
import { EventRow } from '@/shared/components/EventRow';
import { StampImage } from '@/shared/components/StampImage';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useEventSummary } from '@/shared/i18n/useEventSummary';
import { useDevice, usePlanner, useStamps } from '@/shared/state/AppContext';
import { useCalendarColors } from '@/shared/state/useCalendarColors';
import { getDayColorToken } from '@/shared/theme/dayColor';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { radius, spacing } from '@/shared/theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '@/shared/theme/typography';

import { usePlannerLayout } from '../plannerLayout';
import { useEventNavigation } from '../useEventNavigation';

const DATE_WIDTH = 66;
const STAMP_SIZE = 26;

export function ListItem({ row, isLoaded }: { row: ListRow; isLoaded: boolean }) {
  const { day, holiday, indexedEvent, isFirstOfDay, isLastOfDay } = row;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatHoliday } = useFormatter();
  const { fontScale } = usePlannerLayout();
  const { openEvent } = useEventNavigation();
  const summarizeEvent = useEventSummary();
  const getCalendarColors = useCalendarColors();
  const stampIds = useStamps((state) => state.stampsByDay[day]) ?? [];
  const hasMarks = holiday !== null || stampIds.length > 0;

  return (
    <View
      style={[
        styles.item,
        isFirstOfDay && [styles.firstItem, { borderTopColor: colors.line }],
        isLastOfDay && styles.lastItem,
      ]}
    >
      <View style={{ width: DATE_WIDTH * fontScale }}>{isFirstOfDay && <DateButton row={row} />}</View>
      <View style={styles.content}>
        {isFirstOfDay && hasMarks && (
          <View aria-hidden style={styles.marks}>
            {holiday && (
              <AppText variant="detail" weight="semibold" color="sunday" style={styles.holiday}>
                {formatHoliday(holiday)}
              </AppText>
            )}
            {stampIds.map((stampId) => (
              <StampImage key={stampId} stampId={stampId} size={STAMP_SIZE} />
            ))}
          </View>
        )}
        {indexedEvent && (
          <EventRow
            eventId={indexedEvent.event.id}
            title={indexedEvent.title}
            detail={summarizeEvent(indexedEvent, day)}
            stripeColor={getCalendarColors(indexedEvent.event.calendarId).stripe}
            onPress={() => openEvent(indexedEvent.event)}
          />
        )}
        {!indexedEvent && !hasMarks && isLoaded && (
          <AppText variant="detail" color="mutedText" style={styles.marks}>
            {t('planner.noEvents')}
          </AppText>
        )}
      </View>
    </View>
  );
}

function DateButton({ row }: { row: ListRow }) {
  const { day, holiday, rokuyo } = row;
  const { colors } = useTheme();
  const { describeDay, formatRokuyo, formatShortWeekday } = useFormatter();
  const isToday = useDevice((state) => state.today === day);
  const stampIds = useStamps((state) => state.stampsByDay[day]);
  const openDate = usePlanner((state) => state.openDate);
  const color = getDayColorToken(day, holiday !== null);
  const textProps = { variant: 'caption', maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE } as const;

  return (
    <Pressable
      role="button"
      aria-label={describeDay(row, stampIds)}
      testID={`list-date-${day}`}
      onPress={() => openDate('day', day)}
      style={({ pressed }) => [styles.date, pressed && { backgroundColor: colors.subtle }]}
    >
      <AppText {...textProps} weight="semibold" color={color} style={styles.weekday}>
        {formatShortWeekday(day)}
      </AppText>
      <View style={[styles.numberBadge, isToday && { backgroundColor: colors.accent }]}>
        <AppText
          {...textProps}
          variant={isToday ? 'heading' : 'title'}
          weight="semibold"
          color={isToday ? 'onAccent' : color}
        >
          {getDayOfMonth(day)}
        </AppText>
      </View>
      {rokuyo && (
        <AppText {...textProps} color={rokuyo === 'taian' ? 'accent' : 'mutedText'} style={styles.rokuyo}>
          {formatRokuyo(rokuyo)}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', paddingLeft: spacing.xs, paddingRight: spacing.md },
  firstItem: { borderTopWidth: 1, paddingTop: spacing.sm },
  lastItem: { paddingBottom: spacing.sm },
  content: { flex: 1, justifyContent: 'center' },
  marks: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  holiday: { flexShrink: 1 },
  date: { alignItems: 'center', borderRadius: radius.chip },
  weekday: { lineHeight: 15 },
  numberBadge: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  rokuyo: { fontSize: 10.5, lineHeight: 13 },
});
