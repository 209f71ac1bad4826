import { createLine, createStroke, OUTLINE_COLOR, Place, type Placement } from '../scenery';

/** 19 by 8 points, centred on the origin. */
export function WrappedCandy({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <g fill={color} {...createStroke(OUTLINE_COLOR, 1)}>
        <path d="M-3 0L-9.5-3.6Q-8 0-9.5 3.6ZM3 0L9.5-3.6Q8 0 9.5 3.6Z" />
        <ellipse rx={5} ry={4} />
      </g>
      <path d="M-2.4 2L-.8-2.6M.8 2.6L2.4-2" {...createLine('#FFFFFF', 1.1)} />
    </Place>
  );
}
