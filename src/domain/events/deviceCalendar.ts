export type DeviceCalendar = {
  id: string;
  /** Empty when the calendar has no name. */
  title: string;
  /** Always `#RRGGBB`. */
  color: string;
  /** The account's name. Empty when the calendar has none. */
  source: string;
  allowsModifications: boolean;
  isHolidayLike: boolean;
  /** The system's default calendar for new events. */
  isSystemDefault: boolean;
  /** Android only: the system calendar app hides it, so the store returns none of its events. */
  isHiddenBySystem: boolean;
};
