import { StackActions, useNavigation } from '@react-navigation/native';

import { getMinuteOfDay } from '@/domain/dates/instant';
import { getScheduleRange, type Schedule } from '@/domain/events/calendarEvent';

import { usePlanner } from '../state/AppContext';

/** Returns a function that closes every screen above the planner and shows the start of `schedule`. */
export function useReturnToPlanner(): (schedule: Schedule) => void {
  const navigation = useNavigation();
  const showDate = usePlanner((state) => state.showDate);

  return (schedule) => {
    showDate(getScheduleRange(schedule).firstDay, schedule.allDay ? undefined : getMinuteOfDay(schedule.startDate));
    navigation.dispatch(StackActions.popToTop());
  };
}
