import { SOLAR_TERMS } from '@/domain/almanac/solarTerms';

import { almanac } from './almanac';

test('each solar term id has its Japanese name', () => {
  expect(SOLAR_TERMS.map((term) => almanac.ja.solarTerm[term].name).join(' ')).toBe(
    '立春 雨水 啓蟄 春分 清明 穀雨 立夏 小満 芒種 夏至 小暑 大暑 立秋 処暑 白露 秋分 寒露 霜降 立冬 小雪 大雪 冬至 小寒 大寒',
  );
});
