import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { getDayAlmanac } from '@/domain/almanac/dayAlmanac';
import type { Day } from '@/domain/dates/day';
import { MAX_STAMPS_PER_DAY, type StampId } from '@/domain/stamps';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { SpringPressable } from '@/shared/components/SpringPressable';
import { StampImage } from '@/shared/components/StampImage';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useAlmanacOptions } from '@/shared/state/useAlmanacOptions';
import { getDayColorToken } from '@/shared/theme/dayColor';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { radius, spacing } from '@/shared/theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '@/shared/theme/typography';

const SLOT_SIZE = 50;
const ENTER_DURATION_MS = 180;

type Props = { day: Day; stampIds: StampId[]; onRemove(stampId: StampId): void };

/** The date, with a slot for each stamp that it can hold. */
export function ChosenStamps({ day, stampIds, onRemove }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatFullDate, formatLongWeekday, formatMonthDay, formatStamp } = useFormatter();
  const { holiday } = getDayAlmanac(day, useAlmanacOptions());
  const freeSlotCount = Math.max(0, MAX_STAMPS_PER_DAY - stampIds.length);
  const textProps = { maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

  return (
    <View style={[styles.card, { backgroundColor: colors.paper, borderColor: colors.line }]}>
      <View style={styles.row}>
        <View accessible aria-label={formatFullDate(day)} style={styles.date}>
          <AppText {...textProps} variant="title" color={getDayColorToken(day, holiday !== null)}>
            {formatMonthDay(day)}
          </AppText>
          <AppText {...textProps} variant="detail" color="mutedText">
            {formatLongWeekday(day)}
          </AppText>
        </View>
        <View style={styles.slots}>
          {stampIds.map((stampId) => (
            <Animated.View key={stampId} entering={ZoomIn.duration(ENTER_DURATION_MS)}>
              <SpringPressable
                aria-label={t('stamps.remove', { name: formatStamp(stampId) })}
                onPress={() => onRemove(stampId)}
              >
                <StampImage stampId={stampId} size={SLOT_SIZE} />
                <View style={[styles.removeBadge, { backgroundColor: colors.line }]}>
                  <Icon name="x" size={12} color="text" />
                </View>
              </SpringPressable>
            </Animated.View>
          ))}
          {Array.from({ length: freeSlotCount }, (_, index) => (
            <View key={index} style={[styles.freeSlot, { borderColor: colors.inactive }]} />
          ))}
        </View>
      </View>
      <AppText {...textProps} variant="caption" color={freeSlotCount === 0 ? 'accent' : 'mutedText'} aria-live="polite">
        {t(freeSlotCount === 0 ? 'stamps.fullHint' : 'stamps.hint', { maxCount: MAX_STAMPS_PER_DAY })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 6,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingLeft: spacing.lg,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  date: { flex: 1 },
  slots: { flexDirection: 'row', gap: 6 },
  freeSlot: {
    width: SLOT_SIZE,
    height: SLOT_SIZE,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: SLOT_SIZE / 2,
  },
  removeBadge: { position: 'absolute', top: -3, right: -3, padding: 2.5, borderRadius: radius.pill },
});
