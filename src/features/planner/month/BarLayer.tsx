import { StyleSheet, Text } from 'react-native';

import type { MonthBar } from '@/domain/pages/monthPage';
import { truncateToEms } from '@/domain/text/characters';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useCalendarColors } from '@/shared/state/useCalendarColors';
import { containsJapanese, fontFamilies } from '@/shared/theme/typography';

import { getBarBox } from '../page/barStyle';
import type { MonthMetrics } from './monthMetrics';

const LANE_GAP = 1;
const TEXT_INSET = 2.5;

/** Draws each event's title as one text with a background. */
export function BarLayer({ bars, metrics }: { bars: MonthBar[]; metrics: MonthMetrics }) {
  const { formatEventTitle } = useFormatter();
  const getCalendarColors = useCalendarColors();
  const { cellWidth, cellHeight, headerHeight, laneHeight, scale } = metrics;
  const height = laneHeight - LANE_GAP;
  const sizeStyle = { ...styles.bar, height, lineHeight: height };
  const japaneseStyle = {
    ...sizeStyle,
    fontFamily: fontFamilies.japanese.semibold,
    fontSize: Math.min(10.5 * scale, height - 2),
  };
  const latinStyle = { ...sizeStyle, fontFamily: fontFamilies.latin.semibold, fontSize: 9.5 * scale };

  return bars.map((bar, index) => {
    const { event, title, firstDay, lastDay } = bar.indexedEvent;
    const box = getBarBox(bar, cellWidth);
    const fullText = formatEventTitle(title);
    const isJapanese = containsJapanese(fullText);
    // An ellipsis would take the room of one of a cell's four kanji, so Japanese is cut without one.
    const text = isJapanese ? truncateToEms(fullText, (box.width - TEXT_INSET) / japaneseStyle.fontSize) : fullText;
    const { fill, onFill, tint, onTint } = getCalendarColors(event.calendarId);
    const isFilled = event.schedule.allDay || firstDay !== lastDay;
    const top = bar.row * cellHeight + headerHeight + bar.lane * laneHeight;
    return (
      <Text
        key={index}
        numberOfLines={1}
        allowFontScaling={false}
        style={[
          isJapanese ? japaneseStyle : latinStyle,
          box,
          { top, backgroundColor: isFilled ? fill : tint, color: isFilled ? onFill : onTint },
        ]}
      >
        {text}
      </Text>
    );
  });
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', paddingLeft: TEXT_INSET, overflow: 'hidden', includeFontPadding: false },
});
