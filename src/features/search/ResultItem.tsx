import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { getNotesSnippet } from '@/domain/search/highlights';
import type { ResultRow } from '@/domain/search/searchRows';
import { Icon } from '@/shared/components/Icon';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useEventSummary } from '@/shared/i18n/useEventSummary';
import { useCalendarColors } from '@/shared/state/useCalendarColors';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { radius, spacing } from '@/shared/theme/tokens';

import { HighlightedText } from './HighlightedText';
import { ResultDate } from './ResultDate';

export function ResultItem({ row, words }: { row: ResultRow; words: string[] }) {
  const { entry, day, isFirst, isLast } = row;
  const { event } = entry.indexedEvent;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatEventTitle, formatFullDate, formatList } = useFormatter();
  const summarizeEvent = useEventSummary();
  const getCalendarColors = useCalendarColors();
  const title = formatEventTitle(entry.indexedEvent.title);
  const summary = summarizeEvent(entry.indexedEvent, day);
  const snippet = getNotesSnippet(entry, words);

  function openEvent() {
    Keyboard.dismiss();
    navigation.navigate('EventDetail', { event });
  }

  return (
    <Pressable
      role="button"
      aria-label={formatList([title, formatFullDate(day), summary, snippet && t('search.notesSnippet', { snippet })])}
      testID={`event-${event.id}`}
      onPress={openEvent}
      style={({ pressed }) => [
        styles.item,
        isFirst && styles.firstItem,
        isLast && styles.lastItem,
        { backgroundColor: pressed ? colors.subtle : colors.paper, borderColor: colors.line },
      ]}
    >
      <ResultDate day={day} />
      <View style={[styles.stripe, { backgroundColor: getCalendarColors(event.calendarId).stripe }]} />
      <View style={styles.texts}>
        <HighlightedText text={title} words={words} variant="label" color="text" />
        <HighlightedText text={summary} words={words} variant="detail" color="mutedText" />
        {snippet !== null && (
          <View style={styles.snippet}>
            <View style={styles.snippetIcon}>
              <Icon name="file-text" size={13} />
            </View>
            <HighlightedText text={snippet} words={words} variant="detail" color="mutedText" style={styles.texts} />
          </View>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    padding: 10,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  firstItem: { borderTopWidth: 1, borderTopLeftRadius: radius.group, borderTopRightRadius: radius.group },
  lastItem: { borderBottomLeftRadius: radius.group, borderBottomRightRadius: radius.group },
  stripe: { width: 4, marginVertical: spacing.xs, borderRadius: radius.pill },
  texts: { flex: 1, justifyContent: 'center' },
  snippet: { flexDirection: 'row', gap: spacing.xs, marginTop: 2 },
  snippetIcon: { paddingTop: spacing.xs },
});
