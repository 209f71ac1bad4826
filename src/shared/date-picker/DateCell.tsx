import { Pressable, StyleSheet, View } from 'react-native';

import type { DayAlmanac } from '@/domain/almanac/dayAlmanac';
import { containsDay, getDayOfMonth, SUPPORTED_RANGE } from '@/domain/dates/day';

import { AppText } from '../components/AppText';
import { useFormatter } from '../i18n/LocaleProvider';
import { getDayColorToken } from '../theme/dayColor';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius } from '../theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '../theme/typography';

type Props = { almanac: DayAlmanac; isSelected: boolean; isMarked: boolean; isInMonth: boolean; onPress(): void };

export function DateCell({ almanac, isSelected, isMarked, isInMonth, onPress }: Props) {
  const { colors } = useTheme();
  const { describeDay, formatRokuyo, language } = useFormatter();
  const { day, holiday, rokuyo } = almanac;
  if (!containsDay(SUPPORTED_RANGE, day)) return <View style={styles.cell} />;

  const dayColor = isInMonth ? getDayColorToken(day, holiday !== null) : 'mutedText';
  const rokuyoColor = isInMonth && rokuyo === 'taian' ? 'accent' : 'mutedText';
  return (
    <Pressable
      role="button"
      aria-label={describeDay(almanac)}
      aria-selected={isSelected}
      testID={`picker-date-${day}`}
      onPress={onPress}
      style={({ pressed }) => [
        styles.cell,
        { borderColor: colors.paper },
        (pressed || isMarked) && { backgroundColor: colors.accentTint },
        isSelected && { backgroundColor: colors.accent },
      ]}
    >
      <AppText
        variant="label"
        weight={isInMonth ? 'semibold' : 'regular'}
        color={isSelected ? 'onAccent' : dayColor}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {getDayOfMonth(day)}
      </AppText>
      {rokuyo && (
        <AppText
          color={isSelected ? 'onAccent' : rokuyoColor}
          numberOfLines={1}
          // "Butsumetsu" fills the cell at its base size.
          maxFontSizeMultiplier={language === 'ja' ? MAX_COMPACT_FONT_SCALE : 1}
          style={styles[language]}
        >
          {formatRokuyo(rokuyo)}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    // Separates selected neighbours without a gap between the targets.
    borderWidth: 1,
    borderColor: 'transparent',
  },
  ja: { fontSize: 10, lineHeight: 13 },
  en: { fontSize: 8.5, lineHeight: 13, letterSpacing: -0.25 },
});
