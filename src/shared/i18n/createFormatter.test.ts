import { createFormatter } from './createFormatter';
import { getTranslations } from './resources';

test.each([
  ['en', true, 0, '0:00'],
  ['en', true, 870, '14:30'],
  ['en', false, 5, '12:05 AM'],
  ['en', false, 750, '12:30 PM'],
  ['ja', false, 5, '午前0:05'],
  ['ja', false, 750, '午後0:30'],
  ['ja', false, 1385, '午後11:05'],
] as const)(
  'in %s with uses24HourClock %s, minute %d is %s',
  (language, uses24HourClock, minuteOfDay, expectedText) => {
    expect(createFormatter(language, uses24HourClock).formatMinuteOfDay(minuteOfDay)).toBe(expectedText);
  },
);

test.each([
  ['en', '2027-08-15', 'Aug 9 – 15'],
  ['en', '2027-09-05', 'Aug 9 – Sep 5'],
  ['ja', '2027-08-15', '8月9日〜15日'],
  ['ja', '2027-09-05', '8月9日〜9月5日'],
] as const)('in %s, the range from 9 August to %s is %s', (language, lastDay, expectedText) => {
  expect(createFormatter(language, true).formatDayRange({ firstDay: '2027-08-09', lastDay })).toBe(expectedText);
});

function listPlaceholders(value: unknown): unknown {
  if (typeof value === 'string') return [...new Set(value.match(/{{\w+}}/g))].sort();
  return Object.fromEntries(Object.entries(value).map(([key, child]) => [key, listPlaceholders(child)]));
}

test('Japanese and English texts have the same placeholders', () => {
  expect(listPlaceholders(getTranslations('ja'))).toEqual(listPlaceholders(getTranslations('en')));
});
