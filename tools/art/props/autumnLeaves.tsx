import { createLine, createStroke, Place, type Placement } from '../scenery';

type LeafProps = Placement & { color: string; outlineColor?: string; opacity?: number };

const MAPLE_PATH =
  'M0-11Q3.8-7.4 2.4-4.2Q5-7.4 8.6-7Q8.2-3 4.8-1.2Q8-1.4 10.4 1.4Q7 3.8 3.8 2.6Q5.2 3.8 5 6Q2 5.8 0 3.6Q-2 5.8-5 6Q-5.2 3.8-3.8 2.6Q-7 3.8-10.4 1.4Q-8-1.4-4.8-1.2Q-8.2-3-8.6-7Q-5-7.4-2.4-4.2Q-3.8-7.4 0-11Z';
const GINKGO_PATH = 'M0 4Q-3-1-10-2Q-9-9-1.6-10L0-5.6L1.6-10Q9-9 10-2Q3-1 0 4Z';

/** A seven-lobed Japanese maple leaf of radius 11, with its stalk ending at (0, 10). */
export function MapleLeaf({ color, outlineColor, ...placement }: LeafProps) {
  return (
    <Place {...placement}>
      <path d="M0 2V10" {...createLine(outlineColor ?? color, 0.9)} />
      <path d={MAPLE_PATH} fill={color} {...(outlineColor && createStroke(outlineColor, 0.7))} />
      <path d="M0 1V-7M0 1L5.6-5M0 1L-5.6-5M-7 .6L0 1L7 .6" {...createLine('#FFE2B0', 0.4)} opacity={0.55} />
    </Place>
  );
}

/** A notched, fan-shaped leaf of radius 10, with its stalk ending at (0, 11). */
export function GinkgoLeaf({ color, outlineColor, ...placement }: LeafProps) {
  return (
    <Place {...placement}>
      <path d="M0 3V11" {...createLine(outlineColor ?? color, 1)} />
      <path d={GINKGO_PATH} fill={color} {...(outlineColor && createStroke(outlineColor, 0.8))} />
      <path
        d="M-.6 0L-6.6-4.6M-.3-1L-3.4-7.4M.3-1L3.4-7.4M.6 0L6.6-4.6"
        {...createLine('#B97A14', 0.4)}
        opacity={0.4}
      />
    </Place>
  );
}
