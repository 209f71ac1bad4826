import { createLine, createRange, createStroke, Place, Radial, type Placement } from '../scenery';

/** A peach blossom of radius 8. Its petals are pointed, unlike those of plum and cherry. */
export function PeachBlossom({ color = '#F985AC', ...placement }: Placement & { color?: string }) {
  return (
    <Place {...placement}>
      <Radial count={5}>
        <path d="M0 0C-5-2-4-6 0-8.6C4-6 5-2 0 0Z" fill={color} {...createStroke('#DE5688', 0.4)} />
      </Radial>
      <circle r={2} fill="#D63C74" />
      <Radial count={5}>
        <circle cy={2.6} r={0.6} fill="#FFF0B0" />
      </Radial>
    </Place>
  );
}

/** A straight flowering shoot that grows upwards from the origin. */
export function PeachShoot({ length, ...placement }: Placement & { length: number }) {
  return (
    <Place {...placement}>
      <path d={`M0 0V${-length}`} {...createLine('#7A5048', 1.6)} />
      <path d="M0 0Q-5-5-2-10Q2-5 0 0Z" fill="#8CC66E" transform={`translate(0 ${-length + 2})`} />
      {createRange(Math.floor(length / 9) - 1).map((index) => (
        <PeachBlossom
          key={index}
          x={index % 2 === 0 ? 2.4 : -2.4}
          y={-length + 4 + index * 9}
          rotation={index * 25}
          scale={Math.min(0.85, 0.5 + index * 0.12)}
          color={index % 3 === 1 ? '#FFC4D6' : undefined}
        />
      ))}
    </Place>
  );
}
