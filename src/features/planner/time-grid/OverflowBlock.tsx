import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Day } from '@/domain/dates/day';
import type { OverflowBlock as OverflowBlockModel } from '@/domain/pages/blockLayout';
import { AppText } from '@/shared/components/AppText';
import { usePlanner } from '@/shared/state/AppContext';
import { usePalette } from '@/shared/theme/ThemeProvider';
import { radius, spacing } from '@/shared/theme/tokens';

import { PageButton } from '../page/PageButton';
import { getBlockBox, type GridMetrics } from './gridMetrics';

type Props = { day: Day; block: OverflowBlockModel; dayIndex: number; metrics: GridMetrics };

/** Counts the events that have no column, and opens the view that has room for them. */
export function OverflowBlock({ day, block, dayIndex, metrics }: Props) {
  const { t } = useTranslation();
  const { subtle } = usePalette();
  const openDate = usePlanner((state) => state.openDate);
  const isWeek = metrics.variant === 'week';
  return (
    <PageButton
      label={t('planner.hiddenEvents', { eventCount: block.hiddenCount })}
      onPress={() => openDate(isWeek ? 'day' : 'list', day)}
      style={[styles.block, getBlockBox(block, dayIndex, metrics), { backgroundColor: subtle }]}
    >
      <AppText
        variant="detail"
        weight="semibold"
        color="mutedText"
        allowFontScaling={false}
        style={isWeek && styles.weekCount}
      >
        {`+${block.hiddenCount}`}
      </AppText>
    </PageButton>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    alignItems: 'center',
    overflow: 'hidden',
    paddingTop: spacing.xs / 2,
    borderRadius: radius.mark,
  },
  weekCount: { fontSize: 8.5, lineHeight: 12, textAlign: 'center' },
});
