import { createLine, createRange, createStroke, OUTLINE_COLOR, Place, type Area, type Placement } from '../../scenery';
import { COLORS, OUTLINE } from './style';

export function Card(area: Area) {
  return (
    <>
      <rect {...area} y={area.y + 4} rx={10} fill={OUTLINE_COLOR} opacity={0.12} />
      <rect {...area} rx={10} fill={COLORS.paper} {...OUTLINE} />
    </>
  );
}

/** Stands in for a line of text or an event. `y` is its centre line. */
export function Bar({
  x,
  y,
  width,
  height = 5,
  color = COLORS.ink,
}: Omit<Area, 'height'> & { height?: number; color?: string }) {
  return <rect x={x} y={y - height / 2} width={width} height={height} rx={Math.min(4, height / 2)} fill={color} />;
}

const EVENT_COLORS: Partial<Record<number, string>> = {
  1: COLORS.blue,
  7: COLORS.gold,
  8: COLORS.green,
  13: COLORS.rose,
  16: COLORS.blue,
  19: COLORS.green,
};

/** Five columns and four rows of dates. */
export function MonthGrid({ x, y, width, height, hasEvents = true }: Area & { hasEvents?: boolean }) {
  const cellWidth = width / 5;
  const cellHeight = height / 4;
  return createRange(20).map((index) => (
    <rect
      key={index}
      x={x + ((index % 5) + 0.1) * cellWidth}
      y={y + (Math.floor(index / 5) + 0.1) * cellHeight}
      width={cellWidth * 0.8}
      height={cellHeight * 0.8}
      rx={cellWidth * 0.18}
      fill={(hasEvents && EVENT_COLORS[index]) || '#F2E9DE'}
    />
  ));
}

export function Toggle({ isOn, ...placement }: Placement & { isOn: boolean }) {
  return (
    <Place {...placement}>
      <rect x={-19} y={-11} width={38} height={22} rx={11} fill={isOn ? COLORS.accent : '#DDD2C6'} />
      <circle cx={isOn ? 8 : -8} r={8.5} fill="#FFFFFF" />
    </Place>
  );
}

export function TapRings(placement: Placement) {
  return (
    <Place {...placement}>
      <circle r={19} fill={COLORS.accent} opacity={0.14} />
      <circle r={13} fill={COLORS.accent} opacity={0.22} />
    </Place>
  );
}

/** Points to the right, with the origin at its tail. */
export function Arrow({ length, ...placement }: Placement & { length: number }) {
  return (
    <Place {...placement}>
      <path d={`M0 0H${length - 8}`} {...createLine(COLORS.accent, 6)} />
      <path d={`M${length} 0l-12-9v18Z`} fill={COLORS.accent} {...createStroke(COLORS.accent, 3)} />
    </Place>
  );
}
