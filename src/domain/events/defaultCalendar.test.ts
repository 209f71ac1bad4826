import { getDefaultCalendar } from './defaultCalendar';
import type { DeviceCalendar } from './deviceCalendar';

const createCalendar = (id: string, overrides: Partial<DeviceCalendar> = {}): DeviceCalendar => ({
  id,
  title: id,
  color: '#000000',
  source: '',
  allowsModifications: true,
  isHolidayLike: false,
  isSystemDefault: false,
  isHiddenBySystem: false,
  ...overrides,
});

const CALENDARS = [
  createCalendar('readOnly', { allowsModifications: false }),
  createCalendar('hidden', { isHiddenBySystem: true }),
  createCalendar('holidays', { isHolidayLike: true }),
  createCalendar('work'),
  createCalendar('system', { isSystemDefault: true }),
];

test('the preferred calendar comes first', () => {
  expect(getDefaultCalendar(CALENDARS, 'work')?.id).toBe('work');
});

test.each([null, 'gone', 'readOnly', 'hidden'])('a preference of %s falls back to the system default', (id) => {
  expect(getDefaultCalendar(CALENDARS, id)?.id).toBe('system');
});

test('without a system default a holiday calendar is passed over', () => {
  expect(getDefaultCalendar(CALENDARS.slice(0, 4), null)?.id).toBe('work');
});

test('there is no default without a writable calendar', () => {
  expect(getDefaultCalendar(CALENDARS.slice(0, 2), null)).toBeNull();
});
