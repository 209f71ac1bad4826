import { parseSchedule } from '@dev/testing/calendarEvents';

import type { EventChanges } from '../events/eventChanges';
import { validateFields, type FormErrors } from './validation';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test.each<[string, EventChanges]>([
  ['no field', {}],
  ['a title of 200 emoji', { title: FAMILY_EMOJI.repeat(200) }],
  ['notes of 2,000 emoji', { notes: FAMILY_EMOJI.repeat(2000) }],
  ['an end at the start', { schedule: parseSchedule('2027-04-14T10:00', '2027-04-14T10:00') }],
  ['one all-day day', { schedule: { allDay: true, startDate: '2027-04-14', endDate: '2027-04-14' } }],
])('accepts %s', (_name, fields) => {
  expect(validateFields(fields, ['personal'])).toEqual({});
});

test.each<[string, EventChanges, FormErrors]>([
  ['an empty title', { title: '' }, { title: 'titleRequired' }],
  ['a title of 201 characters', { title: 'あ'.repeat(201) }, { title: 'titleTooLong' }],
  ['notes of 2,001 characters', { notes: 'a'.repeat(2001) }, { notes: 'notesTooLong' }],
  ['a calendar that is not writable', { calendarId: 'holidays' }, { calendar: 'calendarNotWritable' }],
  [
    'a last day before the first',
    { schedule: { allDay: true, startDate: '2027-04-14', endDate: '2027-04-13' } },
    { schedule: 'endBeforeStart' },
  ],
])('rejects %s', (_name, fields, expected) => {
  expect(validateFields(fields, ['personal'])).toEqual(expected);
});
