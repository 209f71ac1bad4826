import { Mikan } from './Mikan';
import { createLine, createStroke, Glow, OUTLINE_COLOR, Place, PROP_OUTLINE, type Placement } from '../scenery';

/** Two round rice cakes and a daidai on a sanbo stand, 52 points tall, with the origin at its base. */
export function KagamiMochi(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-11 0L-10-12H10L11 0Z" fill="#E9C58A" {...PROP_OUTLINE} />
      <circle cy={-4} r={2} fill="#8A5A3A" />
      <rect x={-18} y={-16} width={36} height={5} rx={1} fill="#F3D9A6" {...PROP_OUTLINE} />
      <path d="M-14-16L0-7L14-16Z" fill="#FFFFFF" {...createStroke('#D93F3A', 1.6)} />
      <path d="M-11-16C-20-16-18-30 0-30C18-30 20-16 11-16Z" fill="#FFFFFF" {...PROP_OUTLINE} />
      <path d="M-8-27C-15-28-13-39 0-39C13-39 15-28 8-27Z" fill="#FFFFFF" {...PROP_OUTLINE} />
      <Mikan y={-38} scale={0.8} hasLeaf />
    </Place>
  );
}

/** A square rice cake that has puffed up on the grill, with the origin at the centre of its base. */
export function GrilledMochi(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-6-7C-14-24 14-25 7-7Z" fill="#FFFFFF" {...createStroke(OUTLINE_COLOR, 1.1)} />
      <rect x={-11} y={-8} width={22} height={8} rx={3} fill="#FFF6E2" {...createStroke(OUTLINE_COLOR, 1.1)} />
      <path d="M-6-4h3M2-4.5h4M-1-17l4 .6" {...createLine('#DDA052', 2.2)} />
    </Place>
  );
}

/** A charcoal brazier with rice cakes on its mesh, with the origin at the centre of its base. */
export function MochiBrazier(placement: Placement) {
  return (
    <Place {...placement}>
      <Glow y={-22} radius={34} radiusY={22} color="#FF9A48" opacity={0.6} />
      <path d="M-18-22H18L14 0H-14Z" fill="#E8D2AC" {...PROP_OUTLINE} />
      <path d="M-17-17H17" stroke="#A8503C" strokeWidth={2.4} />
      <rect x={-6} y={-11} width={12} height={7} rx={1.5} fill="#FF8438" {...createStroke(OUTLINE_COLOR, 1)} />
      <path d="M-22-23H22" {...createLine('#3A2924', 2.2)} />
      <GrilledMochi x={-8} y={-24} scale={0.95} />
      <GrilledMochi x={12} y={-24} scale={0.62} mirrored />
    </Place>
  );
}
