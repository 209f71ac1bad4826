import type { Page } from 'playwright-core';

import type { StampId } from '@/domain/stamps';

import { dismissNotice, findByTestId } from '../../support/preview';
import type { Scenario } from '../Scenario';

const THREE_STAMPS: StampId[] = ['work', 'cafe', 'payday'];

/** In the sample data the 14th and 15th are busy, and the 12th and 19th are empty. */
const STAMPS_BY_DAY: Record<string, StampId[]> = {
  '2027-04-12': ['day-off', 'shopping', 'movie'],
  '2027-04-19': ['night-shift'],
  '2027-04-15': ['dentist'],
  '2027-04-14': THREE_STAMPS,
};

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
  async reachState(page) {
    await dismissNotice(page);
    for (const [day, stampIds] of Object.entries(STAMPS_BY_DAY)) {
      await chooseStamps(page, day, stampIds);
      await findByTestId(page, 'done-button').click();
    }
    await findByTestId(page, `view-${view}`).click();
  },
});

export const scenarios: Scenario[] = [
  createPickerScenario('empty', []),
  createPickerScenario('chosen', ['work', 'cafe']),
  createPickerScenario('limit', [...THREE_STAMPS, 'important']),
  ...['month', 'week', 'day', 'list'].map(createViewScenario),
];
