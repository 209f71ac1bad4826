import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { HeadingRow, SearchRow } from '@/domain/search/searchRows';
import { AppText } from '@/shared/components/AppText';
import { spacing } from '@/shared/theme/tokens';

import { ResultItem } from './ResultItem';

type Props = { rows: SearchRow[]; words: string[]; header: ReactElement | null };

export function ResultList({ rows, words, header }: Props) {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<SearchRow>>(null);
  const normalizedQuery = words.join(' ');

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [normalizedQuery]);

  return (
    <FlashList
      ref={listRef}
      testID="search-results"
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item, index }) =>
        item.type === 'heading' ? (
          <SectionHeading row={item} isFirst={index === 0} />
        ) : (
          <ResultItem row={item} words={words} />
        )
      }
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
    />
  );
}

function SectionHeading({ row: { section, resultCount }, isFirst }: { row: HeadingRow; isFirst: boolean }) {
  const { t } = useTranslation();
  return (
    <View accessible role="heading" style={[styles.heading, !isFirst && styles.laterHeading]}>
      <AppText variant="label">{t(`search.sections.${section}`)}</AppText>
      <AppText variant="detail" color="mutedText">
        {t('search.sectionCount', { resultCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.sm,
  },
  laterHeading: { paddingTop: spacing.xl },
});
