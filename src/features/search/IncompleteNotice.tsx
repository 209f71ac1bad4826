import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, MAX_FONT_SCALE } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Illustration } from '@/shared/components/Illustration';
import { spacing } from '@/shared/theme/tokens';

/** In units of the font scale. Where the message would be narrower, the button wraps below it. */
const MIN_MESSAGE_WIDTH = 100;

/** Stands above results that a failed read has left incomplete. */
export function IncompleteNotice({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <View role="alert" style={styles.notice}>
      <Illustration name="read-error" width={56} />
      <AppText
        variant="caption"
        style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }]}
      >
        {t('search.incomplete')}
      </AppText>
      <Button variant="secondary" shape="pill" label={t('common.retry')} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  message: { flexGrow: 1, flexShrink: 1 },
});
