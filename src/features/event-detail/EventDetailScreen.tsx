import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { CalendarEvent } from '@/domain/events/calendarEvent';
import { getDefaultCalendar } from '@/domain/events/defaultCalendar';
import type { DeviceCalendar } from '@/domain/events/deviceCalendar';
import type { WriteScope } from '@/domain/events/eventChanges';
import type { EventDetails } from '@/services/calendar/CalendarStore';
import { Button } from '@/shared/components/Button';
import { CenteredScrollView } from '@/shared/components/CenteredScrollView';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorBanner } from '@/shared/components/ErrorBanner';
import { useCalendars, usePreferences } from '@/shared/state/AppContext';
import { useAccessAction } from '@/shared/state/useWriteAccess';
import { spacing } from '@/shared/theme/tokens';

import { EventFields } from './content/EventFields';
import { EventHeading } from './content/EventHeading';
import { DetailFooter } from './DetailFooter';
import { ScenicScreen } from './ScenicScreen';
import { CopySheet } from './sheets/CopySheet';
import { DeleteSheet } from './sheets/DeleteSheet';
import { EditScopeSheet } from './sheets/EditScopeSheet';
import { hasScopeChoice } from './sheets/scopes';
import { useEventDetails } from './useEventDetails';

/** A sheet keeps the details that it opened with, so that a reload cannot close it in the middle of a write. */
type OpenSheet = { details: EventDetails } & ({ kind: 'edit' | 'delete' } | { kind: 'copy'; calendar: DeviceCalendar });

export function EventDetailScreen({ route }: StaticScreenProps<{ event: CalendarEvent }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accessAction = useAccessAction();
  const calendars = useCalendars((state) => state.calendars);
  const refreshCalendars = useCalendars((state) => state.refreshCalendars);
  const defaultCalendarId = usePreferences((state) => state.defaultCalendarId);
  const detailsState = useEventDetails(route.params.event);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const details = detailsState.status === 'loaded' ? detailsState.details : null;
  const event = details?.event ?? route.params.event;
  const calendar = calendars.find(({ id }) => id === event.calendarId);
  const isReadOnly = calendar?.allowsModifications === false || details?.editSupport.thisEvent === 'notApplicable';
  const copyCalendar = getDefaultCalendar(calendars, isReadOnly ? defaultCalendarId : event.calendarId);
  const closeSheet = () => setSheet(null);

  function openEditor(editedDetails: EventDetails, scope: WriteScope) {
    closeSheet();
    navigation.navigate('EventEditor', { mode: 'edit', details: editedDetails, scope });
  }

  function startEditing() {
    if (!details) return;
    const { editSupport } = details;
    if (hasScopeChoice(editSupport) || editSupport.thisEvent === 'systemApp') setSheet({ kind: 'edit', details });
    else openEditor(details, 'thisEvent');
  }

  function renderContent() {
    if (accessAction || detailsState.status === 'missing') {
      return (
        <CenteredScrollView>
          <EmptyState
            illustration={accessAction ? 'access-denied' : 'no-search-result'}
            message={t(accessAction ? 'common.accessDenied' : 'detail.missing')}
            action={accessAction ?? { label: t('common.close'), onPress: () => navigation.goBack() }}
          />
        </CenteredScrollView>
      );
    }
    return (
      <>
        <ScrollView contentContainerStyle={styles.content}>
          {detailsState.status === 'failed' && (
            <ErrorBanner
              message={t('common.readFailed')}
              action={{ label: t('common.retry'), onPress: () => void refreshCalendars() }}
            />
          )}
          <EventHeading event={event} />
          {copyCalendar && (
            <Button
              variant="secondary"
              shape="pill"
              icon="copy"
              label={t('detail.copy.title')}
              testID="copy-button"
              disabled={!details}
              onPress={() => details && setSheet({ kind: 'copy', details, calendar: copyCalendar })}
            />
          )}
          <EventFields event={event} details={details} calendar={calendar} />
        </ScrollView>
        <DetailFooter
          isReadOnly={isReadOnly}
          disabled={!details}
          onEdit={startEditing}
          onDelete={() => details && setSheet({ kind: 'delete', details })}
        />
      </>
    );
  }

  return (
    <ScenicScreen>
      {renderContent()}
      {sheet?.kind === 'edit' && (
        <EditScopeSheet
          details={sheet.details}
          onSelect={(scope) => openEditor(sheet.details, scope)}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'delete' && <DeleteSheet details={sheet.details} onClose={closeSheet} />}
      {sheet?.kind === 'copy' && <CopySheet details={sheet.details} calendar={sheet.calendar} onClose={closeSheet} />}
    </ScenicScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
});
