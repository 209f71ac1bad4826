import { createLine, createStroke, Place, Radial, type Placement } from '../../scenery';

// Each motif has a radius of about 12 and is centred on its origin.

export function Sunflower(placement: Placement) {
  return (
    <Place {...placement}>
      <Radial count={12}>
        <path d="M0-4Q-4.4-9 0-13Q4.4-9 0-4Z" fill="#FFD23F" {...createStroke('#F0AE2B', 0.5)} />
      </Radial>
      <circle r={5.6} fill="#8A5A3B" />
      <Radial count={7}>
        <circle cy={3.2} r={0.7} fill="#C58D55" />
      </Radial>
    </Place>
  );
}

export function MapleLeaf({ color = '#E2553C', ...placement }: Placement & { color?: string }) {
  return (
    <Place {...placement}>
      {[-120, -80, -40, 0, 40, 80, 120].map((angle) => (
        <Place key={angle} y={3} rotation={angle} scale={1 - (angle / 175) ** 2}>
          <path d="M0 1Q-6-6 0-15Q6-6 0 1Z" fill={color} />
        </Place>
      ))}
      <path d="M0 2Q0 8 1.5 11" {...createLine(color, 1.2)} />
    </Place>
  );
}

export function Snowflake({ color = '#FFFFFF', ...placement }: Placement & { color?: string }) {
  return (
    <Place {...placement}>
      <Radial count={6}>
        <path d="M0 0V-11M-3-9L0-6L3-9" {...createLine(color, 1.7)} />
      </Radial>
    </Place>
  );
}
