import type { ComponentType } from 'react';
import type { StampId } from '../../../src/domain/stamps';
import type { Area } from '../scenery';
import { Dentist, Exercise, Hospital, Medicine, Nails, Salon } from './care';
import { Cleaning, GarbageDay, Pet, School, Study } from './home';
import { Birthday, Cafe, Concert, DateHeart, Drinks, Meal, Movie, Shopping, Travel } from './outings';
import { DayOff, EarlyShift, Important, LateShift, NightShift, Payday, RemoteWork, Work } from './work';

/** A stamp's outline stays within 4 to 96, which leaves room for the border. */
export const STAMP_AREA: Area = { x: 0, y: 0, width: 100, height: 100 };

export const STAMP_PICTURES: Record<StampId, ComponentType> = {
  'day-off': DayOff,
  work: Work,
  'early-shift': EarlyShift,
  'late-shift': LateShift,
  'night-shift': NightShift,
  'remote-work': RemoteWork,
  payday: Payday,
  birthday: Birthday,
  date: DateHeart,
  meal: Meal,
  cafe: Cafe,
  drinks: Drinks,
  shopping: Shopping,
  travel: Travel,
  salon: Salon,
  nails: Nails,
  exercise: Exercise,
  hospital: Hospital,
  dentist: Dentist,
  medicine: Medicine,
  pet: Pet,
  study: Study,
  school: School,
  movie: Movie,
  concert: Concert,
  cleaning: Cleaning,
  'garbage-day': GarbageDay,
  important: Important,
};
