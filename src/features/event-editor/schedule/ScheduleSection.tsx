import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { setSchedule, toggleAllDay } from '@/domain/editing/eventForm';
import type { Boundary } from '@/domain/editing/scheduleEdits';
import { Icon } from '@/shared/components/Icon';
import { RowGroup } from '@/shared/components/RowGroup';
import { SwitchRow } from '@/shared/components/SwitchRow';

import { getEditLimits } from '../EditorRequest';
import type { SectionProps } from '../SectionProps';
import { BoundaryRow, type PickerKind } from './BoundaryRow';

export type OpenPicker = { boundary: Boundary; kind: PickerKind } | null;

const BOUNDARIES: Boundary[] = ['startDate', 'endDate'];

type Props = SectionProps & { openPicker: OpenPicker; onOpenPicker(picker: OpenPicker): void };

export function ScheduleSection({ request, form, errors, onChange, openPicker, onOpenPicker }: Props) {
  const { t } = useTranslation();
  const { canChangeSchedule, canChangeAllDay } = getEditLimits(request);
  const getOpenKind = (boundary: Boundary) => (openPicker?.boundary === boundary ? openPicker.kind : null);

  function togglePicker(boundary: Boundary, kind: PickerKind) {
    Keyboard.dismiss();
    onOpenPicker(getOpenKind(boundary) === kind ? null : { boundary, kind });
  }

  return (
    <RowGroup footnote={canChangeAllDay ? undefined : t(`editor.limits.${canChangeSchedule ? 'allDay' : 'textOnly'}`)}>
      <SwitchRow
        testID="all-day-switch"
        label={t('common.allDay')}
        leading={<Icon name="sun" />}
        isOn={form.schedule.allDay}
        disabled={!canChangeAllDay}
        onChange={() => {
          onOpenPicker(null);
          onChange(toggleAllDay);
        }}
      />
      {BOUNDARIES.map((boundary) => (
        <BoundaryRow
          key={boundary}
          boundary={boundary}
          schedule={form.schedule}
          error={boundary === 'endDate' ? errors.schedule : undefined}
          openPicker={getOpenKind(boundary)}
          disabled={!canChangeSchedule}
          onTogglePicker={(kind) => togglePicker(boundary, kind)}
          onChange={(schedule) => onChange((current) => setSchedule(current, schedule))}
        />
      ))}
    </RowGroup>
  );
}
