import type { Page } from 'playwright-core';

import type { StampId } from '@/domain/stamps';
import { createSampleFixture } from '@dev/sample/createSampleFixture';
import { TODAY_SAMPLES } from '@dev/sample/sampleData';
import { createTimedEvent } from '@dev/testing/fixtures';

import { dismissNotice, findByTestId, type PreviewOptions } from '../../support/preview';
import type { Scenario } from '../Scenario';

const THREE_STAMPS: StampId[] = ['work', 'cafe', 'payday'];

/** The 12th and 13th are empty, and the 14th and 15th are busy. The planner ends on the last entry. */
const STAMPS_BY_DAY = {
  '2027-04-15': ['dentist'],
  '2027-04-14': THREE_STAMPS,
  '2027-04-13': ['night-shift'],
  '2027-04-12': ['day-off', 'shopping', 'movie'],
} satisfies Record<string, StampId[]>;

function getOptions(language: 'ja' | 'en'): PreviewOptions {
  const events = ['2027-04-14', '2027-04-15'].flatMap((day) =>
    TODAY_SAMPLES.map(({ title, calendarId }, index) =>
      createTimedEvent(title[language], `${day}T${10 + index}:00+09:00`, `${day}T${11 + index}:00+09:00`, {
        id: `${day}-${index}`,
        calendarId,
      }),
    ),
  );
  return { fixture: { ...createSampleFixture('2027-04-14', language), events } };
}

async function chooseStamps(page: Page, day: string, stampIds: StampId[]) {
  await findByTestId(page, 'view-month').click();
  await findByTestId(page, `date-cell-${day}`).click();
  await findByTestId(page, 'stamp-button').click();
  for (const stampId of stampIds) await findByTestId(page, `stamp-${stampId}`).click();
}

const createPickerScenario = (name: string, stampIds: StampId[]): Scenario => ({
  name: `stamps-picker-${name}`,
  reachState: (page) => chooseStamps(page, '2027-04-14', stampIds),
});

const createViewScenario = (view: string): Scenario => ({
  name: `stamps-${view}`,
  getOptions,
  async reachState(page) {
    await dismissNotice(page);
    for (const [day, stampIds] of Object.entries(STAMPS_BY_DAY)) {
      await chooseStamps(page, day, stampIds);
      await findByTestId(page, 'done-button').click();
    }
    await findByTestId(page, `view-${view}`).click();
  },
});

const createDayScenario = (name: string, day: keyof typeof STAMPS_BY_DAY): Scenario => ({
  name: `stamps-day-${name}`,
  getOptions,
  async reachState(page) {
    await dismissNotice(page);
    await chooseStamps(page, day, STAMPS_BY_DAY[day]);
    await findByTestId(page, 'done-button').click();
  },
});

export const scenarios: Scenario[] = [
  createPickerScenario('empty', []),
  createPickerScenario('chosen', ['work', 'cafe']),
  createPickerScenario('limit', [...THREE_STAMPS, 'important']),
  ...['month', 'week', 'list'].map(createViewScenario),
  createDayScenario('busy-one', '2027-04-15'),
  createDayScenario('busy-three', '2027-04-14'),
  createDayScenario('empty-one', '2027-04-13'),
  createDayScenario('empty-three', '2027-04-12'),
];
