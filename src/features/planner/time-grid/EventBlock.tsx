import { StyleSheet, Text } from 'react-native';

import type { Day } from '@/domain/dates/day';
import type { CalendarEvent } from '@/domain/events/calendarEvent';
import type { EventBlock as EventBlockModel } from '@/domain/pages/blockLayout';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import type { EventColors } from '@/shared/theme/eventColors';
import { containsJapanese, getFontFamily } from '@/shared/theme/typography';

import { PageButton } from '../page/PageButton';
import { getBlockBox, type GridMetrics } from './gridMetrics';

const TEXT_SIZES = {
  day: { title: 14, titleLine: 19, detail: 11.5, detailLine: 16, verticalPadding: 2.5 },
  week: { title: 10, titleLine: 12.5, detail: 0, detailLine: 0, verticalPadding: 2 },
};

const NARROW_BLOCK_WIDTH = 42;
const NARROW_TITLE_SIZE = 8.5;

/** Below this width a block narrows its stripe to leave room for the title. */
const MIN_STRIPED_WIDTH = 26;

type Props = {
  day: Day;
  block: EventBlockModel;
  dayIndex: number;
  metrics: GridMetrics;
  colors: EventColors;
  onPress(event: CalendarEvent): void;
};

export function EventBlock({ day, block, dayIndex, metrics, colors, onPress }: Props) {
  const { formatEventTitle, formatTimeRange, formatShortDate, formatList } = useFormatter();
  const { variant, fontScale } = metrics;
  const { event } = block.indexedEvent;
  const { stripe, tint, onTint } = colors;
  const box = getBlockBox(block, dayIndex, metrics);
  const sizes = TEXT_SIZES[variant];

  const title = formatEventTitle(block.indexedEvent.title);
  const detail = [formatTimeRange(block.schedule), event.location?.split('\n')[0]].filter(Boolean).join(' · ');
  // Only whole lines are drawn, so the block's edge never cuts a glyph.
  const textHeight = (box.height - 2 * sizes.verticalPadding) / fontScale;
  const showsDetail = variant === 'day' && textHeight >= sizes.titleLine + sizes.detailLine;
  const fittedLineCount = Math.max(
    1,
    Math.floor((textHeight - (showsDetail ? sizes.detailLine : 0)) / sizes.titleLine),
  );
  // A Latin word that is too long for a full-width block ends in an ellipsis instead of breaking across lines.
  const keepsWordsWhole = !containsJapanese(title) && block.columnSpan === block.columnCount;
  const titleLineCount = keepsWordsWhole ? Math.min(fittedLineCount, title.split(' ').length) : fittedLineCount;
  const titleSize = variant === 'week' && box.width < NARROW_BLOCK_WIDTH ? NARROW_TITLE_SIZE : sizes.title;
  const getTextStyle = (text: string, size: number, line: number, weight: 'regular' | 'semibold') => ({
    color: onTint,
    fontFamily: getFontFamily(text, weight),
    fontSize: size * fontScale,
    lineHeight: line * fontScale,
    includeFontPadding: false,
  });

  return (
    <PageButton
      testID={`event-${event.id}`}
      label={formatList([title, variant === 'week' && formatShortDate(day), detail])}
      onPress={() => onPress(event)}
      style={[
        styles[variant],
        box,
        {
          backgroundColor: tint,
          borderLeftColor: stripe,
          paddingTop: sizes.verticalPadding + (showsDetail && textHeight > 44 ? 2 : 0),
        },
        box.width < MIN_STRIPED_WIDTH && styles.narrow,
      ]}
    >
      <Text
        numberOfLines={titleLineCount}
        allowFontScaling={false}
        style={getTextStyle(title, titleSize, sizes.titleLine, 'semibold')}
      >
        {title}
      </Text>
      {showsDetail && (
        <Text
          numberOfLines={1}
          allowFontScaling={false}
          style={getTextStyle(detail, sizes.detail, sizes.detailLine, 'regular')}
        >
          {detail}
        </Text>
      )}
    </PageButton>
  );
}

const styles = StyleSheet.create({
  day: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: 8,
    borderLeftWidth: 3.5,
    paddingLeft: 8,
    paddingRight: 4,
  },
  week: { position: 'absolute', overflow: 'hidden', borderRadius: 5, borderLeftWidth: 2.5, paddingLeft: 2 },
  narrow: { borderLeftWidth: 1.5, paddingLeft: 0.5 },
});
