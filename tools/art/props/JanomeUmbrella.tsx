import { createLine, createRange, OUTLINE_COLOR, Place, PROP_OUTLINE, type Placement } from '../scenery';

const RIB_COUNT = 28;
const RADIUS_X = 72;
const RADIUS_Y = 39;

/** A paper umbrella seen from below, with the origin at its hub and the shaft pointing down. */
export function JanomeUmbrella({ shaftLength, ...placement }: Placement & { shaftLength: number }) {
  return (
    <Place {...placement}>
      <ellipse cy={4} rx={RADIUS_X} ry={RADIUS_Y} fill="#E0525C" {...PROP_OUTLINE} />
      <ellipse cy={1} rx={52} ry={25} fill="#FFF3E6" />
      <ellipse cy={-1} rx={37} ry={17} fill="#CE4050" />
      {createRange(RIB_COUNT).map((index) => {
        const angle = (index / RIB_COUNT) * 2 * Math.PI;
        const d = `M0-5L${Math.cos(angle) * RADIUS_X} ${4 + Math.sin(angle) * RADIUS_Y}`;
        return <path key={index} d={d} {...createLine('#8E3040', 0.6)} opacity={0.55} />;
      })}
      <path d="M-20-2L0 16L20-2M-12 3L0 16L12 3" {...createLine('#F6D488', 1)} />
      <path d={`M0-5V${shaftLength}`} {...createLine(OUTLINE_COLOR, 4.2)} />
      <path d={`M0-5V${shaftLength}`} {...createLine('#E8C98F', 1.8)} />
      <rect x={-2.8} y={13} width={5.6} height={6} rx={1.4} fill={OUTLINE_COLOR} />
    </Place>
  );
}
