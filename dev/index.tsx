import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';

import { App } from '@/App';
import { getLocalDay } from '@/domain/dates/instant';
import { createDeviceService } from '@/services/createDeviceService';
import { createMailService } from '@/services/createMailService';
import type { Services } from '@/services/Services';

import { createFakeCalendarStore, type FakeCalendarStore } from './calendar/createFakeCalendarStore';
import type { PreviewFixture } from './calendar/fixture';
import { createSampleFixture } from './sample/createSampleFixture';

declare global {
  /** A browser test sets this before the page loads, to replace the sample data. */
  var meguriFixture: PreviewFixture | undefined;
  /** A browser test changes the calendar through this while the app runs. */
  var meguriCalendarStore: FakeCalendarStore;
}

const device = createDeviceService();
const fixture =
  globalThis.meguriFixture ?? createSampleFixture(getLocalDay(Date.now()), device.getLocaleSettings().language);
const calendarStore = createFakeCalendarStore(fixture);
globalThis.meguriCalendarStore = calendarStore;

const services: Services = {
  calendarStore,
  openDatabase: () => openDatabaseAsync('meguri-preview.db'),
  mail: fixture.isMailAvailable === false ? { openDraft: async () => false } : createMailService(),
  // Acts as a user who turns access on. The app sees it on its next return to the foreground.
  systemSettings: { openAppSettings: async () => calendarStore.setPermission('granted') },
  device,
};

registerRootComponent(() => <App services={services} />);
