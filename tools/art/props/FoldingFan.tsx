import { createLine, createStroke, OUTLINE_COLOR, Place, PROP_OUTLINE, type Placement } from '../scenery';

interface FoldingFanProps extends Placement {
  color: string;
  emblemColor: string;
}

/** An open fan of radius 26, with the origin at its pivot. */
export function FoldingFan({ color, emblemColor, ...placement }: FoldingFanProps) {
  return (
    <Place {...placement}>
      <path d="M0 2L-22-14A26 26 0 0 1 22-14Z" fill={color} {...PROP_OUTLINE} />
      <path d="M0 0L-15-21M0 0L-5-25M0 0L5-25M0 0L15-21" {...createLine(OUTLINE_COLOR, 0.6)} opacity={0.3} />
      <path d="M0 2L-9-4.5A10.5 10.5 0 0 1 9-4.5Z" fill="#F6E3BC" {...createStroke(OUTLINE_COLOR, 0.9)} />
      <circle cy={-17.5} r={5} fill={emblemColor} />
    </Place>
  );
}
