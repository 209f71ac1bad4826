import { getAllDayAlarmTime } from './alarms';

test.each([
  [0, 0, 0],
  [-540, 0, 540],
  [900, 1, 540],
  [1440, 1, 0],
  [9540, 7, 540],
  [-1500, -1, 60],
])('an all-day offset of %i fires %i days before, at minute %i', (offset, dayCount, minuteOfDay) => {
  expect(getAllDayAlarmTime(offset)).toEqual({ dayCount, minuteOfDay });
});
