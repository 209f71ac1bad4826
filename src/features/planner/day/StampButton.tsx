import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Day } from '@/domain/dates/day';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { StampImage } from '@/shared/components/StampImage';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useStamps } from '@/shared/state/AppContext';
import { MIN_TOUCH_SIZE } from '@/shared/theme/tokens';

import { PageButton } from '../page/PageButton';
import { usePlannerLayout } from '../plannerLayout';

const MAX_STAMP_SIZE = 38;

/** Shows the day's stamps, and opens the picker. */
export function StampButton({ day }: { day: Day }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatList, formatStamp } = useFormatter();
  const { isNarrow } = usePlannerLayout();
  const stampIds = useStamps((state) => state.stampsByDay[day]) ?? [];
  const size = Math.min(MAX_STAMP_SIZE, (isNarrow ? 72 : 90) / stampIds.length);
  return (
    <PageButton
      testID="stamp-button"
      label={formatList([t('planner.stamps'), ...stampIds.map(formatStamp)])}
      onPress={() => navigation.navigate('StampPicker', { day })}
      style={styles.button}
    >
      {stampIds.length === 0 && (
        <View style={styles.prompt}>
          <Icon name="smile" size={20} color="accent" />
          <AppText weight="semibold" color="accent" allowFontScaling={false} style={styles.promptLabel}>
            {t('planner.stamps')}
          </AppText>
        </View>
      )}
      {stampIds.map((stampId) => (
        <StampImage key={stampId} stampId={stampId} size={size} />
      ))}
    </PageButton>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center' },
  promptLabel: { fontSize: 10, lineHeight: 14 },
  button: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
