import { createLine, createRange, createStroke, Place, Radial, type Placement } from '../scenery';

const PETAL_PATH = 'M0-7C-5.5-11-3.5-17 0-21C3.5-17 5.5-11 0-7Z';
const SEED_COUNT = 34;
const SEED_ANGLE = 137.5;

/** A flower head of radius 21. */
export function SunflowerHead({ outlineColor, ...placement }: Placement & { outlineColor?: string }) {
  const outline = outlineColor ? createStroke(outlineColor, 0.9) : createStroke('#EC9F1E', 0.4);
  return (
    <Place {...placement}>
      <Radial count={13}>
        <path d={PETAL_PATH} fill="#F7AE24" transform="rotate(14)" {...outline} />
      </Radial>
      <Radial count={13}>
        <path d={PETAL_PATH} fill="#FFD63F" {...outline} />
      </Radial>
      <circle r={10} fill="#7C4A28" />
      <circle cx={-1} cy={-1} r={7.6} fill="#9A6232" />
      {createRange(SEED_COUNT).map((index) => (
        <circle
          key={index}
          cx={1.5 * Math.sqrt(index)}
          r={0.65}
          fill="#E3A752"
          transform={`rotate(${index * SEED_ANGLE})`}
        />
      ))}
    </Place>
  );
}

export function SunflowerLeaf({ color = '#5BA552', ...placement }: Placement & { color?: string }) {
  return (
    <Place {...placement}>
      <path d="M0 0L5-2C4-13 20-12 28 2C16 10 5 8 5-1Z" fill={color} />
      <path d="M5-1Q17-4 28 2C16 10 5 8 5-1Z" fill="#17502E" opacity={0.2} />
      <path d="M0 0Q12-5 24 .5" {...createLine('#C2E38F', 0.7)} />
    </Place>
  );
}

/** A whole plant, with the origin at the centre of the flower head. */
export function Sunflower({ height, ...placement }: Placement & { height: number }) {
  return (
    <Place {...placement}>
      <path d={`M0 0Q4 ${height / 2} 1 ${height}`} {...createLine('#4C9448', 3.2)} />
      {createRange(Math.floor((height - 16) / 15)).map((index) => (
        <SunflowerLeaf
          key={index}
          x={2}
          y={28 + index * 15}
          mirrored={index % 2 === 0}
          color={index % 3 === 0 ? '#79BB58' : '#5BA552'}
        />
      ))}
      <SunflowerHead />
    </Place>
  );
}

/** A simplified head of radius 10, for a field seen from afar. */
export function DistantSunflower() {
  return (
    <>
      <Radial count={5}>
        <ellipse rx={2.9} ry={10} fill="#FFD63F" />
      </Radial>
      <circle r={4} fill="#A96F34" />
    </>
  );
}
