import { BLUSH_COLOR, createLine, createStroke, EYE_COLOR, OUTLINE_COLOR, Place, type Placement } from '../scenery';

const OUTLINE = createStroke(OUTLINE_COLOR, 1.1);

/** 28 points long, with the origin under its foot. */
export function Snail(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-12-11L-14-17M-8-11L-7-17" {...createLine(OUTLINE_COLOR, 1.1)} />
      <path d="M14 0H-9C-17 0-16-12-10-12C-5-12-6-5-3-5Q8-5 14 0Z" fill="#FFF1D2" {...OUTLINE} />
      <circle cx={2.5} cy={-10} r={8} fill="#F0B870" {...OUTLINE} />
      <path d="M2-10C5-12 6-6 2-6C-4-6-3-15 3-14.5C8-14 9-8 7-4" {...createLine('#A8683C', 1.1)} />
      <path d="M-12.3-8h.01M-8.8-8h.01" {...createLine(EYE_COLOR, 1.5)} />
    </Place>
  );
}

/** A sitting tree frog, 24 points wide, with the origin between its feet. */
export function TreeFrog(placement: Placement) {
  return (
    <Place {...placement}>
      <g fill="#8CCB5E" {...OUTLINE}>
        <path d="M-5 0H-11C-15-6-9-10-5-6H5C9-10 15-6 11 0Z" />
        <path d="M-6 0Q-9-7-6-11H6Q9-7 6 0Z" />
        <path d="M-9-17C-11-25-2-26-2-20H2C2-26 11-25 9-17C14-6-14-6-9-17Z" />
      </g>
      <ellipse cy={-4} rx={3.6} ry={3.2} fill="#F6FAD8" />
      <path d="M-5.6-19.5h.01M5.6-19.5h.01" {...createLine(EYE_COLOR, 2.6)} />
      <path d="M-6.8-14h.01M6.8-14h.01" {...createLine(BLUSH_COLOR, 3)} />
      <path d="M-3.4-15Q0-11.5 3.4-15" {...createLine(OUTLINE_COLOR, 1)} />
    </Place>
  );
}

/** A cloth charm for fine weather that hangs 38 points from the origin. */
export function TeruTeruBozu({ ribbonColor, ...placement }: Placement & { ribbonColor: string }) {
  return (
    <Place {...placement}>
      <path d="M0-20V8" {...createLine(OUTLINE_COLOR, 0.8)} />
      <g fill="#FFFFFF" {...OUTLINE}>
        <path d="M-3 20L-12 35Q-8 40-4 36Q0 41 4 36Q8 40 12 35L3 20Z" />
        <circle cy={14} r={8} />
      </g>
      <path d="M0 23L-5 21V26ZM0 23L5 21V26Z" fill={ribbonColor} {...createStroke(ribbonColor, 1.2)} />
      <path d="M-3 13h.01M3 13h.01" {...createLine(EYE_COLOR, 1.8)} />
      <path d="M-5 16h.01M5 16h.01" {...createLine(BLUSH_COLOR, 2.4)} />
      <path d="M-1.6 16Q0 18 1.6 16" {...createLine(OUTLINE_COLOR, 0.8)} />
    </Place>
  );
}

/** A pair of rain boots, 30 points tall, with the origin under the heels. */
export function RainBoots({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      {[10, -6].map((x, index) => (
        <Place key={x} x={x} y={index * 2}>
          <path d="M-5-26H8V0H-12C-17 0-16-9-9-9Q-5-10-5-14Z" fill={color} {...OUTLINE} />
          <path d="M-6-28H9V-24H-6ZM-15-2H8V1H-14Z" fill="#FFFDF6" {...OUTLINE} />
          <path d="M-1-19h.01M4-15h.01M0-10h.01M-8-5.5h.01M4-6h.01" {...createLine('#FFFFFF', 2.2)} />
        </Place>
      ))}
    </Place>
  );
}
