import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { MAX_CONTENT_WIDTH, spacing } from '@/shared/theme/tokens';

import { PageControls } from './PageControls';
import { TipsPage } from './TipsPage';
import { GUIDE_TOPICS, TopicPage } from './TopicPage';
import { useContactMail } from './useContactMail';
import { useGuidePager } from './useGuidePager';

const PAGE_IDS = [...GUIDE_TOPICS, 'tips'] as const;

export function GuideScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const pageWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const { scrollViewRef, pageIndex, showPage, followScroll, cancelPendingScroll } = useGuidePager(pageWidth);
  const openContactMail = useContactMail();

  return (
    <Screen>
      <ScreenHeader title={t('guide.title')} />
      <ScrollView
        ref={scrollViewRef}
        testID="guide-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={followScroll}
        onScrollBeginDrag={cancelPendingScroll}
      >
        {PAGE_IDS.map((pageId, index) => (
          <View key={pageId} aria-hidden={index !== pageIndex} style={[styles.page, { width: pageWidth }]}>
            {pageId === 'tips' ? <TipsPage /> : <TopicPage topic={pageId} />}
          </View>
        ))}
      </ScrollView>
      <View style={[styles.footer, { borderColor: colors.line, paddingBottom: insets.bottom + spacing.md }]}>
        <PageControls pageIndex={pageIndex} pageCount={PAGE_IDS.length} onChange={showPage} />
        <Button
          testID="contact-button"
          variant="secondary"
          icon="mail"
          label={t('guide.contact.button')}
          onPress={() => void openContactMail()}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { height: '100%' },
  footer: { borderTopWidth: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
