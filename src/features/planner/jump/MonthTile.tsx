import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { Month } from '@/domain/dates/day';
import { AppText } from '@/shared/components/AppText';
import { SpringPressable } from '@/shared/components/SpringPressable';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { radius, spacing } from '@/shared/theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '@/shared/theme/typography';

import { usePlannerLayout } from '../plannerLayout';

type Props = { month: Month; thumbnail: number; isSelected: boolean; onPress(): void };

export function MonthTile({ month, thumbnail, isSelected, onPress }: Props) {
  const { colors } = useTheme();
  const { isCompact } = usePlannerLayout();
  const { formatMonthName, formatYearMonth } = useFormatter();
  return (
    <SpringPressable
      aria-label={formatYearMonth(month)}
      aria-selected={isSelected}
      testID={`month-tile-${month}`}
      style={styles.tile}
      onPress={onPress}
    >
      <View
        style={[
          styles.card,
          {
            backgroundColor: isSelected ? colors.accent : colors.subtle,
            borderColor: isSelected ? colors.accent : colors.subtle,
          },
        ]}
      >
        <Image
          source={thumbnail}
          alt=""
          aria-hidden
          contentPosition="bottom"
          style={[styles.thumbnail, { aspectRatio: isCompact ? 1.6 : 4 / 3 }]}
        />
        <AppText
          variant="detail"
          weight="semibold"
          color={isSelected ? 'onAccent' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={isCompact ? 1.1 : MAX_COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {formatMonthName(month)}
        </AppText>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  tile: { width: '33.33%', padding: spacing.xs },
  card: { borderWidth: 2, borderRadius: radius.control + 2, overflow: 'hidden' },
  thumbnail: { width: '100%' },
  label: { textAlign: 'center', paddingTop: 3, paddingBottom: 1 },
});
