import { createLine, createStroke, Foliage, OUTLINE_COLOR, Place, Radial, type Placement } from '../scenery';

const SMALL_OUTLINE = createStroke(OUTLINE_COLOR, 1);

export function Starfish({ color = '#FF9466', ...placement }: Placement & { color?: string }) {
  return (
    <Place {...placement}>
      <path
        d="M-1.5-10Q0-12.5 1.5-10L3.6-4.6L9.4-4.3Q12-3.6 10.2-1.6L5.6 2L7.2 7.6Q7.4 10.2 4.8 9L0 5.8L-4.8 9Q-7.4 10.2-7.2 7.6L-5.6 2L-10.2-1.6Q-12-3.6-9.4-4.3L-3.6-4.6Z"
        fill={color}
        {...SMALL_OUTLINE}
      />
      <Radial count={5}>
        <path d="M0-3v.01M0-6.5v.01" {...createLine('#FFF3D6', 1.4)} />
      </Radial>
    </Place>
  );
}

export function Scallop({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <path d="M-4 8V4H4V8Z" fill={color} {...SMALL_OUTLINE} />
      <path d="M0 7L-10-1Q-11-5-7-6Q-6-10-2.5-9Q0-11.5 2.5-9Q6-10 7-6Q11-5 10-1Z" fill={color} {...SMALL_OUTLINE} />
      <path d="M-1.5 3L-6-4.5M-.5 2L-2.2-7M.5 2L2.2-7M1.5 3L6-4.5" {...createLine('#FFFFFF', 1)} />
    </Place>
  );
}

export function Crab(placement: Placement) {
  return (
    <Place {...placement}>
      {[false, true].map((mirrored) => (
        <Place key={String(mirrored)} mirrored={mirrored}>
          <path d="M8-5l6 1l2 3M7-3l5 2l1 3M8-8l5-4M3.5-11v-4" {...createLine(OUTLINE_COLOR, 1.2)} />
          <path d="M13-11C7-13 9-20 12-20L14-15.5L16.5-19C20-16 18-10 13-11Z" fill="#F4705C" {...SMALL_OUTLINE} />
          <circle cx={3.5} cy={-15} r={2.2} fill="#FFFFFF" {...SMALL_OUTLINE} />
          <circle cx={3.5} cy={-15} r={0.9} fill={OUTLINE_COLOR} />
        </Place>
      ))}
      <ellipse cy={-6} rx={10} ry={6.5} fill="#F4705C" {...SMALL_OUTLINE} />
      <path d="M-2.5-6Q0-3.5 2.5-6" {...createLine(OUTLINE_COLOR, 1)} />
    </Place>
  );
}

export function Sandcastle(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M0-28V-40L10-36.5L0-33" fill="#F4705C" {...SMALL_OUTLINE} />
      <path d="M-8-10L-7-29h3.5v3h2v-3h3v3h2v-3H7L8-10Z" fill="#F5D494" {...SMALL_OUTLINE} />
      <path d="M-21 0L-19-18h3v3h3v-3h3V-12H10V-18h3v3h3v-3h3L21 0Z" fill="#EEC47C" {...SMALL_OUTLINE} />
      <path d="M-4 0V-4A4 4 0 0 1 4-4V0ZM-1.5-17v-4h3v4Z" fill="#A9794A" />
    </Place>
  );
}

export function LighthouseIsland(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-44 0L-36-13L-20-20H50V0Z" fill="#B9B3A6" />
      <path d="M-30 0L-24-16L-18 0ZM-4 0L2-16L12 0Z" fill="#9A9CA0" />
      <path d="M-6-20L-4-50H4L6-20Z" fill="#FFFFFF" stroke="#8FAAC8" strokeWidth={0.7} />
      <path d="M-5-36L-4.5-43H4.5L5-36ZM-5-56L0-62L5-56ZM-6-51H6V-49H-6Z" fill="#EE6A5E" />
      <path d="M-3-56H3V-51H-3Z" fill="#FFE9A0" />
      <path d="M1.5-49H4L6-20H2Z" fill="#56639F" opacity={0.15} />
      <Foliage seed={2} x={-12} y={-18} width={50} height={13} colors={['#4FA883', '#79C68F']} clumpRadius={3.4} />
      <Foliage seed={3} x={26} y={-21} width={48} height={26} colors={['#3F9879', '#62B886', '#8CD297']} />
      <path d="M-50 0H50" {...createLine('#FFFFFF', 1.6)} />
    </Place>
  );
}

/** A leaping dolphin, 44 points long, facing left. */
export function Dolphin(placement: Placement) {
  return (
    <Place {...placement}>
      <path
        d="M-22 2L-17-3C-14-12-6-13-1-13Q3-19 8-18L6-11C13-7 17-1 18 5L24 9L17 10L12 14L13 6C9 1 3-1-3-1L-2 5L-8 0Q-15 1-22 4Z"
        fill="#4A7FC4"
      />
      <path d="M-21 3Q-6-9 9 0Q0-2-8 0Q-15 1-21 3Z" fill="#E6F4FF" />
      <circle cx={-13} cy={-4.5} r={1} fill="#1E3558" />
      <path d="M12 19Q9 13 6 13M20 19Q23 14 27 14M8 20H25" {...createLine('#FFFFFF', 1.6)} />
    </Place>
  );
}

export function Sailboat(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M0-4V-24Q9-14 10-4Z" fill="#F4806E" />
      <path d="M-1.5-4V-19L-9-4Z" fill="#FFD45E" />
      <path d="M-11-3H12L8 1H-8Z" fill="#FFFFFF" />
    </Place>
  );
}
