import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Day } from '@/domain/dates/day';
import { MAX_STAMPS_PER_DAY, type StampId } from '@/domain/stamps';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Screen } from '@/shared/components/Screen';
import { HeaderButton, ScreenHeader } from '@/shared/components/ScreenHeader';
import { useStamps, useToast } from '@/shared/state/AppContext';
import { spacing } from '@/shared/theme/tokens';

import { ChosenStamps } from './ChosenStamps';
import { StampGrid } from './StampGrid';

/** Each tap is saved at once, so every way of leaving the screen keeps the choice. */
export function StampPickerScreen({ route }: StaticScreenProps<{ day: Day }>) {
  const { day } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const stampIds = useStamps((state) => state.stampsByDay[day]) ?? [];
  const toggleStamp = useStamps((state) => state.toggleStamp);
  const showToast = useToast((state) => state.showToast);
  const hideToast = useToast((state) => state.hideToast);

  async function saveToggle(stampId: StampId) {
    hideToast();
    const result = await toggleStamp(day, stampId);
    if (result === 'limitReached') showToast({ message: t('stamps.limitReached', { maxCount: MAX_STAMPS_PER_DAY }) });
    if (result === 'failed') showToast({ message: t('stamps.saveFailed') });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('stamps.title')}
        leading={<View />}
        trailing={<HeaderButton label={t('common.done')} testID="done-button" onPress={() => navigation.goBack()} />}
      />
      <ChosenStamps day={day} stampIds={stampIds} onRemove={saveToggle} />
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}>
        <View style={styles.note}>
          <Icon name="info" size={14} />
          <AppText variant="caption" color="mutedText" style={styles.noteText}>
            {t('stamps.storageNote')}
          </AppText>
        </View>
        <StampGrid checkedIds={stampIds} onToggle={saveToggle} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
  },
  noteText: { flex: 1 },
});
