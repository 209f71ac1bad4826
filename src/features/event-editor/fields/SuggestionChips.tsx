import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { filterSuggestions } from '@/domain/editing/suggestions';
import type { CalendarEvent } from '@/domain/events/calendarEvent';
import { AppText } from '@/shared/components/AppText';
import { ColorDot } from '@/shared/components/ColorDot';
import { SpringPressable } from '@/shared/components/SpringPressable';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useCalendarColors } from '@/shared/state/useCalendarColors';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/shared/theme/tokens';

import { useSuggestions } from './useSuggestions';

export function SuggestionChips({ query, onSelect }: { query: string; onSelect(event: CalendarEvent): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatList, formatTime } = useFormatter();
  const getCalendarColors = useCalendarColors();
  const events = filterSuggestions(useSuggestions(), query);
  if (events.length === 0) return null;

  return (
    <ScrollView
      horizontal
      aria-label={t('editor.suggestions')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {events.map((event) => {
        const time = event.schedule.allDay ? t('common.allDay') : formatTime(event.schedule.startDate);
        return (
          <SpringPressable
            key={event.key}
            testID="suggestion-chip"
            aria-label={formatList([event.title, time])}
            style={[styles.chip, { backgroundColor: colors.accentTint }]}
            onPress={() => onSelect(event)}
          >
            <ColorDot calendarColor={getCalendarColors(event.calendarId).stripe} size={8} />
            <AppText variant="detail" weight="semibold" color="accent" numberOfLines={1} style={styles.title}>
              {event.title.trim()}
            </AppText>
            <AppText variant="detail" color="accent">
              {time}
            </AppText>
          </SpringPressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
  },
  title: { maxWidth: 200 },
});
