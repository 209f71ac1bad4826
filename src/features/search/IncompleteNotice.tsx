import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Illustration } from '@/shared/components/Illustration';
import { spacing } from '@/shared/theme/tokens';

/** Stands above results that a failed read has left incomplete. */
export function IncompleteNotice({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <View role="alert" style={styles.notice}>
      <Illustration name="read-error" width={56} />
      <AppText variant="caption" style={styles.message}>
        {t('search.incomplete')}
      </AppText>
      <Button variant="secondary" shape="pill" label={t('common.retry')} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  message: { flex: 1 },
});
