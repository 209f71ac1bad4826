import type {
  AdapterDependencies,
  CalendarLibrary,
  IntentParameters,
  LibraryCalendar,
} from '@/services/calendar/CalendarLibrary';
import type { PermissionStatus } from '@/services/calendar/CalendarStore';

import { createEventRow, type EventRow, type EventSeed } from './eventRow';
import { PROCESS_TIME_ZONE } from './rrule';

export type CallName = keyof CalendarLibrary | 'listEvents' | 'startActivity';

export type Call = { name: CallName; parameters: unknown[] };

/**
 * - `reject`: the call rejects and has no effect.
 * - `rejectAfterEffect`: the call takes effect and then rejects.
 */
export type FailureMode = 'reject' | 'rejectAfterEffect';

/** `callIndex` counts from the `injectFailures` call. */
export type FailurePolicy = (call: Call, callIndex: number) => FailureMode | null;

export function createCodedError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

/** What both simulators share: the stored data, the permission, the call log and failure injection. */
export abstract class SimulatedDevice {
  abstract readonly platform: AdapterDependencies['platform'];
  abstract readonly library: CalendarLibrary;
  permission: PermissionStatus = 'granted';
  permissionResponse: PermissionStatus = 'granted';
  calendars: LibraryCalendar[] = [];
  rows: EventRow[] = [];
  calls: Call[] = [];
  maxConcurrentCallCount = 0;
  hasCalendarApp = true;
  private concurrentCallCount = 0;
  private createdCount = 0;
  private failurePolicy: FailurePolicy | null = null;

  /** Adds a row, or replaces the one with the same id. A timed row defaults to the device's time zone. */
  saveRow(seed: EventSeed): EventRow {
    const row = createEventRow({ timeZone: seed.allDay ? 'UTC' : PROCESS_TIME_ZONE, ...seed });
    this.rows = [...this.rows.filter(({ id }) => id !== row.id), row];
    return row;
  }

  removeRow(id: string): void {
    this.rows = this.rows.filter((row) => row.id !== id);
  }

  findRow(id: string): EventRow | undefined {
    return this.rows.find((row) => row.id === id);
  }

  /** Also clears the call log. */
  injectFailures(policy: FailurePolicy | null): void {
    this.failurePolicy = policy;
    this.calls = [];
  }

  getDependencies(): AdapterDependencies {
    return {
      platform: this.platform,
      library: this.library,
      getTimeZone: () => PROCESS_TIME_ZONE,
      startActivity: (action: string, parameters: IntentParameters) =>
        this.runCall({ name: 'startActivity', parameters: [action, parameters] }, () => {
          if (this.platform === 'ios' || !this.hasCalendarApp) throw new Error(`No activity handles ${action}`);
        }),
    };
  }

  protected createId(): string {
    this.createdCount += 1;
    return String(9000 + this.createdCount);
  }

  /** Wraps `implementation` as an asynchronous native function that requires the calendar permission. */
  protected defineCall<Parameters extends unknown[], Result>(
    name: CallName,
    implementation: (...parameters: Parameters) => Result,
  ) {
    return (...parameters: Parameters) =>
      this.runCall({ name, parameters }, () => {
        if (this.permission !== 'granted') throw new Error('CALENDAR permission is required to do this operation');
        return implementation(...parameters);
      });
  }

  protected definePermissionCalls() {
    return {
      getCalendarPermissionsAsync: async () => ({ status: this.permission }),
      requestCalendarPermissionsAsync: async () => {
        // iOS shows its prompt only once.
        const canPrompt =
          this.permission === 'undetermined' || (this.permission === 'denied' && this.platform !== 'ios');
        if (canPrompt) this.permission = this.permissionResponse;
        return { status: this.permission };
      },
    };
  }

  /** Returns the failure that is injected into the call in progress. */
  protected getFailureMode(): FailureMode | null {
    const call = this.calls.at(-1);
    return (call && this.failurePolicy?.(call, this.calls.length - 1)) ?? null;
  }

  private async runCall<Result>(call: Call, run: () => Result): Promise<Result> {
    this.concurrentCallCount += 1;
    this.maxConcurrentCallCount = Math.max(this.maxConcurrentCallCount, this.concurrentCallCount);
    await Promise.resolve();
    this.concurrentCallCount -= 1;
    this.calls.push(call);
    const failureMode = this.getFailureMode();
    if (failureMode === null) return run();
    if (failureMode === 'rejectAfterEffect') run();
    throw new Error(`Injected failure in ${call.name}`);
  }
}
