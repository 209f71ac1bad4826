import { createLine, createRandom, createRange, OUTLINE_COLOR, Place, type Placement } from '../scenery';

interface WisteriaRacemeProps extends Placement {
  seed: number;
  length: number;
  /** Floret tones from the open flowers at the top to the buds at the tip. */
  colors: readonly string[];
  /** Outlines the cluster, for a foreground prop. */
  outlineWidth?: number;
}

const ROW_HEIGHT = 4;

/** Returns two florets a row, from the tip to the top. */
function createFlorets(seed: number, length: number, toneCount: number) {
  const random = createRandom(seed);
  const rowCount = Math.round(length / ROW_HEIGHT);
  return createRange(rowCount).flatMap((rowIndex) => {
    const ratio = 1 - rowIndex / rowCount;
    const spread = 5.6 * (1 - ratio ** 2) * (rowIndex % 2 === 0 ? 1 : 0.4);
    return [-spread, spread].map((offset, sideIndex) => ({
      toneIndex: Math.floor(ratio * (toneCount - 1) + random.getNumber(0, 0.6) + sideIndex * 0.39),
      radius: 4.1 - ratio ** 2 * 2.5,
      placement: { x: offset + random.getNumber(-0.7, 0.7), y: ratio * length, rotation: offset * -6 },
    }));
  });
}

/** A tapering cluster of wisteria that hangs from the origin. */
export function WisteriaRaceme({ seed, length, colors, outlineWidth, ...placement }: WisteriaRacemeProps) {
  const florets = createFlorets(seed, length, colors.length);
  return (
    <Place {...placement}>
      {outlineWidth !== undefined &&
        florets.map(({ radius, placement: { x, y } }, index) => (
          <circle key={index} cx={x} cy={y} r={radius * 0.9 + outlineWidth} fill={OUTLINE_COLOR} />
        ))}
      <path d={`M0 0V${length - 2}`} {...createLine('#9DB58E', 0.6)} />
      {florets.map(({ toneIndex, radius, placement: floretPlacement }, index) => (
        <Place key={index} {...floretPlacement}>
          <ellipse rx={radius} ry={radius * 0.8} fill={colors[toneIndex]} />
          <ellipse
            cy={radius * 0.55}
            rx={radius * 0.36}
            ry={radius * 0.55}
            fill={colors[Math.min(toneIndex + 1, colors.length - 1)]}
          />
        </Place>
      ))}
    </Place>
  );
}
