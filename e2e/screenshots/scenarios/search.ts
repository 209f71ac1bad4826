import type { Page } from 'playwright-core';

import type { PreviewFixture } from '@dev/calendar/fixture';
import { createSampleFixture } from '@dev/sample/createSampleFixture';
import { createAllDayEvent, createTimedEvent } from '@dev/testing/fixtures';

import { findByTestId } from '../../support/preview';
import type { Scenario } from '../Scenario';

type Language = 'ja' | 'en';

const TEXTS = {
  ja: {
    query: 'かふぇ',
    titles: ['ランチ', 'カフェで読書会', '京都旅行', '猫カフェ', '打ち合わせ'],
    location: '駅前のカフェ',
    notes: '新幹線は8時発。\n二日目は嵐山を歩いてから、川沿いのｶﾌｪで休憩する。おみやげを忘れずに。',
  },
  en: {
    query: 'cafe',
    titles: ['Lunch', 'Book club at the café', 'Kyoto', 'Cat café', 'Catch-up'],
    location: 'Station café',
    notes: 'The train leaves at 8.\nOn day two, walk through Arashiyama and rest at the riverside café. Buy souvenirs.',
  },
};

function createResultEvents(language: Language) {
  const { titles, location, notes } = TEXTS[language];
  const [lunch = '', bookClub = '', trip = '', catCafe = '', meeting = ''] = titles;
  return [
    createTimedEvent(lunch, '2027-04-14T12:15+09:00', '2027-04-14T13:15+09:00', { calendarId: 'friends', location }),
    createTimedEvent(bookClub, '2027-04-24T14:00+09:00', '2027-04-24T16:00+09:00'),
    createAllDayEvent(trip, '2027-05-03', '2027-05-05', { calendarId: 'family', notes }),
    createTimedEvent(meeting, '2027-03-18T10:00+09:00', '2027-03-18T11:00+09:00', { calendarId: 'work', location }),
    createTimedEvent(catCafe, '2026-12-20T15:00+09:00', '2026-12-20T16:00+09:00', { calendarId: 'friends' }),
  ];
}

async function searchFor(page: Page, query: string) {
  await findByTestId(page, 'search-button').click();
  await findByTestId(page, 'search-input').fill(query);
}

function createScenario(name: string, hasQuery: boolean, overrides: Partial<PreviewFixture> = {}): Scenario {
  return {
    name: `search-${name}`,
    getOptions: (language) => ({
      fixture: { ...createSampleFixture('2027-04-14', language), events: createResultEvents(language), ...overrides },
    }),
    async reachState(page, language) {
      if (overrides.permission) await findByTestId(page, 'skip-button').click();
      await searchFor(page, hasQuery ? TEXTS[language].query : '');
    },
  };
}

const incompleteScenario: Scenario = {
  name: 'search-incomplete',
  getOptions(language) {
    const unparsableEvent = { ...createAllDayEvent('Unparsable', '2027-04-14'), allDay: false, startDate: 'invalid' };
    const events = [...createResultEvents(language), unparsableEvent];
    return { fixture: { ...createSampleFixture('2027-04-14', language), events } };
  },
  reachState: (page, language) => searchFor(page, TEXTS[language].query),
};

export const scenarios: Scenario[] = [
  createScenario('results', true),
  createScenario('prompt', false),
  createScenario('no-result', true, { events: [] }),
  createScenario('loading', true, { readDelayMs: 600_000 }),
  createScenario('read-error', true, { shouldFailReads: true }),
  incompleteScenario,
  createScenario('no-calendar', false, { calendars: [], events: [] }),
  createScenario('no-access', false, { permission: 'denied' }),
];
