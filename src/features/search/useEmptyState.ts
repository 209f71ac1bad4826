import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { EmptyState } from '@/shared/components/EmptyState';
import { useAccessAction } from '@/shared/state/useWriteAccess';

type Conditions = {
  hasQuery: boolean;
  /** True when at least one event was read. */
  hasEntries: boolean;
  isLoading: boolean;
  hasFailed: boolean;
  hasNoCalendar: boolean;
  onRetry(): void;
  /** Absent when the period cannot grow. */
  onExtend?(): void;
};

/** Returns what the screen shows while it has no result. */
export function useEmptyState(conditions: Conditions): ComponentProps<typeof EmptyState> {
  const { hasQuery, hasEntries, isLoading, hasFailed, hasNoCalendar, onRetry, onExtend } = conditions;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accessAction = useAccessAction();
  const extendAction = onExtend && { label: t('search.extendPeriod'), onPress: onExtend };

  if (accessAction) return { illustration: 'access-denied', message: t('search.accessMissing'), action: accessAction };
  if (hasNoCalendar) {
    const action = { label: t('search.chooseCalendars'), onPress: () => navigation.navigate('Settings') };
    return { illustration: 'no-calendar-selected', message: t('common.noCalendarsSelected'), action };
  }
  if (hasFailed && !isLoading && (hasQuery || !hasEntries)) {
    const action = { label: t('common.retry'), onPress: onRetry };
    return { illustration: 'read-error', message: t(hasEntries ? 'search.incomplete' : 'common.readFailed'), action };
  }
  if (!hasQuery) return { illustration: 'empty-list', message: t('search.prompt'), action: extendAction };
  if (isLoading) return { illustration: 'no-search-result', message: t('search.loading') };
  return { illustration: 'no-search-result', message: t('search.noResult'), action: extendAction };
}
