import type { ReactNode } from 'react';
import {
  BLUSH_COLOR,
  Clip,
  createLine,
  createStroke,
  EYE_COLOR,
  OUTLINE_COLOR,
  Place,
  type Placement,
} from '../scenery';

const OUTLINE_WIDTH = 3.4;

export const OUTLINE = createStroke(OUTLINE_COLOR, OUTLINE_WIDTH);
export const DETAIL_LINE = createLine(OUTLINE_COLOR, 2.6);
export const CREAM = '#FFF8EC';
export const GOLD = '#FFD045';

/** An outlined shape. Its children, such as stripes and shading, are clipped to it. */
export function Shape({ d, fill, children }: { d: string; fill: string; children?: ReactNode }) {
  return (
    <>
      <path d={d} fill={fill} />
      {children && <Clip d={d}>{children}</Clip>}
      <path d={d} fill="none" {...OUTLINE} />
    </>
  );
}

/** An outlined thick line, for handles and stems. */
export function Tube({ d, color, width = 5 }: { d: string; color: string; width?: number }) {
  return (
    <>
      <path d={d} {...createLine(OUTLINE_COLOR, width + 2 * OUTLINE_WIDTH)} />
      <path d={d} {...createLine(color, width)} />
    </>
  );
}

export function Highlight({ d }: { d: string }) {
  return <path d={d} {...createLine('#FFFFFF', 4)} opacity={0.65} />;
}

type FaceProps = Placement & { eyes?: 'open' | 'happy'; color?: string };

/** 42 units wide, with the origin between the eyes. */
export function Face({ eyes = 'open', color = EYE_COLOR, ...placement }: FaceProps) {
  return (
    <Place {...placement}>
      {[-1, 1].map((side) => (
        <g key={side}>
          <ellipse cx={side * 16.5} cy={6.5} rx={4.8} ry={3.2} fill={BLUSH_COLOR} />
          {eyes === 'open' && <ellipse cx={side * 10} rx={2.9} ry={3.4} fill={color} />}
        </g>
      ))}
      {eyes === 'happy' && <path d="M-14 1q4-6 8 0M6 1q4-6 8 0" {...createLine(color, 2.6)} />}
      <path d="M-3.6 5q3.6 4.4 7.2 0" {...createLine(color, 2.4)} />
    </Place>
  );
}

/** A star polygon centred on the origin, with one point straight up. */
export function createStarPath(pointCount: number, outerRadius: number, innerRadius: number): string {
  const vertices = Array.from({ length: 2 * pointCount }, (_, index) => {
    const radius = index % 2 === 0 ? outerRadius : innerRadius;
    const angle = (Math.PI * index) / pointCount;
    return `${radius * Math.sin(angle)} ${-radius * Math.cos(angle)}`;
  });
  return `M${vertices.join('L')}Z`;
}

export function createCirclePath(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 0 1 ${2 * radius} 0a${radius} ${radius} 0 0 1 ${-2 * radius} 0Z`;
}

export function createBoxPath(x: number, y: number, width: number, height: number, radius: number): string {
  const corner = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return (
    `M${x + radius} ${y}h${innerWidth}${corner} ${radius} ${radius}v${innerHeight}${corner} ${-radius} ${radius}` +
    `h${-innerWidth}${corner} ${-radius} ${-radius}v${-innerHeight}${corner} ${radius} ${-radius}Z`
  );
}
