import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WriteScope } from '@/domain/events/eventChanges';
import type { EventDetails } from '@/services/calendar/CalendarStore';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { ErrorBanner } from '@/shared/components/ErrorBanner';
import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { SelectionMark } from '@/shared/components/SelectionMark';
import { Sheet } from '@/shared/components/Sheet';
import { SheetBody } from '@/shared/components/SheetBody';
import { useCalendars, useServices, useToast } from '@/shared/state/AppContext';
import { useAccessAction } from '@/shared/state/useWriteAccess';
import { useReturnToPlanner } from '@/shared/writes/useReturnToPlanner';
import { useSingleTask } from '@/shared/writes/useSingleTask';
import { catchWriteFailure, type WriteFailure } from '@/shared/writes/writeFailure';

import { hasScopeChoice, SCOPES } from './scopes';
import { SystemAppPrompt } from './SystemAppPrompt';

export function DeleteSheet({
  details: { event, deleteSupport },
  onClose,
}: {
  details: EventDetails;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { calendarStore } = useServices();
  const refreshCalendars = useCalendars((state) => state.refreshCalendars);
  const showToast = useToast((state) => state.showToast);
  const accessAction = useAccessAction();
  const returnToPlanner = useReturnToPlanner();
  const { isPending, runTask } = useSingleTask();
  const [scope, setScope] = useState<WriteScope>('thisEvent');
  const [failure, setFailure] = useState<WriteFailure | null>(null);
  const canChooseScope = hasScopeChoice(deleteSupport) && failure !== 'incomplete';

  async function deleteEvent() {
    setFailure(null);
    const writeFailure = await catchWriteFailure(calendarStore.deleteEvent(event, scope));
    void refreshCalendars();
    // After the reload, the screen behind says that the event has gone.
    if (writeFailure === 'notFound') return onClose();
    if (writeFailure) return setFailure(writeFailure);
    onClose();
    navigation.goBack();
    showToast({ message: t('detail.deletion.done') });
  }

  function selectScope(selectedScope: WriteScope) {
    setScope(selectedScope);
    setFailure(null);
  }

  function checkCalendar() {
    onClose();
    returnToPlanner(event.schedule);
  }

  function closeUnlessDeleting() {
    if (!isPending) onClose();
  }

  function renderAction() {
    if (accessAction) return <ErrorBanner message={t('common.accessDenied')} action={accessAction} />;
    if (failure === 'incomplete') {
      const action = { label: t('detail.checkCalendar'), onPress: checkCalendar };
      return <ErrorBanner message={t('detail.deletion.incomplete')} action={action} />;
    }
    if (failure === 'systemApp' || deleteSupport[scope] === 'systemApp') {
      return <SystemAppPrompt event={event} onDone={onClose} />;
    }
    return (
      <>
        <AppText color="mutedText">{t('detail.deletion.warning')}</AppText>
        {failure && <ErrorBanner message={t('detail.deletion.failed')} />}
        <Button
          variant="destructive"
          label={t(failure ? 'common.retry' : 'detail.delete')}
          testID="confirm-button"
          disabled={isPending}
          onPress={() => runTask(deleteEvent)}
        />
      </>
    );
  }

  return (
    <Sheet
      title={t(canChooseScope ? 'detail.deletion.recurringTitle' : 'detail.deletion.title')}
      onClose={closeUnlessDeleting}
    >
      <SheetBody>
        {canChooseScope && (
          <RowGroup>
            {SCOPES.map((choice) => (
              <Row
                key={choice}
                role="radio"
                aria-checked={choice === scope}
                testID={`scope-${choice}`}
                label={t(`detail.scopes.${choice}`)}
                leading={<SelectionMark shape="radio" isChecked={choice === scope} />}
                disabled={isPending}
                onPress={() => selectScope(choice)}
              />
            ))}
          </RowGroup>
        )}
        {renderAction()}
        <Button variant="secondary" label={t('common.cancel')} onPress={closeUnlessDeleting} />
      </SheetBody>
    </Sheet>
  );
}
