import { Clip, createLine, createStroke, OUTLINE_COLOR, Place, PROP_OUTLINE, Radial, type Placement } from '../scenery';

export function Yuzu({ hasLeaf, ...placement }: Placement & { hasLeaf?: boolean }) {
  return (
    <Place {...placement}>
      <path
        d="M-10 0C-10-6-6-8-3-8Q0-10 3-8C6-8 10-6 10 0S5 8.6 0 8.6S-10 6-10 0Z"
        fill="#FFD83E"
        {...createStroke('#9A6414', 1.1)}
      />
      <path d="M8.6-2C9 6 0 9-6 5.6C2 6 7 3 8.6-2Z" fill="#F2B622" />
      <path d="M-7-1Q-6.6-4-4-5" {...createLine('#FFF6C0', 1.5)} />
      <path d="M2-2h.01M5-3h.01M4 1h.01M-1 2h.01" {...createLine('#D99A1A', 0.9)} />
      <circle cy={-7.4} r={1.3} fill="#4F8A48" />
      {hasLeaf && <path d="M0-8Q3-16 12-13Q8-6 0-8Z" fill="#5EA45A" {...createStroke('#3A6A3C', 0.9)} />}
    </Place>
  );
}

export function FloatingYuzu({ hasLeaf, rotation, ...placement }: Placement & { hasLeaf?: boolean }) {
  return (
    <Place {...placement}>
      <ellipse cy={4} rx={15} ry={4} fill="#FFE98A55" {...createStroke('#E9FAF2', 0.9)} />
      <Clip d="M-16-20H16V1Q0 10-16 1Z">
        <Yuzu hasLeaf={hasLeaf} rotation={rotation} />
      </Clip>
    </Place>
  );
}

export function RubberDuck(placement: Placement) {
  return (
    <Place {...placement}>
      <ellipse rx={22} ry={4.6} {...createLine('#E9FAF2', 0.9)} />
      <g {...PROP_OUTLINE}>
        <path d="M-13-10Q0-15 9-11L17-16Q19 1 4 1H-6Q-18 0-13-10Z" fill="#FFFBF0" />
        <path d="M-13-21L-21-19Q-19-14-12-16Z" fill="#F58A3C" />
        <circle cx={-7} cy={-19} r={8} fill="#FFFBF0" />
        <path d="M-1-7Q4-1 10-7" fill="none" />
      </g>
      <circle cx={-9.5} cy={-20.5} r={1.3} fill={OUTLINE_COLOR} />
    </Place>
  );
}

/** A snow-capped boulder, 44 by 24 points, with the origin at the centre of its base. */
export function SnowyRock(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-22 0Q-24-12-14-18Q0-25 13-19Q24-13 22 0Q0 4-22 0Z" fill="#9A90A2" />
      <path d="M13-19Q24-13 22 0Q10 2.4-2 2Q14-4 13-19Z" fill="#7E748C" />
      <path d="M-20-12Q-16-24 0-24Q16-24 20-13Q15-9 10-13Q4-8-2-13Q-8-9-12-13Q-17-9-20-12Z" fill="#FFFAF6" />
    </Place>
  );
}

/** A winter camellia of radius 8, with two leaves and a cap of snow. */
export function Camellia(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M0 0Q-6 10-16 6Q-10-3 0 0ZM0 0Q4 12 14 10Q12 0 0 0Z" fill="#4F9A72" />
      <Radial count={5}>
        <circle cy={-3.8} r={4} fill="#F0585C" />
      </Radial>
      <circle r={2.4} fill="#FFD83E" />
      <path d="M-7-5Q0-13 7-5Q0-7-7-5Z" fill="#FFFFFF" {...createStroke('#FFFFFF', 1.4)} />
    </Place>
  );
}
