import type { WriteScope } from '@/domain/events/eventChanges';
import type { WriteSupport } from '@/services/calendar/CalendarStore';

export const SCOPES: WriteScope[] = ['thisEvent', 'futureEvents'];

export const hasScopeChoice = (support: Record<WriteScope, WriteSupport>) => support.futureEvents !== 'notApplicable';
