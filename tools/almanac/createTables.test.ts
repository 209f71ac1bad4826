import holidays from '@assets/almanac/holidays.json';
import lunarMonths from '@assets/almanac/lunar-months.json';
import solarTerms from '@assets/almanac/solar-terms.json';

import { createTables } from './createTables';

test("the committed tables equal the generator's output", () => {
  expect(createTables()).toEqual({
    'holidays.json': holidays,
    'lunar-months.json': lunarMonths,
    'solar-terms.json': solarTerms,
  });
});
