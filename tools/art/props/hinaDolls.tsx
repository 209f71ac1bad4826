import { PeachBlossom } from './PeachBlossom';
import {
  BLUSH_COLOR,
  createLine,
  createStroke,
  EYE_COLOR,
  Glow,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  type Placement,
} from '../scenery';

const THIN_OUTLINE = createStroke(OUTLINE_COLOR, 1);

interface CourtLadyProps extends Placement {
  utensil: 'pitcher' | 'cupStand' | 'ladle';
}

/** One of the three sake-serving ladies, 38 points tall, with the origin at the centre of her base. */
export function CourtLady({ utensil, ...placement }: CourtLadyProps) {
  return (
    <Place {...placement}>
      <path d="M-10-28H10L12-14H-12Z" fill="#3E3038" />
      <path d="M-6-20C-14-16-17-8-16-3H16C17-8 14-16 6-20Z" fill="#FFFDF6" {...THIN_OUTLINE} />
      <path d="M-6-10H6L13 0H-13Z" fill="#EE5A50" {...THIN_OUTLINE} />
      <path d="M-4-19L0-15M4-19L-2-13" {...createLine('#EE5A50', 1.3)} />
      <ellipse cy={-27} rx={10} ry={9} fill="#FFF1E2" {...THIN_OUTLINE} />
      <path d="M-10.6-25C-15-42 15-42 10.6-25Q8-31 0-33Q-8-31-10.6-25Z" fill="#3E3038" />
      <path d="M-6-26q2 1.8 4 0M2-26q2 1.8 4 0" {...createLine(EYE_COLOR, 0.9)} />
      <path d="M-6-23h.01M6-23h.01" {...createLine(BLUSH_COLOR, 3)} />
      <circle cy={-21.6} r={0.9} fill="#D93F3A" />
      <g fill="#F7C94F" {...createStroke(OUTLINE_COLOR, 0.7)}>
        {utensil === 'pitcher' && <path d="M-4-11Q0-19 4-11H7L4-6H-4ZM-4-11H4" />}
        {utensil === 'cupStand' && <path d="M-6-12H6V-9.6H3V-5H-3V-9.6H-6Z" />}
        {utensil === 'ladle' && <path d="M-9-12H-2L12-16V-14L-2-10Q-3-6-5.5-6Q-9-7-9-12Z" />}
      </g>
      <path d="M-6.6-8.6h.01M6.6-10h.01" {...createLine('#F6CFAE', 3.4)} />
    </Place>
  );
}

/** Diamond rice cakes in green, white and pink on their stand, with the origin at its base. */
export function Hishimochi(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-10 0L-7-8H7L10 0ZM-18-9L0-14L18-9L0-4Z" fill="#3E3038" {...createStroke('#E9B84A', 0.8)} />
      {['#9CD07E', '#FFFFFF', '#F9A8C0'].map((color, index) => (
        <Place key={color} y={-11 - index * 4.4}>
          <path d="M-14-4.4L0-9L14-4.4V0L0 4.4L-14 0Z" fill={color} {...THIN_OUTLINE} />
        </Place>
      ))}
      <path d="M-14-24.2L0-28.8L14-24.2L0-19.8Z" fill="#FDCCDA" {...THIN_OUTLINE} />
    </Place>
  );
}

/** The paper lamp of a doll display, 74 points tall, with the origin at its base. */
export function HinaLamp(placement: Placement) {
  return (
    <Place {...placement}>
      <Glow y={-58} radius={44} color="#FFF0B8" opacity={0.95} />
      <path d="M-8 0Q-2-3-1.2-10V-44H1.2V-10Q2-3 8 0Z" fill="#3E3038" {...THIN_OUTLINE} />
      <path d="M-5-45C-16-50-15-66-8-72H8C15-66 16-50 5-45Z" fill="#FFF8DC" {...PROP_OUTLINE} />
      <path d="M-2-46Q-9-58-3.6-71M2-46Q9-58 3.6-71" {...createLine('#F2B9A0', 0.8)} />
      <PeachBlossom y={-58} scale={0.6} />
      <path d="M-9-73H9M-6-44H6" {...createLine('#B8303A', 2.6)} />
    </Place>
  );
}
