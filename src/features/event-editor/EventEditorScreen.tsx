import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '@/shared/components/Screen';

import { EditorForm } from './EditorForm';
import { EditorHeader } from './EditorHeader';
import type { EditorRequest } from './EditorRequest';
import { NoCalendarState } from './NoCalendarState';
import { useInitialForm } from './useInitialForm';

export function EventEditorScreen({ route: { params: request } }: StaticScreenProps<EditorRequest>) {
  const initialForm = useInitialForm(request);
  if (initialForm) return <EditorForm request={request} initialForm={initialForm} />;
  return (
    <Screen>
      <EditorHeader isNew />
      <NoCalendarState />
    </Screen>
  );
}
