import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';

export function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      iconSize={28}
      label={t('common.back')}
      testID="back-button"
      onPress={() => navigation.goBack()}
    />
  );
}

type HeaderButtonProps = { label: string; disabled?: boolean; testID: string; onPress(): void };

/** The screen's main action. Its label scales no further than the title beside it. */
export function HeaderButton(props: HeaderButtonProps) {
  return <Button {...props} shape="pill" maxFontScale={MAX_COMPACT_FONT_SCALE} style={styles.button} />;
}

type Props = { title: string; /** Default: the back button. */ leading?: ReactNode; trailing?: ReactNode };

export function ScreenHeader({ title, leading, trailing }: Props) {
  return (
    <View style={styles.header}>
      <View style={[styles.side, styles.leading]}>{leading ?? <BackButton />}</View>
      <AppText
        variant="heading"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  side: { flexGrow: 1, flexBasis: 0, minWidth: MIN_TOUCH_SIZE },
  leading: { alignItems: 'flex-start' },
  trailing: { alignItems: 'flex-end' },
  button: { minWidth: 72, paddingHorizontal: spacing.sm, marginRight: spacing.sm },
  title: { flexShrink: 1, textAlign: 'center' },
});
