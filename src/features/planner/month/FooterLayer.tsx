import { StyleSheet, Text } from 'react-native';

import type { MonthBar, MonthCell } from '@/domain/pages/monthPage';
import { StampImage } from '@/shared/components/StampImage';
import { useStamps } from '@/shared/state/AppContext';
import { usePalette } from '@/shared/theme/ThemeProvider';
import { fontFamilies } from '@/shared/theme/typography';

import type { MonthMetrics } from './monthMetrics';

const MAX_STAMP_SIZE = 26;
const EDGE_INSET = 2;

type Props = { cells: MonthCell[]; bars: MonthBar[]; metrics: MonthMetrics };

/** Draws each cell's "+n" and stamps. The stamps take the room that the titles leave. */
export function FooterLayer({ cells, bars, metrics }: Props) {
  const { mutedText } = usePalette();
  const stampsByDay = useStamps((state) => state.stampsByDay);
  const { cellWidth, cellHeight, headerHeight, laneHeight, footerHeight, scale } = metrics;
  const countStyle = {
    ...styles.count,
    width: cellWidth - EDGE_INSET - 1,
    fontSize: 9.5 * scale,
    lineHeight: footerHeight,
    color: mutedText,
  };

  function renderStamps({ day, row, column, holiday, hiddenCount, freeLaneCount }: MonthCell) {
    const stampIds = stampsByDay[day];
    if (!stampIds) return null;
    const usedLaneCounts = bars
      .filter((bar) => bar.row === row && bar.firstColumn <= column && column < bar.firstColumn + bar.columnCount)
      .map(({ lane }) => lane + 1);
    const freeHeight =
      cellHeight - headerHeight - Math.max(holiday ? Math.min(freeLaneCount, 2) : 0, ...usedLaneCounts) * laneHeight;
    const countWidth = hiddenCount > 0 ? `+${hiddenCount}`.length * 6 * scale : 0;
    const size = Math.min(MAX_STAMP_SIZE, freeHeight, (cellWidth - 2 * EDGE_INSET - countWidth) / stampIds.length);
    const top = (row + 1) * cellHeight - Math.min(size + EDGE_INSET, freeHeight);
    return stampIds.map((stampId, index) => (
      <StampImage
        key={stampId}
        stampId={stampId}
        size={size}
        style={{ position: 'absolute', top, left: column * cellWidth + EDGE_INSET + index * size }}
      />
    ));
  }

  return (
    <>
      {cells
        .filter(({ hiddenCount }) => hiddenCount > 0)
        .map(({ hiddenCount, row, column }, index) => (
          <Text
            key={index}
            allowFontScaling={false}
            style={[countStyle, { left: column * cellWidth, top: (row + 1) * cellHeight - footerHeight - 1 }]}
          >
            {`+${hiddenCount}`}
          </Text>
        ))}
      {cells.map(renderStamps)}
    </>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    textAlign: 'right',
    fontFamily: fontFamilies.latin.semibold,
    includeFontPadding: false,
  },
});
