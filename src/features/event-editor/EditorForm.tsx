import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { EventForm } from '@/domain/editing/eventForm';
import { Screen } from '@/shared/components/Screen';
import { MIN_DATE_PICKER_WIDTH } from '@/shared/date-picker/DatePicker';
import { spacing } from '@/shared/theme/tokens';

import { DiscardSheet } from './DiscardSheet';
import { EditorHeader } from './EditorHeader';
import type { EditorRequest } from './EditorRequest';
import { CalendarSection } from './fields/CalendarSection';
import { TextSection } from './fields/TextSection';
import { TitleSection } from './fields/TitleSection';
import { SaveBanner } from './SaveBanner';
import { ScheduleSection, type OpenPicker } from './schedule/ScheduleSection';
import { useEventEditor } from './useEventEditor';
import { useFormScroll } from './useFormScroll';

// Keeps the suggestions or the error below the focused input above the keyboard too.
const KEYBOARD_CLEARANCE = 72;

export function EditorForm({ request, initialForm }: { request: EditorRequest; initialForm: EventForm }) {
  const insets = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width <= MIN_DATE_PICKER_WIDTH + 2 * spacing.lg;
  const [openPicker, setOpenPicker] = useState<OpenPicker>(null);
  const { scrollViewRef, measureViewport, measureSchedule, scrollToError } = useFormScroll(openPicker !== null);
  const { form, updateForm, errors, failure, canSave, saveEvent, closeEditor, discardGuard } = useEventEditor(
    request,
    initialForm,
    (blockingErrors) => {
      setOpenPicker(null);
      scrollToError(blockingErrors);
    },
  );
  const sectionProps = { request, form, errors, onChange: updateForm };

  return (
    <Screen>
      <EditorHeader isNew={request.mode === 'create'} saveButton={{ disabled: !canSave, onPress: saveEvent }} />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        onLayout={measureViewport}
        contentContainerStyle={[
          styles.content,
          { paddingHorizontal: isNarrow ? spacing.xs : spacing.lg, paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <SaveBanner request={request} failure={failure} onSave={saveEvent} onCheckCalendar={closeEditor} />
        <TitleSection {...sectionProps} />
        <View onLayout={measureSchedule}>
          <ScheduleSection {...sectionProps} openPicker={openPicker} onOpenPicker={setOpenPicker} />
        </View>
        <CalendarSection {...sectionProps} />
        <TextSection {...sectionProps} />
      </KeyboardAwareScrollView>
      {discardGuard.isAsking && (
        <DiscardSheet onDiscard={discardGuard.discardChanges} onClose={discardGuard.keepEditing} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xs },
});
