import { createStroke, OUTLINE_COLOR, type Area } from '../../scenery';

export const STATE_AREA: Area = { x: 0, y: 0, width: 200, height: 150 };
export const GUIDE_AREA: Area = { x: 0, y: 0, width: 300, height: 220 };

/** Matches Kinako's outline at the default scale. */
export const OUTLINE = createStroke(OUTLINE_COLOR, 1.7);

export const COLORS = {
  paper: '#FFFDF9',
  grid: '#EADFD2',
  ink: '#B9ABA2',
  accent: '#D2456F',
  accentTint: '#FBE4EB',
  holiday: '#DC4655',
  rose: '#EC7397',
  blue: '#6BA3E5',
  green: '#66B98C',
  gold: '#F8C84E',
} as const;
