import { StyleSheet, Text } from 'react-native';

import type { MonthCell } from '@/domain/pages/monthPage';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { usePalette } from '@/shared/theme/ThemeProvider';
import { getFontFamily } from '@/shared/theme/typography';

import type { MonthMetrics } from './monthMetrics';

const TEXT_INSET = 2;
const MAX_LINE_COUNT = 3;
/** Japanese names up to this length shrink to fit one line. */
const MAX_FITTED_NAME_LENGTH = 6;

/** Draws each holiday's name in the lanes above the cell's first event. */
export function HolidayLayer({ cells, metrics }: { cells: MonthCell[]; metrics: MonthMetrics }) {
  const { sunday: color } = usePalette();
  const { language, formatHoliday } = useFormatter();
  const { cellWidth, cellHeight, headerHeight, laneHeight, scale, romanisedFontSize } = metrics;
  const width = cellWidth - TEXT_INSET;

  return cells.map(({ holiday, day, column, row, freeLaneCount }) => {
    if (!holiday) return null;
    const name = formatHoliday(holiday);
    const fontSize =
      language === 'ja'
        ? Math.min(9.5 * scale, (width - 2) / Math.min(name.length, MAX_FITTED_NAME_LENGTH))
        : romanisedFontSize;
    const box = { left: column * cellWidth + TEXT_INSET, top: row * cellHeight + headerHeight, width };
    return (
      <Text
        key={day}
        numberOfLines={Math.min(freeLaneCount, MAX_LINE_COUNT)}
        allowFontScaling={false}
        style={[
          styles.name,
          box,
          { color, fontSize, lineHeight: laneHeight - 1.5, fontFamily: getFontFamily(name, 'semibold') },
        ]}
      >
        {name}
      </Text>
    );
  });
}

const styles = StyleSheet.create({
  name: { position: 'absolute', includeFontPadding: false },
});
