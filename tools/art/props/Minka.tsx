import { createLine, Place, type Placement } from '../scenery';

interface MinkaProps extends Placement {
  roofColor: string;
  wallColor: string;
  windowColor: string;
}

/** A distant thatched farmhouse, 48 by 30 points, with the origin at the centre of its base. */
export function Minka({ roofColor, wallColor, windowColor, ...placement }: MinkaProps) {
  return (
    <Place {...placement}>
      <rect x={-19} y={-12} width={38} height={12} fill={wallColor} />
      <path d="M-15-8H-2V-1H-15ZM5-8H14V-1H5Z" fill={windowColor} />
      <path d="M-10.6-8V-1M-6.3-8V-1M9.5-8V-1" {...createLine(wallColor, 0.7)} />
      <path d="M-24-10Q-15-18-12-28H12Q15-18 24-10Z" fill={roofColor} />
      <path d="M12-28Q15-18 24-10H11Q8-20 9-28ZM-13-30H13V-26H-13Z" fill="#2E2A33" opacity={0.2} />
    </Place>
  );
}
