import * as fc from 'fast-check';

import { dayArbitrary, PROPERTY_OPTIONS, shiftDay } from '@dev/testing/dateArbitraries';

import type { Day } from './day';
import { createInstant, getLocalDay, getMinuteOfDay } from './instant';

test.each<Day>(['2027-03-14', '2027-03-28', '2027-10-31', '2027-11-07'])(
  '09:30 on %s, when some zones change their clocks, keeps its wall-clock time',
  (day) => {
    expect(getMinuteOfDay(createInstant(day, 570))).toBe(570);
  },
);

test('minute 1440 is the start of the next day', () => {
  expect(createInstant('2027-03-14', 1440)).toBe(new Date('2027-03-15T00:00').getTime());
});

test('every wall-clock time resolves to an instant on its own day', () => {
  fc.assert(
    fc.property(dayArbitrary, fc.nat(1439), (day, minuteOfDay) => {
      expect(getLocalDay(createInstant(day, minuteOfDay))).toBe(day);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the millisecond before the start of a day belongs to the previous day', () => {
  fc.assert(
    fc.property(dayArbitrary, (day) => {
      expect(getLocalDay(createInstant(day) - 1)).toBe(shiftDay(day, -1));
    }),
    PROPERTY_OPTIONS,
  );
});
