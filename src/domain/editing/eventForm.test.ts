import { buildEvent, parseSchedule } from '@dev/testing/calendarEvents';

import { createEditForm, createNewForm, getDefaultStartMinute, setAlarmOffsets, toggleAllDay } from './eventForm';
import { getFormChanges } from './formChanges';

const NEW_FORM = createNewForm({
  day: '2027-04-14',
  minuteOfDay: 600,
  calendarId: 'personal',
  defaultAlarms: { timed: 10, allDay: 900 },
});
const EDIT_FORM = createEditForm(
  buildEvent(' Call ', parseSchedule('2026-11-01T01:30:15-05:00', '2026-11-01T01:45:00-05:00'), {
    location: 'Room 1 ',
    notes: 'Agenda\n',
  }),
  [7, 30],
);

test.each([
  ['2027-04-14', 9 * 60 + 41, 10 * 60],
  ['2027-04-14', 23 * 60 + 30, 23 * 60],
  ['2027-04-20', 15 * 60, 10 * 60],
] as const)('a new event on %s, at minute %i of 14 April, starts at minute %i', (day, minuteOfDay, expected) => {
  expect(getDefaultStartMinute(day, { today: '2027-04-14', minuteOfDay })).toBe(expected);
});

test('the default alarm follows the all-day switch', () => {
  expect([NEW_FORM.alarmOffsets, toggleAllDay(NEW_FORM).alarmOffsets]).toEqual([[10], [900]]);
});

test('a chosen alarm stays when all-day is switched', () => {
  expect(toggleAllDay(setAlarmOffsets(NEW_FORM, [30])).alarmOffsets).toEqual([30]);
});

test('a title edit sends the trimmed title alone', () => {
  expect(getFormChanges(EDIT_FORM, { ...EDIT_FORM, title: '　Review ' })).toEqual({ title: 'Review' });
});

test('switching all-day on and off changes nothing', () => {
  expect(getFormChanges(EDIT_FORM, toggleAllDay(toggleAllDay(EDIT_FORM)))).toEqual({});
});

test('a cleared text is sent as null', () => {
  expect(getFormChanges(EDIT_FORM, { ...EDIT_FORM, location: '', notes: ' \n' })).toEqual({
    location: null,
    notes: null,
  });
});

test('alarms are sent as the offsets that were added and removed', () => {
  expect(getFormChanges(EDIT_FORM, setAlarmOffsets(EDIT_FORM, [7, 60]))).toEqual({
    alarms: { addedOffsets: [60], removedOffsets: [30] },
  });
});
