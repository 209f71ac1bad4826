import type { Page } from 'playwright-core';

import type { PreviewOptions } from '../support/preview';

/** One screen or state. Each file in `scenarios/` exports a list of them as `scenarios`. */
export type Scenario = {
  name: string;
  getOptions?(language: 'ja' | 'en'): PreviewOptions;
  /** Goes from the launched app to the state. */
  reachState(page: Page, language: 'ja' | 'en'): Promise<void>;
};
