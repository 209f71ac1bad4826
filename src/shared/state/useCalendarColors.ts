import { getEventColors, type EventColors } from '../theme/eventColors';
import { useTheme } from '../theme/ThemeProvider';
import { useCalendars } from './AppContext';

/** Returns a function from a calendar's id to the colours of its events. */
export function useCalendarColors(): (calendarId: string) => EventColors {
  const calendars = useCalendars((state) => state.calendars);
  const { scheme, colors } = useTheme();
  const fallbackColor = colors.inactive;
  const colorsById = new Map(calendars.map(({ id, color }) => [id, getEventColors(color, scheme)]));
  return (calendarId) => colorsById.get(calendarId) ?? getEventColors(fallbackColor, scheme);
}
