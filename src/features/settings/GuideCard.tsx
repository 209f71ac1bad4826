import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Illustration } from '@/shared/components/Illustration';
import { SpringPressable } from '@/shared/components/SpringPressable';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { radius, spacing } from '@/shared/theme/tokens';

const ART_WIDTH_RATIO = 0.29;
const MAX_ART_WIDTH = 120;

export function GuideCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatList } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const navigation = useNavigation();
  return (
    <SpringPressable
      testID="guide-button"
      aria-label={formatList([t('guide.title'), t('settings.guideCaption')])}
      onPress={() => navigation.navigate('Guide')}
      style={[styles.card, { backgroundColor: colors.accentTint }]}
    >
      <Illustration name="empty-list" width={Math.min((width * ART_WIDTH_RATIO) / fontScale, MAX_ART_WIDTH)} />
      <View style={styles.texts}>
        <AppText variant="heading" color="accent">
          {t('guide.title')}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {t('settings.guideCaption')}
        </AppText>
      </View>
      <Icon name="chevron-right" size={18} color="accent" />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radius.card,
  },
  texts: { flex: 1, gap: 2 },
});
