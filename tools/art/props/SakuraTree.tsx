import { Foliage, Place, SakuraBlossom, Scatter, type Placement } from '../scenery';

interface SakuraTreeProps extends Placement {
  seed: number;
  /** Blossom tones from darkest to lightest. */
  colors: readonly string[];
  trunkColor: string;
  blossomCount?: number;
}

const TRUNK_PATH =
  'M-12 0C-6-12-5-40-8-62C-12-82-30-98-58-108L-56-113C-34-107-16-96-5-82C-6-98-10-112-16-128L-10-130C-3-114 2-100 4-84C12-98 24-108 40-114L42-109C24-98 12-82 9-62C7-40 8-12 14 0Z';

const BRANCH_TIPS = [
  [-56, -109],
  [-13, -126],
  [41, -110],
] as const;

/** A cherry tree in full bloom, about 190 by 180 points, with the origin at its root. */
export function SakuraTree({ seed, colors, trunkColor, blossomCount = 0, ...placement }: SakuraTreeProps) {
  return (
    <Place {...placement}>
      <Foliage seed={seed} x={0} y={-124} width={170} height={80} colors={colors.slice(0, 2)} clumpRadius={9} />
      <path d={TRUNK_PATH} fill={trunkColor} />
      <path d="M14 0H5Q1-40 4-74L10-66C7-40 8-12 14 0Z" fill="#3A2924" opacity={0.16} />
      <Foliage seed={seed + 1} x={0} y={-152} width={130} height={62} colors={colors} clumpRadius={8} />
      <Foliage seed={seed + 2} x={-58} y={-124} width={80} height={42} colors={colors} clumpRadius={7} />
      <Foliage seed={seed + 3} x={54} y={-122} width={80} height={44} colors={colors} clumpRadius={7} />
      {BRANCH_TIPS.map(([x, y]) => (
        <Foliage key={x} seed={seed + x} x={x} y={y} width={32} height={20} colors={colors} clumpRadius={5} />
      ))}
      <Scatter
        seed={seed}
        count={blossomCount}
        area={{ x: -80, y: -156, width: 160, height: 50 }}
        scaleRange={[0.3, 0.55]}
        maxRotation={36}
      >
        <SakuraBlossom />
      </Scatter>
    </Place>
  );
}
