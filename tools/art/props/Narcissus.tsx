import { createLine, createStroke, Place, Radial, type Placement, type Point } from '../scenery';

const FLOWER_POSITIONS: readonly Point[] = [
  [-8, -24],
  [8, -27],
  [0, -34],
];

/** A clump of winter narcissus, 40 points tall, with the origin at its root. */
export function Narcissus(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-3 0Q-6-16-17-24Q-11-10-7 0ZM3 0Q7-16 17-22Q11-9 7 0ZM-2 0Q-6-20-3-32Q0-16 2 0Z" fill="#3F8F62" />
      <path d="M-5 0Q-9-8-17-11Q-9-12-1 0ZM1 0Q2-18 7-24Q6-10 5 0Z" fill="#68B076" />
      {FLOWER_POSITIONS.map(([x, y]) => (
        <g key={x}>
          <path d={`M0 0Q0 ${y / 2} ${x} ${y}`} {...createLine('#58A06C', 1.2)} />
          <Place x={x} y={y} rotation={x * 3}>
            <Radial count={6}>
              <path d="M0 0Q-4.4-4 0-7Q4.4-4 0 0Z" fill="#FFFFFF" {...createStroke('#C9BC94', 0.4)} />
            </Radial>
            <circle r={2} fill="#F59E2A" {...createStroke('#FFD23E', 1.2)} />
          </Place>
        </g>
      ))}
    </Place>
  );
}
