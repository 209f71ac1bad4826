import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Icon } from '@/shared/components/Icon';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { spacing } from '@/shared/theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '@/shared/theme/typography';

type Props = { isReadOnly: boolean; disabled: boolean; onEdit(): void; onDelete(): void };

export function DetailFooter({ isReadOnly, disabled, onEdit, onDelete }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.md);
  const hasRoomForIcons = useWindowDimensions().fontScale <= MAX_COMPACT_FONT_SCALE;

  return (
    <View style={[styles.footer, { backgroundColor: colors.paper, borderColor: colors.line, paddingBottom }]}>
      {isReadOnly ? (
        <>
          <Icon name="lock" />
          <AppText variant="detail" color="mutedText" style={styles.item}>
            {t('detail.readOnly')}
          </AppText>
        </>
      ) : (
        <>
          <Button
            variant="quietDestructive"
            icon={hasRoomForIcons ? 'trash-2' : undefined}
            label={t('detail.delete')}
            testID="delete-button"
            disabled={disabled}
            onPress={onDelete}
          />
          <Button
            icon={hasRoomForIcons ? 'edit-2' : undefined}
            label={t('detail.edit')}
            testID="edit-button"
            disabled={disabled}
            style={styles.item}
            onPress={onEdit}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
  item: { flex: 1 },
});
