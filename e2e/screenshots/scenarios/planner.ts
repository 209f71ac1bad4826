import { dismissNotice, findByTestId } from '../../support/preview';
import type { Scenario } from '../Scenario';

const viewScenarios = ['month', 'week', 'day', 'list'].map((view): Scenario => ({
  name: `planner-${view}`,
  async reachState(page) {
    await dismissNotice(page);
    await findByTestId(page, `view-${view}`).click();
  },
}));

export const scenarios: Scenario[] = [...viewScenarios];
