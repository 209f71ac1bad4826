import { createRange, Foliage, Place, type Placement } from '../scenery';

/** A conical ginkgo, 170 points tall, with the origin at its root. */
export function GinkgoTree({
  seed,
  colors,
  trunkColor,
  ...placement
}: Placement & { seed: number; colors: readonly string[]; trunkColor: string }) {
  return (
    <Place {...placement}>
      <path d="M-6 0Q-3-20-3-70H3Q3-20 6 0ZM0-36L-16-60L-13-61L1-44L14-62L17-60Z" fill={trunkColor} />
      {createRange(5).map((tier) => (
        <Foliage
          key={tier}
          seed={seed * 5 + tier}
          x={0}
          y={-66 - tier * 23}
          width={92 - tier * 17}
          height={44}
          colors={colors}
          clumpRadius={5.4}
        />
      ))}
    </Place>
  );
}
