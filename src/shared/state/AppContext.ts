import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/services/Services';

import type { CalendarsState } from './calendarsStore';
import type { AppStores } from './createAppStores';
import type { DeviceState } from './deviceStore';
import type { EventsState } from './eventsStore';
import type { PlannerState } from './plannerStore';
import type { PreferencesState } from './preferencesStore';
import type { StampsState } from './stampsStore';
import type { ToastState } from './toastStore';

export const AppContext = createContext<{ services: Services; stores: AppStores } | null>(null);

function useAppContext() {
  const context = use(AppContext);
  if (!context) throw new Error('AppContext has no provider above this component');
  return context;
}

export const useServices = () => useAppContext().services;

/** For reading state in an event handler without subscribing to it. */
export const useStores = () => useAppContext().stores;

export const usePreferences = <Value>(select: (state: PreferencesState) => Value) =>
  useStore(useStores().preferences, select);
export const useDevice = <Value>(select: (state: DeviceState) => Value) => useStore(useStores().device, select);
export const useCalendars = <Value>(select: (state: CalendarsState) => Value) =>
  useStore(useStores().calendars, select);
export const useEvents = <Value>(select: (state: EventsState) => Value) => useStore(useStores().events, select);
export const usePlanner = <Value>(select: (state: PlannerState) => Value) => useStore(useStores().planner, select);
export const useStamps = <Value>(select: (state: StampsState) => Value) => useStore(useStores().stamps, select);
export const useToast = <Value>(select: (state: ToastState) => Value) => useStore(useStores().toast, select);
