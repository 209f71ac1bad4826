import type { EventForm } from '@/domain/editing/eventForm';
import type { FormErrors } from '@/domain/editing/validation';

import type { EditorRequest } from './EditorRequest';

export type SectionProps = {
  request: EditorRequest;
  form: EventForm;
  errors: FormErrors;
  onChange(update: (form: EventForm) => EventForm): void;
};
