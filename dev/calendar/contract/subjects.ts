import { addDays, type Day, type DayRange } from '@/domain/dates/day';
import { createInstant } from '@/domain/dates/instant';
import type { CalendarEvent, Schedule, TimedSchedule } from '@/domain/events/calendarEvent';
import type { CalendarStore, PermissionStatus } from '@/services/calendar/CalendarStore';
import { createExpoCalendarStore } from '@/services/calendar/createExpoCalendarStore';

import { createFakeCalendarStore } from '../createFakeCalendarStore';
import type { FixtureCalendar, FixtureEvent } from '../fixture';
import { AndroidSimulator } from '../simulators/AndroidSimulator';
import type { EventSeed } from '../simulators/eventRow';
import { IosSimulator } from '../simulators/IosSimulator';
import type { SimulatedDevice } from '../simulators/SimulatedDevice';

/** A store under test, with the controls that the fake and the simulators have in common. */
export type Subject = {
  store: CalendarStore;
  setPermission(status: PermissionStatus): void;
  failAllCalls(): void;
  addExternalEvent(event: FixtureEvent): void;
  removeExternalEvent(id: string): void;
  completeSync(): void;
};

export const OWNER_ADDRESS = 'hana@example.com';

export const CALENDARS: FixtureCalendar[] = [
  {
    id: 'home',
    title: 'Home',
    color: '#E58A9B',
    source: OWNER_ADDRESS,
    allowsModifications: true,
    isSystemDefault: true,
  },
  { id: 'work', title: 'Work', color: '#5B8DEF', source: OWNER_ADDRESS, allowsModifications: true },
  { id: 'holidays', title: '日本の祝日', color: '#3AA675', source: 'Subscriptions', allowsModifications: false },
];

export const YEAR_RANGE: DayRange = { firstDay: '2027-01-01', lastDay: '2027-12-31' };

export function createSchedule(day: Day, startHour: number, endHour = startHour + 1): TimedSchedule {
  return { allDay: false, startDate: createInstant(day, startHour * 60), endDate: createInstant(day, endHour * 60) };
}

export function createFixtureEvent(id: string, schedule: Schedule, fields?: Partial<FixtureEvent>): FixtureEvent {
  const formatDate = (date: Day | number) => (typeof date === 'number' ? new Date(date).toISOString() : date);
  const dates = { startDate: formatDate(schedule.startDate), endDate: formatDate(schedule.endDate) };
  return { id, calendarId: 'home', title: id, allDay: schedule.allDay, ...dates, ...fields };
}

export function createSeed(id: string, schedule: Schedule, fields?: Partial<EventSeed>): EventSeed {
  return { ...toSeed(createFixtureEvent(id, schedule)), ...fields };
}

function toSeed(event: FixtureEvent): EventSeed {
  const { id, calendarId, title, allDay, location = null, notes = null, recurrenceRule, alarmOffsets = [] } = event;
  const start = Date.parse(event.startDate);
  const end = Date.parse(allDay ? addDays(event.endDate as Day, 1) : event.endDate);
  const ruleParts = recurrenceRule && [
    `FREQ=${recurrenceRule.frequency.toUpperCase()}`,
    ...(recurrenceRule.interval ? [`INTERVAL=${recurrenceRule.interval}`] : []),
    ...(recurrenceRule.count ? [`COUNT=${recurrenceRule.count}`] : []),
  ];
  return {
    id,
    calendarId,
    title,
    allDay,
    location,
    notes,
    // A row needs a position in time, so an unparsable start takes that of the end.
    start: Number.isNaN(start) ? end : start,
    end,
    hasUnparsableDates: Number.isNaN(start),
    rule: ruleParts?.join(';') ?? null,
    alarms: alarmOffsets.map((offset) => ({ relativeOffset: 0 - offset })),
  };
}

function setUpDevice<Device extends SimulatedDevice>(device: Device, seeds: EventSeed[], calendars = CALENDARS) {
  device.calendars = calendars.map(({ source, isSystemDefault, ...calendar }) => ({
    ...calendar,
    source: { name: source },
    ownerAccount: source,
    isPrimary: isSystemDefault,
  }));
  for (const seed of seeds) device.saveRow(seed);
  return { device, store: createExpoCalendarStore(device.getDependencies()) };
}

export const setUpIos = (...seeds: EventSeed[]) => setUpDevice(new IosSimulator(), seeds);
export const setUpAndroid = (...seeds: EventSeed[]) => setUpDevice(new AndroidSimulator(), seeds);

export const PLATFORMS = [
  { name: 'iOS', setUp: setUpIos },
  { name: 'Android', setUp: setUpAndroid },
];

function createFakeSubject(events: FixtureEvent[], calendars = CALENDARS): Subject {
  const store = createFakeCalendarStore({ calendars, events });
  return {
    ...store,
    store,
    failAllCalls() {
      store.setShouldFailReads(true);
      store.setShouldFailWrites(true);
    },
    completeSync: () => undefined,
  };
}

function createAdapterSubject(device: SimulatedDevice, events: FixtureEvent[], calendars = CALENDARS): Subject {
  return {
    store: setUpDevice(device, events.map(toSeed), calendars).store,
    setPermission(status) {
      device.permission = status;
    },
    failAllCalls: () => device.injectFailures(() => 'reject'),
    addExternalEvent: (event) => device.saveRow(toSeed(event)),
    removeExternalEvent: (id) => device.removeRow(id),
    completeSync() {
      if (device instanceof AndroidSimulator) device.completeSync();
    },
  };
}

export const SUBJECTS: { name: string; createSubject: typeof createFakeSubject }[] = [
  { name: 'the fake store', createSubject: createFakeSubject },
  { name: 'the iOS adapter', createSubject: (...data) => createAdapterSubject(new IosSimulator(), ...data) },
  { name: 'the Android adapter', createSubject: (...data) => createAdapterSubject(new AndroidSimulator(), ...data) },
];

function getStart({ schedule }: CalendarEvent): number {
  return schedule.allDay ? createInstant(schedule.startDate) : schedule.startDate;
}

/** Lists all calendars, ordered by start and then by title. */
export async function listSorted(store: CalendarStore, range = YEAR_RANGE): Promise<CalendarEvent[]> {
  const calendarIds = CALENDARS.map(({ id }) => id);
  const { events } = await store.listEvents(calendarIds, range);
  return events.sort((first, second) => getStart(first) - getStart(second) || first.title.localeCompare(second.title));
}

export const listDay = (store: CalendarStore, day: Day) => listSorted(store, { firstDay: day, lastDay: day });

/** Drops what identifies an occurrence, because a write can replace it with an equal one. */
export function getContent({ calendarId, title, schedule, location, notes }: CalendarEvent) {
  return { calendarId, title, schedule, location, notes };
}

export const listContents = async (store: CalendarStore) => (await listSorted(store)).map(getContent);
