import { useTranslation } from 'react-i18next';

import { CenteredScrollView } from '@/shared/components/CenteredScrollView';
import { EmptyState } from '@/shared/components/EmptyState';
import { useCalendars } from '@/shared/state/AppContext';
import { useAccessAction } from '@/shared/state/useWriteAccess';

/** Says why a new event has no calendar to go to. */
export function NoCalendarState() {
  const { t } = useTranslation();
  const accessAction = useAccessAction();
  const listStatus = useCalendars((state) => state.listStatus);
  const refreshCalendars = useCalendars((state) => state.refreshCalendars);
  const onPress = () => void refreshCalendars();

  return (
    <CenteredScrollView>
      {accessAction && (
        <EmptyState illustration="access-denied" message={t('common.accessDenied')} action={accessAction} />
      )}
      {listStatus === 'failed' && (
        <EmptyState
          illustration="read-error"
          message={t('common.readFailed')}
          action={{ label: t('common.retry'), onPress }}
        />
      )}
      {listStatus === 'loaded' && (
        <EmptyState
          illustration="no-calendar-selected"
          message={t('editor.noWritableCalendar')}
          action={{ label: t('editor.checkAgain'), onPress }}
        />
      )}
    </CenteredScrollView>
  );
}
