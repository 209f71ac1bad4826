import { createStroke, OUTLINE_COLOR, Place, type Placement } from '../scenery';

/** 24 by 27 points with the bow, with the origin at the centre of its base. */
export function GiftBox({ color, ribbonColor, ...placement }: Placement & { color: string; ribbonColor: string }) {
  return (
    <Place {...placement}>
      <g {...createStroke(OUTLINE_COLOR, 1.2)}>
        <path d="M0-20C-4-30-13-25-7-20ZM0-20C4-30 13-25 7-20Z" fill={ribbonColor} />
        <rect x={-10.5} y={-16} width={21} height={16} rx={1} fill={color} />
        <rect x={-12} y={-20} width={24} height={5.4} rx={1} fill={color} />
      </g>
      <path d="M0-19.4V-.6" stroke={ribbonColor} strokeWidth={4.4} />
    </Place>
  );
}
