import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceCalendarStore } from '@/services/calendar/createDeviceCalendarStore';
import { createDeviceService } from '@/services/createDeviceService';
import { createMailService } from '@/services/createMailService';
import { createSystemSettingsService } from '@/services/createSystemSettingsService';
import type { Services } from '@/services/Services';

const services: Services = {
  calendarStore: createDeviceCalendarStore(),
  openDatabase: () => openDatabaseAsync('meguri.db'),
  mail: createMailService(),
  systemSettings: createSystemSettingsService(),
  device: createDeviceService(),
};

registerRootComponent(() => createElement(App, { services }));
