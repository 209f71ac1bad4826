import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Day } from '@/domain/dates/day';
import type { IndexedEvent } from '@/domain/events/eventIndex';
import { AppText } from '@/shared/components/AppText';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useEventSummary } from '@/shared/i18n/useEventSummary';
import { usePlanner } from '@/shared/state/AppContext';
import { useCalendarColors } from '@/shared/state/useCalendarColors';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/shared/theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '@/shared/theme/typography';

import { PageButton } from '../page/PageButton';
import { useEventNavigation } from '../useEventNavigation';

/** The rest are counted in a last row, which opens the list. */
const MAX_ROW_COUNT = 6;

type Props = { day: Day; events: IndexedEvent[]; gutterWidth: number };

/** The day's all-day events. */
export function DayStrip({ day, events, gutterWidth }: Props) {
  const { t } = useTranslation();
  const { formatEventTitle, formatList } = useFormatter();
  const { openEvent } = useEventNavigation();
  const summarizeEvent = useEventSummary();
  const getCalendarColors = useCalendarColors();
  const openDate = usePlanner((state) => state.openDate);
  if (events.length === 0) return null;

  const hiddenText = t('planner.hiddenEvents', { eventCount: events.length - MAX_ROW_COUNT });
  return (
    <View style={styles.strip}>
      <AppText
        aria-hidden
        variant="caption"
        color="mutedText"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[styles.gutterLabel, { width: gutterWidth }]}
      >
        {t('common.allDay')}
      </AppText>
      <View style={styles.rows}>
        {events.slice(0, MAX_ROW_COUNT).map((indexedEvent) => {
          const { event, title, firstDay, lastDay } = indexedEvent;
          const { fill, onFill } = getCalendarColors(event.calendarId);
          const summary = summarizeEvent(indexedEvent, day);
          const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };
          return (
            <PageButton
              key={event.key}
              testID={`event-${event.id}`}
              label={formatList([formatEventTitle(title), summary])}
              onPress={() => openEvent(event)}
              style={styles.row}
            >
              <View style={[styles.chip, { backgroundColor: fill }]}>
                <AppText {...textProps} variant="detail" weight="semibold" style={{ color: onFill }}>
                  {formatEventTitle(title)}
                </AppText>
                {firstDay !== lastDay && (
                  <AppText {...textProps} variant="caption" style={{ color: onFill }}>
                    {summary}
                  </AppText>
                )}
              </View>
            </PageButton>
          );
        })}
        {events.length > MAX_ROW_COUNT && (
          <PageButton label={hiddenText} onPress={() => openDate('list', day)} style={styles.row}>
            <AppText variant="detail" weight="semibold" color="accent">
              {hiddenText}
            </AppText>
          </PageButton>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'flex-start', paddingRight: 13, paddingBottom: spacing.xs },
  gutterLabel: { marginTop: 13, paddingRight: 6, textAlign: 'right' },
  rows: { flex: 1 },
  row: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: 2 },
  chip: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    borderRadius: radius.chip,
  },
});
