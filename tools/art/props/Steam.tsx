import { createLine, Place, type Placement } from '../scenery';

/** Two wisps, 14 points tall, with the origin at their base. */
export function Steam(placement: Placement) {
  return (
    <Place {...placement} opacity={0.85}>
      <path d="M-3 0q-3-3 0-6t0-6M3-1q-3-3 0-6t0-7" {...createLine('#FFFFFF', 1.3)} />
    </Place>
  );
}
