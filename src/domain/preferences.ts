import type { Day, WeekStart } from './dates/day';
import type { AlarmOffset } from './events/eventChanges';

export const PLANNER_VIEWS = ['day', 'week', 'month', 'list'] as const;
export type PlannerView = (typeof PLANNER_VIEWS)[number];

export type Language = 'ja' | 'en';

export type Preferences = {
  weekStart: WeekStart;
  showHolidays: boolean;
  showRokuyo: boolean;
  /** Era year, traditional month name, lunar date, solar terms and lucky days. */
  showAlmanacExtras: boolean;
  defaultCalendarId: string | null;
  defaultTimedAlarmOffset: AlarmOffset | null;
  defaultAllDayAlarmOffset: AlarmOffset | null;
  language: 'system' | Language;
  lastView: PlannerView;
  lastDate: Day | null;
  /** The day on which `lastDate` was saved. `lastDate` is restored on that day only. */
  lastUsedDay: Day | null;
  isSyncTipDismissed: boolean;
  /** `pending` from the first load that hides a holiday calendar until the user dismisses the notice. */
  holidayNoticeStatus: 'unused' | 'pending' | 'dismissed';
};

export const DEFAULT_PREFERENCES: Preferences = {
  weekStart: 'mon',
  showHolidays: true,
  showRokuyo: true,
  showAlmanacExtras: true,
  defaultCalendarId: null,
  defaultTimedAlarmOffset: null,
  defaultAllDayAlarmOffset: null,
  language: 'system',
  lastView: 'month',
  lastDate: null,
  lastUsedDay: null,
  isSyncTipDismissed: false,
  holidayNoticeStatus: 'unused',
};
