import { createLine, Place, Radial, type Placement } from '../scenery';

/** An eight-petalled flower of radius 11 on a feathery stem, with the origin at its centre. */
export function Cosmos({ color, stemLength = 34, ...placement }: Placement & { color: string; stemLength?: number }) {
  return (
    <Place {...placement}>
      <path
        d={`M0 0Q4 ${stemLength / 2} 1 ${stemLength}M2 24l8-8m-4 4l5 0m-5 0l0-5M2 30l-9-8m4 4l-5 0m5 0l0-5`}
        {...createLine('#5F8248', 0.9)}
      />
      <Radial count={8}>
        <path
          d="M0 0Q-3.4-6-2.4-10.4L-1.1-10.1L0-11.2L1.1-10.1L2.4-10.4Q3.4-6 0 0Z"
          fill={color}
          stroke="#B8467A"
          strokeWidth={0.25}
        />
      </Radial>
      <circle r={4.4} fill="#C23A78" opacity={0.35} />
      <circle r={2.5} fill="#FFD24A" />
    </Place>
  );
}
