import { Clip, createLine, createStroke, KINAKO_OUTLINE, OUTLINE_COLOR, Place, type Placement } from '../scenery';

type GoldfishProps = Placement & { color?: string; patchColor?: string; isOutlined?: boolean };

const BODY_PATH = 'M-10 0C-9-7 2-7 6 0C2 7-9 7-10 0Z';

/** A fantail goldfish, 27 points long, facing left. */
export function Goldfish({ color = '#F2513F', patchColor, isOutlined, ...placement }: GoldfishProps) {
  const outline = isOutlined ? createStroke(OUTLINE_COLOR, 1) : undefined;
  return (
    <Place {...placement}>
      <g fill={color} fillOpacity={isOutlined ? 1 : 0.8} {...outline}>
        <path d="M4 0C8-9 14-10 17-7C14-5 15-2 11 0C16 2 14 6 16 8C11 10 7 6 4 0Z" />
        <path d="M-5-4Q-1-11 3-3ZM-5 4Q-3 10 0 8L-1 3Z" />
      </g>
      <path d={BODY_PATH} fill={color} {...outline} />
      {patchColor && <path d="M-3-4.6Q2-4 4-1Q0 0-1 4.4Q-5 1-3-4.6Z" fill={patchColor} />}
      <circle cx={-6} cy={-1} r={1.7} fill="#FFFFFF" />
      <circle cx={-6.3} cy={-1} r={1} fill="#2E2626" />
    </Place>
  );
}

/** A paper scoop for Kinako's paw slot, with a hole in its paper and the origin on its handle. */
export function TornPoi(placement: Placement) {
  return (
    <Place {...placement}>
      <path
        d="M-21-44a21 21 0 1 0 42 0a21 21 0 1 0-42 0M-3-64Q-1-57-6-54Q0-52-3-46L-9-41Q-1-42 1-37Q5-42 9-38Q13-44 20-42Q21-64-3-64Z"
        fill="#FFFFFF"
        fillRule="evenodd"
        {...createStroke('#8A7A86', 1.4)}
      />
      <g {...createLine(OUTLINE_COLOR, 7.6)}>
        <path d="M0 12V-22" />
        <circle cy={-44} r={22} />
      </g>
      <g {...createLine('#FF8FB1', 3.4)}>
        <path d="M0 12V-22" />
        <circle cy={-44} r={22} />
      </g>
    </Place>
  );
}

/** A bowl of water for a mascot's slot, with the origin at the centre of its rim. */
export function CatchBowl(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-26 0C-26 30 26 30 26 0Z" fill="#FFD45E" {...KINAKO_OUTLINE} />
      <ellipse rx={26} ry={7} fill="#9FE3F2" {...KINAKO_OUTLINE} />
    </Place>
  );
}

const BALLOON_PATH = 'M0-11C7-11 11-4 11 1A11 11 0 0 1-11 1C-11-4-7-11 0-11Z';

/** A water balloon yo-yo of radius 11. */
export function WaterYoyo({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <path d="M0-10L-2-14H2Z" fill={color} />
      <path d={BALLOON_PATH} fill={color} />
      <Clip d={BALLOON_PATH}>
        <path d="M-12-3Q0 3 12-5M-12 5Q0 9 12 1" {...createLine('#FFFFFF', 1.2)} />
        <path d="M-12 1Q0 7 12-2" {...createLine('#FFF0A8', 0.8)} />
        <path d="M-4-6h.01M4-5h.01M3 9h.01" {...createLine('#FFFFFF', 2.2)} />
      </Clip>
    </Place>
  );
}
