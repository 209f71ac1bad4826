import { StyleSheet, Text } from 'react-native';

import { DAYS_PER_WEEK } from '@/domain/dates/day';
import type { MonthCell } from '@/domain/pages/monthPage';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { fontFamilies } from '@/shared/theme/typography';

import type { MonthMetrics } from './monthMetrics';

const COLUMNS = Array.from({ length: DAYS_PER_WEEK }, (_, column) => column);
const TEXT_INSET = 3;
// Android converts a line height to pixels in single precision and rounds up, which can add a pixel to every row.
const ROUNDING_TOLERANCE = 0.01;

/** Draws a column's rokuyo as one text whose line height is the cell's height: 7 native views in place of 42. */
export function RokuyoLayer({ cells, metrics }: { cells: MonthCell[]; metrics: MonthMetrics }) {
  const { colors } = useTheme();
  const { language, formatRokuyo } = useFormatter();
  const { cellWidth, cellHeight, numberHeight, rokuyoLineHeight, isRokuyoInline, scale, romanisedFontSize } = metrics;
  const families = fontFamilies[language === 'ja' ? 'japanese' : 'latin'];
  const left = isRokuyoInline ? numberHeight + 4 : TEXT_INSET;
  const centerY = isRokuyoInline ? numberHeight / 2 + 0.5 : numberHeight + rokuyoLineHeight / 2 - 0.5;
  const columnStyle = {
    ...styles.column,
    top: centerY - cellHeight / 2,
    lineHeight: cellHeight - ROUNDING_TOLERANCE,
    fontSize: language === 'ja' ? (isRokuyoInline ? 9 : 8) * scale : romanisedFontSize,
    fontFamily: families.regular,
    color: colors.mutedText,
  };
  const taianStyle = { color: colors.accent, fontFamily: families.semibold };

  return COLUMNS.map((column) => (
    <Text key={column} allowFontScaling={false} style={[columnStyle, { left: column * cellWidth + left }]}>
      {cells
        .filter((cell) => cell.column === column)
        .map(({ rokuyo, row }) =>
          rokuyo === 'taian' ? (
            <Text key={row} style={taianStyle}>{`${formatRokuyo(rokuyo)}\n`}</Text>
          ) : (
            `${rokuyo ? formatRokuyo(rokuyo) : ''}\n`
          ),
        )}
    </Text>
  ));
}

const styles = StyleSheet.create({
  column: { position: 'absolute', includeFontPadding: false },
});
