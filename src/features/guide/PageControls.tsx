import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconButton } from '@/shared/components/IconButton';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { radius, spacing } from '@/shared/theme/tokens';

type Props = { pageIndex: number; pageCount: number; onChange(pageIndex: number): void };

export function PageControls({ pageIndex, pageCount, onChange }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isFirstPage = pageIndex <= 0;
  const isLastPage = pageIndex >= pageCount - 1;
  const describePage = (index: number) => t('guide.pageNumber', { pageNumber: index + 1, pageCount });

  function turnPage(index: number) {
    onChange(index);
    AccessibilityInfo.announceForAccessibility(describePage(index));
  }

  return (
    <View style={styles.controls}>
      <IconButton
        testID="guide-previous-button"
        icon="arrow-left"
        label={t('guide.previousPage')}
        disabled={isFirstPage}
        onPress={() => turnPage(pageIndex - 1)}
        style={[styles.button, { backgroundColor: isFirstPage ? colors.subtle : colors.accentTint }]}
      />
      <View accessible role="img" aria-label={describePage(pageIndex)} style={styles.dots}>
        {Array.from({ length: pageCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              index === pageIndex && styles.currentDot,
              { backgroundColor: index === pageIndex ? colors.accent : colors.inactive },
            ]}
          />
        ))}
      </View>
      <IconButton
        testID="guide-next-button"
        icon="arrow-right"
        color="onAccent"
        label={t('guide.nextPage')}
        disabled={isLastPage}
        onPress={() => turnPage(pageIndex + 1)}
        style={[styles.button, { backgroundColor: isLastPage ? colors.subtle : colors.accent }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  button: { width: 64, height: 48 },
  dots: { flexDirection: 'row', gap: 6, paddingVertical: spacing.md },
  dot: { width: 7, height: 7, borderRadius: radius.pill },
  currentDot: { width: 20 },
});
