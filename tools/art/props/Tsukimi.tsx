import {
  createLine,
  createRange,
  createStroke,
  Glow,
  GradientPath,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  type Placement,
} from '../scenery';

/** A full moon of radius 60, whose maria form the rabbit pounding mochi. */
export function HarvestMoon(placement: Placement) {
  return (
    <Place {...placement}>
      <Glow radius={128} color="#F59A58" opacity={0.6} />
      <Glow radius={84} color="#FFDC8A" opacity={1} />
      <GradientPath d="M-60 0A60 60 0 1 1 60 0A60 60 0 1 1-60 0Z" colors={['#FFF8D8', '#FFE9A0', '#FBCB6E']} />
      <Place x={-8} y={-24} scale={0.72}>
        <g fill="#F2CF7E">
          <ellipse cx={14} cy={9} rx={11} ry={14} />
          <ellipse cx={8} cy={-9} rx={9.5} ry={8} />
          <path d="M7-15C4-36 16-36 12-15ZM12-14C17-34 28-28 16-11Z" />
          <circle cx={26} cy={16} r={4} />
          <ellipse cx={8} cy={22} rx={8} ry={2.8} />
          <path d="M-32 6H-8Q-9 13-14 15L-10 25H-30L-26 15Q-31 13-32 6ZM-28 5Q-20-4-12 5Z" />
        </g>
        <path d="M10 6L-17-14" {...createLine('#F2CF7E', 2.8)} />
        <path d="M-13-20L-22-8" {...createLine('#F2CF7E', 7)} />
      </Place>
    </Place>
  );
}

const DANGO_ROW_COUNTS = [4, 3];

/** A sanbo offering stand, with two rows of dango. The origin is under its base. */
export function DangoOffering(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-12 0L-11-16H11L12 0Z" fill="#E3BC82" {...PROP_OUTLINE} />
      <path d="M0-12.5C6-8 4-4 0-4S-6-8 0-12.5Z" fill="#7A5240" />
      {DANGO_ROW_COUNTS.flatMap((count, rowIndex) =>
        createRange(count).map((index) => (
          <circle
            key={`${rowIndex}-${index}`}
            cx={(index - (count - 1) / 2) * 9.4}
            cy={-25 - rowIndex * 8}
            r={4.9}
            fill="#FFFDF6"
            {...createStroke(OUTLINE_COLOR, 1.1)}
          />
        )),
      )}
      <path d="M-21-22H21L19-15H-19Z" fill="#F2D29C" {...PROP_OUTLINE} />
      <path d="M-10-22H10L0-13Z" fill="#FFFFFF" {...createStroke(OUTLINE_COLOR, 1)} />
    </Place>
  );
}

/** A white rabbit facing left, with the origin under its body. */
export function Rabbit(placement: Placement) {
  return (
    <Place {...placement}>
      <g fill="#FFF8EA">
        <ellipse cx={2} cy={-8} rx={11} ry={8.5} />
        <ellipse cx={-8} cy={-13} rx={7} ry={6} />
        <path d="M-10-17C-12-34-2-33-6-17ZM-7-17C-1-33 7-27-3-15Z" />
        <circle cx={13.5} cy={-6} r={3.2} />
        <ellipse cx={-7} cy={-1.4} rx={4} ry={1.8} />
      </g>
      <path d="M-7.8-20L-7.4-26M-3.4-19L0-24" {...createLine('#F7B5B5', 1.4)} />
      <path d="M1-9Q9-9 7-2" {...createLine('#E5D2BA', 1)} />
      <circle cx={-10.5} cy={-13.5} r={1.1} fill="#C9403F" />
    </Place>
  );
}
