import { isHolidayCalendar } from './holidayCalendar';

const readOnly = { source: 'Subscriptions', allowsModifications: false };
const writable = { source: 'hana@example.com', allowsModifications: true };

test.each(['日本の祝日', '日本の休日', 'Holidays in Japan', 'Japanese Holidays', 'US HOLIDAYS', 'Ｈｏｌｉｄａｙｓ'])(
  'detects the read-only calendar %s',
  (title) => expect(isHolidayCalendar({ ...readOnly, title })).toBe(true),
);

test.each(['日本の祝日', '祝日', 'Holidays in Japan', 'ＪＡＰＡＮＥＳＥ　ＨＯＬＩＤＡＹＳ'])(
  'detects a writable copy titled %s',
  (title) => expect(isHolidayCalendar({ ...writable, title })).toBe(true),
);

test.each(['Holiday plans', '休日の予定', '祝日の予定', 'Holidays in Spain', 'Work'])(
  'ignores the personal calendar %s',
  (title) => expect(isHolidayCalendar({ ...writable, title })).toBe(false),
);

test("detects Google's holiday calendar by its owner when the title is in another language", () => {
  const ownerAccount = 'de.japanese#holiday@group.v.calendar.google.com';
  expect(isHolidayCalendar({ ...readOnly, title: 'Feiertage in Japan', ownerAccount })).toBe(true);
});

test('detects a read-only calendar by its source', () => {
  expect(isHolidayCalendar({ ...readOnly, title: 'Japan', source: 'Holidays' })).toBe(true);
});

test('ignores the word holiday in an account address', () => {
  expect(isHolidayCalendar({ ...readOnly, title: 'Birthdays', source: 'holiday.fan@example.com' })).toBe(false);
});
