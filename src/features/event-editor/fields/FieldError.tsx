import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FormErrors } from '@/domain/editing/validation';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { useAnnouncement } from '@/shared/components/useAnnouncement';
import { spacing } from '@/shared/theme/tokens';

export function FieldError({ error }: { error: NonNullable<FormErrors[keyof FormErrors]> }) {
  const { t } = useTranslation();
  const message = t(`editor.errors.${error}`);
  useAnnouncement(message);
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText role="alert" testID="validation-error" variant="detail" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  message: { flex: 1 },
});
