import { StyleSheet, Text } from 'react-native';

import type { MonthCell } from '@/domain/pages/monthPage';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { fontFamilies } from '@/shared/theme/typography';

import type { MonthMetrics } from './monthMetrics';

const TEXT_INSET = 3;
/** Japanese holiday names up to this length shrink to fit one line. */
const MAX_FITTED_NAME_LENGTH = 6;

/** Draws each cell's rokuyo and holiday name. */
export function AlmanacLayer({ cells, metrics }: { cells: MonthCell[]; metrics: MonthMetrics }) {
  const { colors } = useTheme();
  const { language, formatRokuyo, formatHoliday } = useFormatter();
  const {
    cellWidth,
    cellHeight,
    numberHeight,
    rokuyoLineHeight,
    headerHeight,
    laneHeight,
    isRokuyoInline,
    scale,
    widthScale,
  } = metrics;
  const families = fontFamilies[language === 'ja' ? 'japanese' : 'latin'];
  const textWidth = cellWidth - TEXT_INSET;

  const rokuyoLeft = isRokuyoInline ? numberHeight + 4 : TEXT_INSET;
  const rokuyoTop = isRokuyoInline ? 0.5 : numberHeight - 0.5;
  const rokuyoStyle = isRokuyoInline
    ? { fontSize: 9 * scale, lineHeight: numberHeight }
    : // "Butsumetsu" fills the cell at this size, so romanised labels cannot follow the font scale.
      { fontSize: language === 'ja' ? 8 * scale : 8.5 * widthScale, lineHeight: rokuyoLineHeight };
  const taianStyle = { ...styles.text, ...rokuyoStyle, color: colors.accent, fontFamily: families.semibold };
  const otherRokuyoStyle = { ...styles.text, ...rokuyoStyle, color: colors.mutedText, fontFamily: families.regular };

  function renderHoliday({ holiday, day, column, row, freeLaneCount }: MonthCell) {
    if (!holiday) return null;
    const name = formatHoliday(holiday);
    const fontSize =
      language === 'ja'
        ? Math.min(9.5 * scale, (textWidth - 1) / Math.min(name.length, MAX_FITTED_NAME_LENGTH))
        : 8.5 * widthScale;
    const lineCount = Math.min(freeLaneCount, 3);
    const position = {
      left: column * cellWidth + TEXT_INSET - 1,
      top: row * cellHeight + headerHeight,
      width: textWidth + 1,
    };
    return (
      <Text
        key={day}
        numberOfLines={lineCount}
        allowFontScaling={false}
        style={[
          styles.text,
          position,
          { fontSize, lineHeight: laneHeight - 1.5, color: colors.sunday, fontFamily: families.semibold },
        ]}
      >
        {name}
      </Text>
    );
  }

  return (
    <>
      {cells.map(
        ({ rokuyo, column, row }, index) =>
          rokuyo && (
            <Text
              key={index}
              allowFontScaling={false}
              style={[
                rokuyo === 'taian' ? taianStyle : otherRokuyoStyle,
                { left: column * cellWidth + rokuyoLeft, top: row * cellHeight + rokuyoTop },
              ]}
            >
              {formatRokuyo(rokuyo)}
            </Text>
          ),
      )}
      {cells.map(renderHoliday)}
    </>
  );
}

const styles = StyleSheet.create({
  text: { position: 'absolute', includeFontPadding: false },
});
