import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDayAlmanac } from '@/domain/almanac/dayAlmanac';
import { MAX_TITLE_LENGTH } from '@/domain/editing/validation';
import { getScheduleRange, type CalendarEvent } from '@/domain/events/calendarEvent';
import { createIndexedEvent } from '@/domain/events/eventIndex';
import { exceedsCharacterCount } from '@/domain/text/characters';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { SpringPressable } from '@/shared/components/SpringPressable';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useAlmanacOptions } from '@/shared/state/useAlmanacOptions';
import { useCalendarColors } from '@/shared/state/useCalendarColors';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/shared/theme/tokens';

import { LongText } from './LongText';
import { useScheduleText } from './useScheduleText';

const MAX_HEADLINE_LENGTH = 40;
const COLLAPSED_LINE_COUNT = 3;

export function EventHeading({ event }: { event: CalendarEvent }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatEventTitle, formatHoliday, formatRokuyo } = useFormatter();
  const { stripe } = useCalendarColors()(event.calendarId);
  const { dateText, timeText, durationText } = useScheduleText(event.schedule);
  const almanacOptions = useAlmanacOptions();
  const { firstDay, lastDay } = getScheduleRange(event.schedule);
  const almanac = firstDay === lastDay ? getDayAlmanac(firstDay, almanacOptions) : null;
  const [isExpanded, setExpanded] = useState(false);
  const title = formatEventTitle(event.title.trim());
  // Other apps allow titles that would push the date several screens down.
  const isOverlong = exceedsCharacterCount(title, MAX_TITLE_LENGTH);

  return (
    <View style={styles.heading}>
      <View style={[styles.stripe, { backgroundColor: stripe }]} />
      <View style={styles.texts}>
        {isExpanded ? (
          <LongText text={title} />
        ) : (
          <AppText
            role="heading"
            selectable={!isOverlong}
            variant={title.length > MAX_HEADLINE_LENGTH ? 'heading' : 'headline'}
            numberOfLines={isOverlong ? COLLAPSED_LINE_COUNT : undefined}
          >
            {isOverlong ? createIndexedEvent(event).title : title}
          </AppText>
        )}
        {isOverlong && !isExpanded && (
          <SpringPressable
            aria-label={t('detail.showFullTitle')}
            style={styles.expand}
            onPress={() => setExpanded(true)}
          >
            <AppText variant="detail" weight="semibold" color="accent" style={styles.wrappingText}>
              {t('detail.showFullTitle')}
            </AppText>
            <Icon name="chevron-down" size={18} color="accent" />
          </SpringPressable>
        )}
        <View style={styles.line}>
          <AppText selectable variant="label" style={styles.wrappingText}>
            {dateText}
          </AppText>
          {almanac?.rokuyo && (
            <View style={[styles.rokuyo, { backgroundColor: colors.accentTint }]}>
              <AppText variant="caption" weight="semibold" color="accent">
                {formatRokuyo(almanac.rokuyo)}
              </AppText>
            </View>
          )}
          {almanac?.holiday && (
            <AppText variant="detail" weight="semibold" color="sunday">
              {formatHoliday(almanac.holiday)}
            </AppText>
          )}
        </View>
        <View style={styles.line}>
          {timeText ? <AppText selectable>{timeText}</AppText> : null}
          {durationText ? (
            <AppText variant="detail" color="mutedText">
              {durationText}
            </AppText>
          ) : null}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: 14, paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  stripe: { width: 5, marginVertical: spacing.xs, borderRadius: radius.pill },
  texts: { flex: 1, gap: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  expand: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  wrappingText: { flexShrink: 1 },
  rokuyo: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radius.pill },
});
