import { splitDuration } from './duration';

test.each([
  [0, ''],
  [90, '1 hour 30 minute'],
  [1441, '1 day 1 minute'],
  [11_520, '8 day'],
  [20_160, '2 week'],
])('%i minutes split into "%s"', (minuteCount, expected) => {
  expect(
    splitDuration(minuteCount)
      .map(({ amount, unit }) => `${amount} ${unit}`)
      .join(' '),
  ).toBe(expected);
});
