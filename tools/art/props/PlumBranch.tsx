import {
  createLine,
  createRandom,
  createRange,
  createStroke,
  interpolatePoint,
  Place,
  Radial,
  type Placement,
  type Point,
} from '../scenery';

/** A round-petalled plum blossom of radius 7. */
export function PlumBlossom({ color = '#E8487A', ...placement }: Placement & { color?: string }) {
  return (
    <Place {...placement}>
      <Radial count={5}>
        <circle cy={-3.8} r={3.2} fill={color} {...createStroke('#C22F62', 0.35)} />
      </Radial>
      <circle r={2.2} fill="#FFE6EA" opacity={0.8} />
      <Radial count={7}>
        <circle cy={-2.7} r={0.55} fill="#FFD45E" />
      </Radial>
      <circle r={0.9} fill="#E9A93A" />
    </Place>
  );
}

interface PlumBranchProps {
  seed: number;
  /** The joints from the base to the tip. */
  joints: readonly [Point, Point, ...Point[]];
  width: number;
  blossomColors: readonly string[];
  /** Blossoms or buds for each segment between two joints. */
  blossomCount?: number;
  barkColor?: string;
  hasSnow?: boolean;
}

/** An angular branch that tapers towards its tip. */
export function PlumBranch({
  seed,
  joints,
  width,
  blossomColors,
  blossomCount = 3,
  barkColor = '#634650',
  hasSnow,
}: PlumBranchProps) {
  const random = createRandom(seed);
  const segments = joints.slice(1).map((end, index) => ({
    start: joints[index] ?? end,
    end,
    thickness: width * (1 - (0.85 * index) / (joints.length - 1)),
  }));
  return (
    <>
      {hasSnow &&
        segments.map(({ start, end, thickness }, index) => (
          <path
            key={index}
            d={`M${start}L${end}`}
            transform={`translate(0 ${-thickness * 0.4 - 1.4})`}
            {...createLine('#FFFFFF', thickness + 1.6)}
          />
        ))}
      {segments.map(({ start, end, thickness }, index) => (
        <path key={index} d={`M${start}L${end}`} {...createLine(barkColor, thickness)} />
      ))}
      {segments.flatMap(({ start, end }, segmentIndex) =>
        createRange(blossomCount).map((index) => {
          const [x, y] = interpolatePoint(start, end, (index + 1) / blossomCount);
          const offset = (index % 2 === 0 ? 1 : -1) * random.getNumber(1.5, 4);
          return (
            <Place key={`${segmentIndex}-${index}`} x={x + offset * 0.6} y={y + offset}>
              {random.getNumber(0, 1) < 0.25 ? (
                <circle r={2.2} fill="#D63568" />
              ) : (
                <PlumBlossom
                  color={random.pickItem(blossomColors)}
                  scale={random.getNumber(0.65, 1)}
                  rotation={random.getNumber(0, 72)}
                />
              )}
            </Place>
          );
        }),
      )}
    </>
  );
}
