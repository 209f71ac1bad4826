import type { Language } from '@/domain/preferences';
import type { SqlDatabase } from '@/repositories/database';

import type { CalendarStore } from './calendar/CalendarStore';

export type MailDraft = { subject: string; body: string };

export type MailService = {
  /** Opens a draft to the contact address. Resolves to false when there is no mail app or opening fails. */
  openDraft(draft: MailDraft): Promise<boolean>;
};

export type SystemSettingsService = {
  /** Opens the app's page in the system settings. A call does nothing while an earlier one is pending. */
  openAppSettings(): Promise<void>;
};

export type LocaleSettings = {
  /** The first of the device's languages that the app supports, or `en`. */
  language: Language;
  uses24HourClock: boolean;
  /** An IANA name such as `Asia/Tokyo`. */
  timeZone: string | null;
};

export type DeviceService = {
  platform: 'ios' | 'android';
  osVersion: string;
  appVersion: string;
  /** Reads the current settings on every call. */
  getLocaleSettings(): LocaleSettings;
  /** Restarts the JavaScript runtime, which is the only way to make Hermes adopt a new time zone. */
  reloadApp(): Promise<void>;
};

/** The app's access to the device. An entry point creates the services and passes them to `App`. */
export type Services = {
  calendarStore: CalendarStore;
  openDatabase(): Promise<SqlDatabase>;
  mail: MailService;
  systemSettings: SystemSettingsService;
  device: DeviceService;
};
