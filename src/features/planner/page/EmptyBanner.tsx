import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IllustrationName } from '@/shared/art/illustrations';
import { AppText } from '@/shared/components/AppText';
import { Illustration } from '@/shared/components/Illustration';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/shared/theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '@/shared/theme/typography';

import { usePlannerLayout } from '../plannerLayout';
import { PageButton } from './PageButton';

type Props = { illustration: IllustrationName; message: string; onAddEvent(): void };

/** The empty state of a page. It is a row of its own, so the dates and time slots stay visible. */
export function EmptyBanner({ illustration, message, onAddEvent }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isCompact } = usePlannerLayout();
  return (
    <View style={styles.banner}>
      <Illustration name={illustration} width={isCompact ? 68 : 100} />
      <AppText
        variant={isCompact ? 'caption' : 'detail'}
        color="mutedText"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
      <PageButton
        label={t('planner.addEvent')}
        onPress={onAddEvent}
        style={[styles.button, { backgroundColor: colors.accentTint }]}
      >
        <AppText variant="detail" weight="semibold" color="accent" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {t('planner.add')}
        </AppText>
      </PageButton>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  message: { flex: 1 },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
});
