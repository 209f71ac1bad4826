import { Place, type Placement } from '../scenery';

/** A flower on a pad 28 points wide, with the origin on the waterline. */
export function WaterLily(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M0 0L13-2C10-7-14-7-14 0C-14 6 12 6 14 1Z" fill="#7DBB8C" />
      <Place x={-2} y={-1}>
        {[-64, 64, -32, 32, 0].map((rotation) => (
          <path
            key={rotation}
            d="M0 0Q-5-5 0-11Q5-5 0 0Z"
            fill="#FFF4F8"
            stroke="#EFA9C8"
            strokeWidth={0.6}
            transform={`rotate(${rotation})`}
          />
        ))}
      </Place>
    </Place>
  );
}
