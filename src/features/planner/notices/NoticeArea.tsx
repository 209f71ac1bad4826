import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { Illustration } from '@/shared/components/Illustration';
import { SpringPressable } from '@/shared/components/SpringPressable';
import { useAnnouncement } from '@/shared/components/useAnnouncement';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, shadows, spacing } from '@/shared/theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '@/shared/theme/typography';

import { usePlannerLayout } from '../plannerLayout';
import { useNotice, type Notice } from './useNotice';

type Props = { onHeightChange(height: number): void };

/** Shows one notice in the footer, beside the "+". */
export function NoticeArea({ onHeightChange }: Props) {
  const notice = useNotice();
  return notice && <NoticeCard notice={notice} onHeightChange={onHeightChange} />;
}

function NoticeCard({
  notice: { message, illustration, action, onDismiss },
  onHeightChange,
}: Props & { notice: Notice }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { paperMargin, footerInset, addButtonSize, isNarrow, fontScale } = usePlannerLayout();
  useAnnouncement(message);
  useEffect(() => () => onHeightChange(0), [onHeightChange]);

  const hasRoomForIllustration = fontScale === 1;
  const box = {
    left: paperMargin,
    right: paperMargin + addButtonSize + spacing.lg,
    bottom: footerInset,
    minHeight: addButtonSize,
  };
  return (
    <View
      role="alert"
      testID="notice"
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.card, box, { backgroundColor: colors.paper }]}
    >
      {hasRoomForIllustration && <Illustration name={illustration} width={isNarrow ? 40 : 56} />}
      <AppText variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <SpringPressable onPress={action.onPress} style={[styles.action, { backgroundColor: colors.accentTint }]}>
          <AppText
            variant="caption"
            weight="semibold"
            color="accent"
            maxFontSizeMultiplier={1.1}
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
        </SpringPressable>
      )}
      {onDismiss && (
        <IconButton icon="x" iconSize={18} color="mutedText" label={t('planner.notices.dismiss')} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingVertical: 2,
    borderRadius: radius.group,
    boxShadow: shadows.paper,
  },
  message: { flex: 1, lineHeight: 15, padding: spacing.xs },
  action: {
    minWidth: MIN_TOUCH_SIZE + spacing.sm,
    maxWidth: 84,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginRight: spacing.xs + 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
  actionLabel: { textAlign: 'center' },
});
