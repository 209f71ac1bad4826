import { createLine, createRange, createStroke, OUTLINE_COLOR, Place, type Placement } from '../scenery';

/** Shade, body and highlight colours of each variety. */
const GRAPE_TONES = {
  kyoho: ['#5C3A8E', '#7F55B8', '#CDB4F0'],
  koshu: ['#A84A7E', '#CF6F9E', '#F7C9DE'],
  muscat: ['#8FBA4A', '#B9DB6A', '#F0FAC2'],
} as const;

export type GrapeVariety = keyof typeof GRAPE_TONES;

const ROW_COUNTS = [3, 4, 3, 3, 2, 1];

type GrapeProps = Placement & { variety: GrapeVariety; isOutlined?: boolean; opacity?: number };

/** One berry of radius 4.4. */
export function Grape({ variety, isOutlined, ...placement }: GrapeProps) {
  const [shadeColor, bodyColor, highlightColor] = GRAPE_TONES[variety];
  return (
    <Place {...placement}>
      <circle r={4.4} fill={shadeColor} {...(isOutlined && createStroke('#47304A', 0.9))} />
      <circle cx={-0.5} cy={-0.6} r={3.3} fill={bodyColor} />
      <circle cx={-1.4} cy={-1.6} r={1} fill={highlightColor} />
    </Place>
  );
}

/** A bunch, 46 points long, with the origin at the top of its stalk. */
export function GrapeBunch({ variety, isOutlined, ...placement }: GrapeProps) {
  const berries = ROW_COUNTS.flatMap((count, rowIndex) =>
    createRange(count).map((index) => ({
      x: (index - (count - 1) / 2) * 7.4 + (rowIndex === 3 ? 1.2 : 0),
      y: 12 + rowIndex * 6 + (index % 2),
    })),
  );
  return (
    <Place {...placement}>
      <path d="M0 0Q1.5 5 0 12" {...createLine('#7A6A3A', 1.8)} />
      {berries.reverse().map((berry, index) => (
        <Grape key={index} {...berry} variety={variety} isOutlined={isOutlined} />
      ))}
    </Place>
  );
}

export function GrapeLeaf({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <path
        d="M0-6Q-4-12-9-9L-8-5Q-13-4-13 2L-9 3L-9 7L-4 6Q-4 10 0 13Q4 10 4 6L9 7L9 3L13 2Q13-4 8-5L9-9Q4-12 0-6Z"
        fill={color}
        {...createStroke(color, 1.2)}
      />
      <path d="M0-5V9M0-4L-9 1M0-4L9 1M0-4L-6-7M0-4L6-7" {...createLine('#F2F7C4', 0.6)} opacity={0.7} />
    </Place>
  );
}

export function Tendril(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M0 0C-2 8 7 10 6 6S-3 10 1 15S9 14 6 13S1 19 4 22" {...createLine('#7FA84E', 0.9)} />
    </Place>
  );
}

/** A wicker basket, 62 points wide, with the origin under its base. */
export function HarvestBasket(placement: Placement) {
  const outline = createStroke(OUTLINE_COLOR, 1.4);
  return (
    <Place {...placement}>
      <path d="M-29-21L-24-3Q-23 0-19 0H19Q23 0 24-3L29-21Z" fill="#DDA964" {...outline} />
      <path d="M-25-14H25M-22-4.5H23" {...createLine('#F5D79C', 2.6)} strokeDasharray="4 6" />
      <path d="M-20-9.2H24" {...createLine('#B57E42', 2.6)} strokeDasharray="4 6" />
      <rect x={-31} y={-24} width={62} height={6} rx={3} fill="#EDC583" {...outline} />
    </Place>
  );
}
