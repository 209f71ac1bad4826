import { StyleSheet, Text, View } from 'react-native';

import { containsDay, getDayOfMonth, SUPPORTED_RANGE } from '@/domain/dates/day';
import type { DayColumn } from '@/domain/pages/timeGridPage';
import { StampImage } from '@/shared/components/StampImage';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { usePlanner, useStamps } from '@/shared/state/AppContext';
import { getDayColorToken } from '@/shared/theme/dayColor';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '@/shared/theme/tokens';
import { fontFamilies, MAX_COMPACT_FONT_SCALE } from '@/shared/theme/typography';

import { PageButton } from '../page/PageButton';

const NUMBER_SIZE = 27;
const MAX_STAMP_SIZE = 22;
/** The width of "Butsumetsu" and of "Constitution", in ems. */
const LONGEST_WORD_EMS = 5.7;

type Props = { column: DayColumn; isToday: boolean; width: number };

export function ColumnHeading({ column, isToday, width }: Props) {
  const { day, holiday, rokuyo, events } = column;
  const { colors } = useTheme();
  const { language, describeDay, formatShortWeekday, formatRokuyo, formatHoliday } = useFormatter();
  const openDate = usePlanner((state) => state.openDate);
  const stampIds = useStamps((state) => state.stampsByDay[day]);
  const families = fontFamilies[language === 'ja' ? 'japanese' : 'latin'];
  const color = colors[getDayColorToken(day, holiday !== null)];
  const smallStyle = { ...styles.small, fontSize: language === 'ja' ? 9.5 : Math.min(9.5, width / LONGEST_WORD_EMS) };

  return (
    <PageButton
      testID={`week-heading-${day}`}
      label={describeDay(
        column,
        stampIds,
        events.map(({ title }) => title),
      )}
      disabled={!containsDay(SUPPORTED_RANGE, day)}
      onPress={() => openDate('day', day)}
      style={[styles.heading, { width }]}
    >
      <Text
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[styles.weekday, { color, fontFamily: families.semibold }]}
      >
        {formatShortWeekday(day)}
      </Text>
      <Text
        allowFontScaling={false}
        style={[
          styles.number,
          isToday ? { color: colors.onAccent, backgroundColor: colors.accent, fontSize: 16 } : { color },
        ]}
      >
        {getDayOfMonth(day)}
      </Text>
      {rokuyo && (
        <Text
          allowFontScaling={false}
          style={[
            smallStyle,
            { color: rokuyo === 'taian' ? colors.accent : colors.mutedText, fontFamily: families.regular },
          ]}
        >
          {formatRokuyo(rokuyo)}
        </Text>
      )}
      {holiday && (
        <Text
          numberOfLines={3}
          allowFontScaling={false}
          style={[smallStyle, { color: colors.sunday, fontFamily: families.semibold }]}
        >
          {formatHoliday(holiday)}
        </Text>
      )}
      {stampIds && (
        <View style={styles.stamps}>
          {stampIds.map((stampId) => (
            <StampImage key={stampId} stampId={stampId} size={Math.min(MAX_STAMP_SIZE, width / stampIds.length)} />
          ))}
        </View>
      )}
    </PageButton>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', paddingTop: 2 },
  weekday: { fontSize: 11.5, lineHeight: 15, includeFontPadding: false },
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    lineHeight: NUMBER_SIZE,
    borderRadius: NUMBER_SIZE / 2,
    overflow: 'hidden',
    fontSize: 19,
    fontFamily: fontFamilies.latin.semibold,
    textAlign: 'center',
    includeFontPadding: false,
  },
  small: { lineHeight: 12, textAlign: 'center', includeFontPadding: false },
  stamps: { flexDirection: 'row', alignItems: 'center', marginTop: 2 },
});
