import { createLine, createStroke, EYE_COLOR, OUTLINE_COLOR, Place, type Placement } from '../scenery';

export function Ladybird(placement: Placement) {
  return (
    <Place {...placement}>
      <circle cy={-4.4} r={2.6} fill={EYE_COLOR} />
      <circle r={4.8} fill="#E8483C" {...createStroke(OUTLINE_COLOR, 0.8)} />
      <path d="M0-4.6V4.6" stroke={EYE_COLOR} strokeWidth={0.7} />
      <path d="M-2.4-1.4h.01M2.4-1.4h.01M-2 2h.01M2 2h.01" {...createLine(EYE_COLOR, 1.7)} />
    </Place>
  );
}
