import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Illustration } from '@/shared/components/Illustration';
import { useServices } from '@/shared/state/AppContext';
import { spacing } from '@/shared/theme/tokens';

export function AppVersion() {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <View testID="app-version" style={styles.container}>
      <Illustration name="empty-day" width={112} />
      <AppText variant="label">{t('common.appName')}</AppText>
      <AppText variant="caption" color="mutedText">
        {t('settings.version', { version: device.appVersion })}
      </AppText>
      <AppText variant="caption" color="mutedText" style={styles.privacy}>
        {t('settings.privacy')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
  privacy: { textAlign: 'center' },
});
