import refillColors from '@assets/refills/colors.json';

import type { RefillId } from '@/domain/pages/refillId';

import type { ColorScheme } from '../theme/theme';

export type Refill = {
  background: number;
  accentColor: string;
  textColor: string;
  /** The flat colour between the header and the footer. */
  backgroundColor: string;
  /** The mean colour of the header, shown until the image is decoded. */
  skyColor: string;
  statusBarStyle: string;
};

// Metro resolves only literal asset paths.
const backgrounds: Record<RefillId, number> = {
  '01-month': require('@assets/refills/01-month.webp'),
  '01-week': require('@assets/refills/01-week.webp'),
  '01-day': require('@assets/refills/01-day.webp'),
  '02-month': require('@assets/refills/02-month.webp'),
  '02-week': require('@assets/refills/02-week.webp'),
  '02-day': require('@assets/refills/02-day.webp'),
  '03-month': require('@assets/refills/03-month.webp'),
  '03-week': require('@assets/refills/03-week.webp'),
  '03-day': require('@assets/refills/03-day.webp'),
  '04-month': require('@assets/refills/04-month.webp'),
  '04-week': require('@assets/refills/04-week.webp'),
  '04-day': require('@assets/refills/04-day.webp'),
  '05-month': require('@assets/refills/05-month.webp'),
  '05-week': require('@assets/refills/05-week.webp'),
  '05-day': require('@assets/refills/05-day.webp'),
  '06-month': require('@assets/refills/06-month.webp'),
  '06-week': require('@assets/refills/06-week.webp'),
  '06-day': require('@assets/refills/06-day.webp'),
  '07-month': require('@assets/refills/07-month.webp'),
  '07-week': require('@assets/refills/07-week.webp'),
  '07-day': require('@assets/refills/07-day.webp'),
  '08-month': require('@assets/refills/08-month.webp'),
  '08-week': require('@assets/refills/08-week.webp'),
  '08-day': require('@assets/refills/08-day.webp'),
  '09-month': require('@assets/refills/09-month.webp'),
  '09-week': require('@assets/refills/09-week.webp'),
  '09-day': require('@assets/refills/09-day.webp'),
  '10-month': require('@assets/refills/10-month.webp'),
  '10-week': require('@assets/refills/10-week.webp'),
  '10-day': require('@assets/refills/10-day.webp'),
  '11-month': require('@assets/refills/11-month.webp'),
  '11-week': require('@assets/refills/11-week.webp'),
  '11-day': require('@assets/refills/11-day.webp'),
  '12-month': require('@assets/refills/12-month.webp'),
  '12-week': require('@assets/refills/12-week.webp'),
  '12-day': require('@assets/refills/12-day.webp'),
};

export function getRefill(id: RefillId): Refill {
  return { ...refillColors[id], background: backgrounds[id] };
}

/** Dark mode dims every refill, so its status bar is always light. */
export function getStatusBarStyle({ statusBarStyle }: Refill, scheme: ColorScheme): 'light' | 'dark' {
  return scheme === 'dark' || statusBarStyle === 'light' ? 'light' : 'dark';
}
