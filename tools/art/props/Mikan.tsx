import { createLine, createStroke, OUTLINE_COLOR, Place, type Placement } from '../scenery';

/** A mandarin orange, 18 points wide, with the origin at the centre of its base. */
export function Mikan({ hasLeaf, ...placement }: Placement & { hasLeaf?: boolean }) {
  return (
    <Place {...placement}>
      <ellipse cy={-7} rx={9} ry={7.2} fill="#FA9A2C" {...createStroke(OUTLINE_COLOR, 1.2)} />
      <path d="M-6-8Q-5.5-10.5-3-11.4" {...createLine('#FFD08A', 1.5)} />
      <path d="M3-4h.01M5.4-6h.01M2.5-7h.01" {...createLine('#DD7418', 0.9)} />
      <circle cy={-13} r={1.3} fill="#4F8F48" />
      {hasLeaf && <path d="M0-13.5Q3-20 10-17Q6-12 0-13.5Z" fill="#5CA555" {...createStroke(OUTLINE_COLOR, 0.9)} />}
    </Place>
  );
}
