import type { ReactNode } from 'react';
import { createLine, OUTLINE_COLOR, Place, type Placement } from '../../scenery';
import { COLORS, OUTLINE } from './style';

/** Points down, with the origin where it is held. The tip is at y 26. */
export function Pencil({ length = 70, ...placement }: Placement & { length?: number }) {
  const top = 26 - length;
  return (
    <Place {...placement}>
      <path d={`M-6 ${top + 9}V${top + 4}q0-4 4-4h4q4 0 4 4v5Z`} fill="#F59AB0" {...OUTLINE} />
      <path d={`M-6 ${top + 9}H6V13H-6Z`} fill={COLORS.gold} />
      <path d={`M2 ${top + 9}H6V13H2Z`} fill="#EBA934" />
      <path d={`M-6 ${top + 9}H6V13H-6Z`} fill="none" {...OUTLINE} />
      <rect x={-6} y={top + 9} width={12} height={4.5} fill="#E4E1E6" {...OUTLINE} />
      <path d="M-6 13H6L0 26Z" fill="#FCE6C6" {...OUTLINE} />
      <path d="M-2.4 21H2.4L0 26Z" fill={OUTLINE_COLOR} />
    </Place>
  );
}

type NotebookProps = Placement & { color: string; width?: number; height?: number; children?: ReactNode };

/** Stands on its origin. The children's origin is the centre of the cover. */
export function Notebook({ color, width = 48, height = 64, children, ...placement }: NotebookProps) {
  const cover = { x: -width / 2, y: -height, width: width - 4, height, rx: 5 };
  return (
    <Place {...placement}>
      <rect x={0} y={3 - height} width={width / 2} height={height - 5} rx={3} fill={COLORS.paper} {...OUTLINE} />
      <rect {...cover} fill={color} />
      <path d={`M${cover.x + 8} 0V${-height}h-3q-5 0-5 5V-5q0 5 5 5Z`} fill={OUTLINE_COLOR} opacity={0.2} />
      <rect {...cover} fill="none" {...OUTLINE} />
      <Place x={2} y={-height / 2}>
        {children}
      </Place>
    </Place>
  );
}

/** A closed book on its side, 13 points thick, resting on its origin. */
export function FlatBook({ color, width, ...placement }: Placement & { color: string; width: number }) {
  return (
    <Place {...placement}>
      <rect x={-width / 2} y={-13} width={width} height={13} rx={4} fill={color} {...OUTLINE} />
      <path d={`M${8 - width / 2} -6.5H${width / 2 - 6}`} {...createLine(COLORS.paper, 5)} />
    </Place>
  );
}

/** A loose, bent page of 30 by 38 points, centred on its origin. */
export function LoosePage({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <path d="M-13-19H17Q12 0 14 19H-16Q-18 0-13-19Z" fill={COLORS.paper} {...OUTLINE} />
      <path d="M-8-11H9" {...createLine(color, 4.5)} />
      <path d="M-10-2H8M-10 5H8M-10 12H1" {...createLine('#D9CBBD', 2.2)} />
    </Place>
  );
}
