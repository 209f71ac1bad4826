import { getEraYear } from './era';

test.each([
  ['1900-01-01', 'meiji', 33],
  ['1912-07-29', 'meiji', 45],
  ['1912-07-30', 'taisho', 1],
  ['1926-12-24', 'taisho', 15],
  ['1926-12-25', 'showa', 1],
  ['1989-01-07', 'showa', 64],
  ['1989-01-08', 'heisei', 1],
  ['2019-04-30', 'heisei', 31],
  ['2019-05-01', 'reiwa', 1],
  ['2020-01-01', 'reiwa', 2],
  ['2100-12-31', 'reiwa', 82],
])('%s is in %s %i', (day, era, year) => {
  expect(getEraYear(day)).toEqual({ era, year });
});
