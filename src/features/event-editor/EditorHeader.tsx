import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { HeaderButton, ScreenHeader } from '@/shared/components/ScreenHeader';
import { spacing } from '@/shared/theme/tokens';

type Props = { isNew: boolean; saveButton?: { disabled: boolean; onPress(): void } };

export function EditorHeader({ isNew, saveButton }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useWindowDimensions().fontScale > 1;
  const cancelProps = { label: t('common.cancel'), testID: 'cancel-button', onPress: () => navigation.goBack() };

  return (
    <ScreenHeader
      title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')}
      leading={
        hasLargeText ? (
          <IconButton {...cancelProps} icon="x" color="mutedText" />
        ) : (
          <Button {...cancelProps} variant="plain" shape="pill" style={styles.cancel} />
        )
      }
      trailing={saveButton && <HeaderButton {...saveButton} label={t('editor.save')} testID="save-button" />}
    />
  );
}

const styles = StyleSheet.create({
  cancel: { paddingHorizontal: spacing.sm },
});
