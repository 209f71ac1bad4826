import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Illustration } from '@/shared/components/Illustration';
import { COMPACT_HEIGHT, spacing } from '@/shared/theme/tokens';

export const GUIDE_TOPICS = ['swipe', 'views', 'today', 'calendars', 'holidays', 'sync-window'] as const;

const ART_WIDTHS = { regular: 330, compact: 236 };

export function TopicPage({ topic }: { topic: (typeof GUIDE_TOPICS)[number] }) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const size = height < COMPACT_HEIGHT ? 'compact' : 'regular';
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, styles[size]]}>
      <Illustration name={`guide-${topic}`} width={ART_WIDTHS[size] / Math.max(fontScale, 1)} />
      <AppText variant={size === 'compact' ? 'title' : 'headline'} role="heading" style={styles.title}>
        {t(`guide.pages.${topic}.title`)}
      </AppText>
      <AppText variant={size === 'compact' ? 'detail' : 'body'} color="mutedText" style={styles.body}>
        {t(`guide.pages.${topic}.body`)}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingHorizontal: spacing.xxl, paddingBottom: spacing.sm },
  regular: { gap: spacing.lg, paddingTop: 64 },
  compact: { gap: spacing.sm, paddingTop: spacing.sm },
  title: { marginTop: spacing.md, textAlign: 'center' },
  body: { textAlign: 'center' },
});
