import { createLine, Place, Radial, type Placement, type Point } from '../scenery';

const FLORET_POSITIONS: readonly Point[] = [
  [-5, 3],
  [5, 3],
  [-6, -3],
  [6, -3],
  [0, 5],
  [-2.6, -6],
  [3, -6],
  [0, -0.6],
];

/** A stem of rapeseed, 40 points tall, with the origin at its root. Each floret has four petals. */
export function Rapeseed(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M0 0V-28" {...createLine('#3F8A46', 1.5)} />
      <path d="M0-6Q-9-8-10-18Q-2-15 0-6ZM0-11Q8-12 9-21Q2-19 0-11Z" fill="#4F9E4E" />
      <path d="M-1.8-40h.01M1.8-40h.01M0-42h.01" {...createLine('#B4D24E', 2.6)} />
      {FLORET_POSITIONS.map(([x, y], index) => (
        <Place key={index} x={x} y={y - 31} rotation={index * 25}>
          <Radial count={4}>
            <circle cy={-1.9} r={1.75} fill={index < 2 ? '#F9C91E' : index > 4 ? '#FFF07A' : '#FFDF38'} />
          </Radial>
          <circle r={0.8} fill="#D9A21A" />
        </Place>
      ))}
    </Place>
  );
}
