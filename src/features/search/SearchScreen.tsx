import type { StaticScreenProps } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getMonth } from '@/domain/dates/day';
import { parseQuery } from '@/domain/search/normalizeSearchText';
import { findMatches } from '@/domain/search/searchEntries';
import { getSearchPeriod } from '@/domain/search/searchPeriod';
import { buildSearchRows } from '@/domain/search/searchRows';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { useCalendars, useDevice } from '@/shared/state/AppContext';
import { getVisibleCalendarIds } from '@/shared/state/calendarsStore';

import { IncompleteNotice } from './IncompleteNotice';
import { PeriodBar } from './PeriodBar';
import { ResultList } from './ResultList';
import { SearchField } from './SearchField';
import { useDelayedAnnouncement } from './useDelayedAnnouncement';
import { useEmptyState } from './useEmptyState';
import { useSearchEntries } from './useSearchEntries';

export function SearchScreen(_props: StaticScreenProps<undefined>) {
  const insets = useSafeAreaInsets();
  const canSearch = useCalendars((state) => getVisibleCalendarIds(state).length > 0);
  const [query, setQuery] = useState('');
  // A keystroke renders the field first, and the next keystroke interrupts the rendering of the results.
  const deferredQuery = useDeferredValue(query);

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={insets.top} style={styles.content}>
        <SearchField hasText={query !== ''} shouldAutoFocus={canSearch} onChangeText={setQuery} />
        <SearchResults query={deferredQuery} canSearch={canSearch} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

function SearchResults({ query, canSearch }: { query: string; canSearch: boolean }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const today = useDevice((state) => state.today);
  const refreshCalendars = useCalendars((state) => state.refreshCalendars);
  // Fixed while the screen is open, so that the ranges that were read stay valid after midnight.
  const [currentMonth] = useState(getMonth(today));
  const [period, setPeriod] = useState(() => getSearchPeriod(currentMonth, 1));
  const { entries, ...status } = useSearchEntries(period.readRanges);

  const words = parseQuery(query);
  const matches = findMatches(entries, words);
  const hasQuery = words.length > 0;
  const hasMatches = matches.length > 0;
  const { extendedYearCount } = period;
  const onExtend =
    extendedYearCount === null ? undefined : () => setPeriod(getSearchPeriod(currentMonth, extendedYearCount));
  const onRetry = () => void refreshCalendars();
  const emptyState = useEmptyState({ ...status, hasQuery, hasEntries: entries.length > 0, onRetry, onExtend });

  const resultMessage = status.hasFailed
    ? t('search.incomplete')
    : t('search.resultCount', { resultCount: matches.length });
  const isSettled = !status.isLoading && (hasQuery || status.hasFailed);
  useDelayedAnnouncement(isSettled ? (hasMatches ? resultMessage : emptyState.message) : null);

  return (
    <>
      {canSearch && (
        <PeriodBar period={period} isLoading={status.isLoading} onExtend={hasMatches ? onExtend : undefined} />
      )}
      {hasMatches ? (
        <ResultList
          rows={buildSearchRows(matches, today)}
          words={words}
          header={status.hasFailed ? <IncompleteNotice onRetry={onRetry} /> : null}
        />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        >
          <EmptyState {...emptyState} />
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
