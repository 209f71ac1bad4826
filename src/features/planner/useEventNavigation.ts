import { useNavigation } from '@react-navigation/native';

import { containsDay, SUPPORTED_RANGE, type Day } from '@/domain/dates/day';
import type { CalendarEvent } from '@/domain/events/calendarEvent';
import { useWriteAccess } from '@/shared/state/useWriteAccess';

export function useEventNavigation() {
  const navigation = useNavigation();
  const checkWriteAccess = useWriteAccess();

  return {
    openEvent: (event: CalendarEvent) => navigation.navigate('EventDetail', { event }),
    /** Without `minuteOfDay` the editor chooses the time. */
    startNewEvent(day: Day, minuteOfDay?: number) {
      if (containsDay(SUPPORTED_RANGE, day) && checkWriteAccess())
        navigation.navigate('EventEditor', { mode: 'create', day, minuteOfDay });
    },
  };
}
