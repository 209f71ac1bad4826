import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { containsDay } from '@/domain/dates/day';
import { getPageRange } from '@/domain/pages/paging';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { SpringPressable } from '@/shared/components/SpringPressable';
import { useDevice, usePlanner, usePreferences } from '@/shared/state/AppContext';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/shared/theme/tokens';

import { usePlannerLayout } from '../plannerLayout';

export function TodayButton() {
  const { t } = useTranslation();
  const today = useDevice((state) => state.today);
  const weekStart = usePreferences((state) => state.weekStart);
  const showDate = usePlanner((state) => state.showDate);
  const isTodayVisible = usePlanner(({ view, anchorDate }) =>
    view === 'list' ? anchorDate === today : containsDay(getPageRange(view, anchorDate, weekStart), today),
  );
  return (
    <SpringPressable
      aria-label={t('planner.today')}
      testID="today-button"
      disabled={isTodayVisible}
      onPress={() => showDate(today)}
    >
      <ButtonFace label={t('planner.today')} isDisabled={isTodayVisible} />
    </SpringPressable>
  );
}

function ButtonFace({ label, isDisabled }: { label: string; isDisabled: boolean }) {
  const { colors } = useTheme();
  const { isNarrow } = usePlannerLayout();
  const color = isDisabled ? 'mutedText' : 'accent';
  return (
    <View
      style={[
        styles.face,
        { borderColor: isDisabled ? colors.inactive : colors.accent },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name="calendar" size={15} color={color} />
      <AppText variant="detail" weight="semibold" color={color} maxFontSizeMultiplier={isNarrow ? 1.05 : 1.25}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: radius.group - 1,
  },
  disabled: { opacity: 0.65 },
});
