/** Stored in the database, so an id is never renamed or removed. */
export const STAMP_IDS = [
  'day-off',
  'work',
  'early-shift',
  'late-shift',
  'night-shift',
  'remote-work',
  'payday',
  'birthday',
  'date',
  'meal',
  'cafe',
  'drinks',
  'shopping',
  'travel',
  'salon',
  'nails',
  'exercise',
  'hospital',
  'dentist',
  'medicine',
  'pet',
  'study',
  'school',
  'movie',
  'concert',
  'cleaning',
  'garbage-day',
  'important',
] as const;

export type StampId = (typeof STAMP_IDS)[number];

export const MAX_STAMPS_PER_DAY = 3;
