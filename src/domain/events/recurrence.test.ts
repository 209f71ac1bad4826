import { createInstant } from '../dates/instant';
import { listOccurrenceDays, moveInstantToDay } from './recurrence';

test('a weekly rule advances by its interval and includes the last day', () => {
  const days = listOccurrenceDays('2027-01-04', { frequency: 'weekly', interval: 2 }, '2027-02-01');
  expect(days).toEqual(['2027-01-04', '2027-01-18', '2027-02-01']);
});

test('a monthly rule on the 31st skips shorter months', () => {
  const days = listOccurrenceDays('2027-01-31', { frequency: 'monthly', interval: 1 }, '2027-05-30');
  expect(days).toEqual(['2027-01-31', '2027-03-31']);
});

test('a yearly rule on 29 February occurs in leap years only', () => {
  const days = listOccurrenceDays('2024-02-29', { frequency: 'yearly', interval: 1 }, '2029-12-31');
  expect(days).toEqual(['2024-02-29', '2028-02-29']);
});

test('a rule has no occurrence before its first day', () => {
  expect(listOccurrenceDays('2027-01-04', { frequency: 'daily', interval: 1 }, '2026-12-01')).toEqual([]);
});

test('moving an instant across a DST change keeps its wall-clock time', () => {
  expect(moveInstantToDay(createInstant('2027-03-01', 540), '2027-04-05')).toBe(createInstant('2027-04-05', 540));
});
