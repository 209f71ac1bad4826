import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { STAMP_IDS, type StampId } from '@/domain/stamps';
import { MAX_CONTENT_WIDTH, spacing } from '@/shared/theme/tokens';

import { StampTile } from './StampTile';

const MAX_COLUMN_COUNT = 4;
const MIN_COLUMN_COUNT = 2;
/** The share of the screen that one column needs for the longest word of a name, at the default text size. */
const MIN_COLUMN_WIDTH = 78;

type Props = { checkedIds: StampId[]; onToggle(stampId: StampId): void };

export function StampGrid({ checkedIds, onToggle }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(Math.min(width, MAX_CONTENT_WIDTH) / (MIN_COLUMN_WIDTH * fontScale));
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.min(MAX_COLUMN_COUNT, fittingCount));
  return (
    <View style={styles.grid}>
      {STAMP_IDS.map((stampId) => (
        <View key={stampId} style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}>
          <StampTile stampId={stampId} isChecked={checkedIds.includes(stampId)} onPress={() => onToggle(stampId)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  cell: { padding: spacing.xs },
});
