import { createLine, Glow, Place, type Placement } from '../scenery';

/** A lit paper lantern, 32 points tall, with the origin at its top. */
export function Chochin({ color = '#F2553F', ...placement }: Placement & { color?: string }) {
  return (
    <Place {...placement}>
      <Glow y={16} radius={30} color="#FFD48E" opacity={0.7} />
      <rect x={-5} width={10} height={32} rx={1} fill="#3A2430" />
      <rect x={-11} y={3} width={22} height={26} rx={10} fill={color} />
      <Glow y={16} radius={11} radiusY={13} color="#FFF0B8" opacity={1} />
      <path d="M-9 8H9M-11 12H11M-11 16H11M-11 20H11M-9 24H9" {...createLine('#B8352F', 0.5)} opacity={0.6} />
    </Place>
  );
}
