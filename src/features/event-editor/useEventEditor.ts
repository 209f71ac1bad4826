import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { EventForm } from '@/domain/editing/eventForm';
import { getFormChanges, hasChanges, toNewEvent } from '@/domain/editing/formChanges';
import { validateFields, type FormErrors } from '@/domain/editing/validation';
import { getWritableCalendars } from '@/domain/events/defaultCalendar';
import { useCalendars, useServices } from '@/shared/state/AppContext';
import { useReturnToPlanner } from '@/shared/writes/useReturnToPlanner';
import { useSingleTask } from '@/shared/writes/useSingleTask';
import { catchWriteFailure, type WriteFailure } from '@/shared/writes/writeFailure';

import type { EditorRequest } from './EditorRequest';
import { useDiscardGuard } from './useDiscardGuard';
import { useSavedNotice } from './useSavedNotice';

const NO_ERRORS: FormErrors = {};

/** `onSaveBlocked` receives no errors when a banner, not a field, explains why nothing was saved. */
export function useEventEditor(
  request: EditorRequest,
  initialForm: EventForm,
  onSaveBlocked: (errors: FormErrors) => void,
) {
  const { calendarStore } = useServices();
  const calendars = useCalendars((state) => state.calendars);
  const hasAccess = useCalendars((state) => state.permission === 'granted');
  const refreshCalendars = useCalendars((state) => state.refreshCalendars);
  const returnToPlanner = useReturnToPlanner();
  const showSavedNotice = useSavedNotice();
  const [form, updateForm] = useState(initialForm);
  const [wasSubmitted, setSubmitted] = useState(false);
  const [failure, setFailure] = useState<WriteFailure | null>(null);
  // Once the edited event has gone, saving creates a new one.
  const [isOriginalGone, setOriginalGone] = useState(false);
  // The screen still takes taps while it slides away.
  const hasClosedRef = useRef(false);
  const { isPending: isSaving, runTask } = useSingleTask();

  const changes = getFormChanges(initialForm, form);
  const discardGuard = useDiscardGuard({ isDirty: hasChanges(changes), isSaving });
  const errors = validateFields(
    request.mode === 'create' ? toNewEvent(form) : { ...changes, calendarId: form.calendarId },
    getWritableCalendars(calendars).map(({ id }) => id),
  );

  function closeEditor() {
    hasClosedRef.current = true;
    discardGuard.releaseGuard();
    returnToPlanner(form.schedule);
  }

  async function writeEvent() {
    if (request.mode === 'create' || isOriginalGone) await calendarStore.createEvent(toNewEvent(form));
    else if (hasChanges(changes)) await calendarStore.updateEvent(request.details.event, changes, request.scope);
  }

  async function submitForm() {
    if (hasClosedRef.current) return;
    Keyboard.dismiss();
    setSubmitted(true);
    if (!hasAccess) return onSaveBlocked(NO_ERRORS);
    if (Object.keys(errors).length > 0) return onSaveBlocked(errors);

    setFailure(null);
    const writeFailure = await catchWriteFailure(writeEvent());
    void refreshCalendars();
    if (writeFailure) {
      setFailure(writeFailure);
      if (writeFailure === 'notFound') setOriginalGone(true);
      return onSaveBlocked(NO_ERRORS);
    }
    showSavedNotice(form.calendarId);
    closeEditor();
  }

  return {
    form,
    updateForm,
    /** Shown after the first Save, and updated as the user corrects them. */
    errors: wasSubmitted && hasAccess ? errors : NO_ERRORS,
    failure,
    canSave: !isSaving && failure !== 'incomplete',
    saveEvent: () => runTask(submitForm),
    closeEditor,
    discardGuard,
  };
}
