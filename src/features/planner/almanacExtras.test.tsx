import { screen } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';
import { pressButton, pressTestId, swipePage } from '@dev/testing/userActions';

const JAPANESE = { language: 'ja' } as const;

test('the Japanese header names the era year and the traditional month', async () => {
  await renderApp({ localeSettings: JAPANESE });
  expect(screen.getByText('2027 · 令和9年 卯月')).toBeOnTheScreen();
});

test('the era changes on 1 May 2019', async () => {
  await renderApp({ now: '2019-04-30T09:00', localeSettings: JAPANESE });
  await pressTestId('view-day');
  expect(screen.getByText('2019 · 平成31年 卯月')).toBeOnTheScreen();
  await swipePage('left');
  expect(screen.getByText('2019 · 令和元年 皐月')).toBeOnTheScreen();
});

test('the day shows its lunar date, solar term and lucky days', async () => {
  await renderApp({ now: '2026-03-05T09:00', localeSettings: JAPANESE });
  await pressTestId('view-day');
  for (const text of ['旧暦 1月17日', '啓蟄', '一粒万倍日', '天赦日']) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a leap month is marked in the lunar date', async () => {
  await renderApp({ now: '2033-12-22T09:00', localeSettings: JAPANESE });
  await pressTestId('view-day');
  expect(screen.getByText('旧暦 閏11月1日')).toBeOnTheScreen();
});

test.each([
  ['大安', /結婚/],
  ['一粒万倍日', /万倍に実る/],
])('a tap on %s explains it', async (name, explanation) => {
  await renderApp({ now: '2026-03-05T09:00', localeSettings: JAPANESE });
  await pressTestId('view-day');
  await pressButton(name);
  expect(screen.getByText(explanation)).toBeOnTheScreen();
});
