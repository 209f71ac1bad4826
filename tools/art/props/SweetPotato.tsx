import { createLine, createStroke, OUTLINE_COLOR, Place, type Placement } from '../scenery';

const SKIN_COLOR = '#A8406E';
const OUTLINE = createStroke(OUTLINE_COLOR, 1.2);

/** 38 by 14 points, centred on the origin. */
export function SweetPotato(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-19 1C-13-3-10-7 0-7S14-4 19-1C14 3 10 7 0 7S-13 5-19 1Z" fill={SKIN_COLOR} {...OUTLINE} />
      <path d="M-9-2.6Q-3-5 4-4.4" {...createLine('#D4769A', 1.5)} />
      <path d="M-6 2v1.6M2 1v2M9-1v1.6" {...createLine('#742A50', 0.9)} />
    </Place>
  );
}

/** A roasted half, 15 by 30 points, with the origin at the break and its flesh upwards. */
export function SweetPotatoHalf(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-7-2L-6-7L-3-8L0-11.6L3-9L5.6-8L7-2Z" fill="#FFD650" {...OUTLINE} />
      <path d="M-3-5L0-8" {...createLine('#FFF2B0', 1.5)} />
      <path d="M-7.4-3L-4-1L-1-3.4L2.6-1L7.4-3.4C8 7 4 12 0 18C-4 12-8 7-7.4-3Z" fill={SKIN_COLOR} {...OUTLINE} />
      <path d="M-3.6 2Q-3.4 5-1.6 7" {...createLine('#D4769A', 1.3)} />
    </Place>
  );
}
