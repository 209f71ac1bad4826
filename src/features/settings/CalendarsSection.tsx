import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { groupCalendarsByAccount } from '@/domain/events/calendarAccounts';
import { EmptyState } from '@/shared/components/EmptyState';
import { RowGroup } from '@/shared/components/RowGroup';
import { useCalendars } from '@/shared/state/AppContext';
import { useAccessAction } from '@/shared/state/useWriteAccess';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { spacing } from '@/shared/theme/tokens';

import { CalendarAccountRows } from './CalendarAccountRows';

export function CalendarsSection() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const accessAction = useAccessAction();
  const calendars = useCalendars((state) => state.calendars);
  const listStatus = useCalendars((state) => state.listStatus);
  const refreshCalendars = useCalendars((state) => state.refreshCalendars);
  const reloadList = () => void refreshCalendars();

  function renderStatus() {
    if (accessAction) {
      return (
        <EmptyState illustration="access-denied" message={t('settings.calendars.noAccess')} action={accessAction} />
      );
    }
    if (listStatus === 'loading') {
      return (
        <ActivityIndicator color={colors.accent} aria-label={t('settings.calendars.loading')} style={styles.spinner} />
      );
    }
    if (listStatus === 'failed') {
      const action = { label: t('common.retry'), onPress: reloadList };
      return <EmptyState illustration="read-error" message={t('common.readFailed')} action={action} />;
    }
    if (calendars.length === 0) {
      const action = { label: t('settings.calendars.reload'), onPress: reloadList };
      return <EmptyState illustration="no-search-result" message={t('settings.calendars.empty')} action={action} />;
    }
    return null;
  }

  return (
    <RowGroup title={t('settings.calendars.title')}>
      {renderStatus()}
      {groupCalendarsByAccount(calendars).map((account) => (
        <CalendarAccountRows key={account.source} account={account} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.xxxl },
});
