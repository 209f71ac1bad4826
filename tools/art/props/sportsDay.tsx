import {
  createLine,
  createRange,
  createStroke,
  getAngle,
  getCurvePoint,
  GroundShadow,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  Radial,
  Sparkle,
  type Placement,
  type Point,
} from '../scenery';

export const TEAM_COLORS = { RED: '#E5484A', BLUE: '#3572C4', YELLOW: '#FFD04E', GREEN: '#46A872', WHITE: '#FFFFFF' };
const { RED, BLUE, YELLOW, GREEN, WHITE } = TEAM_COLORS;

const FLAG_DESIGNS = [
  <circle key="Japan" cy={5} r={2.9} fill={RED} />,
  <g key="France">
    <path d="M-7 0h4.7v10H-7Z" fill={BLUE} />
    <path d="M7 0H2.3v10H7Z" fill={RED} />
  </g>,
  <g key="Sweden">
    <path d="M-7 0H7V10H-7Z" fill={BLUE} />
    <path d="M-7 5H7M-2 0V10" stroke={YELLOW} strokeWidth={2} />
  </g>,
  <g key="Italy">
    <path d="M-7 0h4.7v10H-7Z" fill={GREEN} />
    <path d="M7 0H2.3v10H7Z" fill={RED} />
  </g>,
  <g key="Spain">
    <path d="M-7 0H7V10H-7Z" fill={RED} />
    <path d="M-7 5H7" stroke={YELLOW} strokeWidth={5} />
  </g>,
  <path key="Finland" d="M-7 5H7M-2 0V10" stroke={BLUE} strokeWidth={2.4} />,
  <g key="Brazil">
    <path d="M-7 0H7V10H-7Z" fill={GREEN} />
    <path d="M-6 5L0 1L6 5L0 9Z" fill={YELLOW} />
    <circle cy={5} r={2} fill={BLUE} />
  </g>,
];

export function FlagString({
  start,
  control,
  end,
  count,
}: {
  start: Point;
  control: Point;
  end: Point;
  count: number;
}) {
  return (
    <>
      <path d={`M${start}Q${control} ${end}`} {...createLine(WHITE, 0.9)} />
      {createRange(count).map((index) => {
        const ratio = (index + 0.6) / count;
        const [x, y] = getCurvePoint(start, control, end, ratio);
        const nextPoint = getCurvePoint(start, control, end, ratio + 0.01);
        return (
          <Place key={index} x={x} y={y} rotation={getAngle([x, y], nextPoint)}>
            <rect x={-7} width={14} height={10} fill={WHITE} />
            {FLAG_DESIGNS[(index + count) % FLAG_DESIGNS.length]}
          </Place>
        );
      })}
    </>
  );
}

export function Tent({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <rect x={-24} y={-16} width={48} height={16} fill="#6F93A6" opacity={0.35} />
      {createRange(6).map((index) => (
        <Place key={index} x={-19 + index * 7.6} y={-7}>
          <path d="M-3.4 7V4a3.4 3 0 0 1 6.8 0V7Z" fill={WHITE} />
          <circle r={2.8} fill="#F6CFA6" />
          <path d="M-3-.4a3 3 0 0 1 6 0Z" fill={color} />
        </Place>
      ))}
      <path d="M-24 0V-16M24 0V-16" {...createLine('#8FA3B5', 1)} />
      <path d="M-26-16L-16-26H16L26-16Z" fill={WHITE} {...createStroke('#CFDCE8', 0.6)} />
      <path d="M-26-15H26" stroke={color} strokeWidth={2.6} />
    </Place>
  );
}

function Beanbag({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <circle r={5.4} fill={color} {...createStroke(OUTLINE_COLOR, 1)} />
      <path d="M-1-5Q2.5 0-1 5" {...createLine(OUTLINE_COLOR, 0.5)} strokeDasharray="1 1.3" opacity={0.6} />
    </Place>
  );
}

export function BeanbagBasket({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <GroundShadow x={2} y={0} width={38} />
      {[-4, 5, -10, 0, 10].map((x, index) => (
        <Beanbag key={x} x={x} y={index < 2 ? -29 : -23} color={color} />
      ))}
      <path d="M-16-21L-12 0H12L16-21Z" fill="#E2B065" {...PROP_OUTLINE} />
      <path d="M-14-14H14M-13-7H13M-8-20L-6 0M0-20V0M8-20L6 0" {...createLine('#AD7A3C', 0.9)} />
      <path d="M-16-21H16" {...createLine('#8E6234', 3)} />
      <Beanbag x={24} y={-3} color={color} />
      <Beanbag x={40} y={1} rotation={50} color={color} />
    </Place>
  );
}

/** The entrance gate, trimmed with paper flowers: 52 by 46 points, with the origin at the centre of its base. */
export function EntranceGate(placement: Placement) {
  const arch = 'M-23 0V-24A23 20 0 0 1 23-24V0';
  return (
    <Place {...placement}>
      <path d={arch} {...createLine(OUTLINE_COLOR, 7.4)} />
      <path d={arch} {...createLine(WHITE, 5)} />
      <path d={arch} fill="none" stroke={RED} strokeWidth={5} strokeDasharray="5 5" />
      {createRange(7).map((index) => {
        const angle = (index * Math.PI) / 6;
        return (
          <Place key={index} x={Math.cos(angle) * 23} y={-24 - Math.sin(angle) * 20}>
            <Radial count={6}>
              <circle cy={-2.8} r={2.2} fill={index % 2 === 0 ? '#F98CA8' : YELLOW} />
            </Radial>
            <circle r={1.7} fill={WHITE} />
          </Place>
        );
      })}
    </Place>
  );
}

/** A two-handled cup, 28 points tall, with the origin at its base. */
export function Trophy({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <path d="M-9-25C-19-26-16-14-6-15M9-25C19-26 16-14 6-15" {...createLine(OUTLINE_COLOR, 1.6)} />
      <path d="M-10-28H10Q10-14 2-11V-7L6-4H-6L-2-7V-11Q-10-14-10-28Z" fill={color} {...PROP_OUTLINE} />
      <rect x={-8} y={-4} width={16} height={4} fill="#8E6234" {...PROP_OUTLINE} />
      <Sparkle y={-20.5} color={WHITE} />
    </Place>
  );
}
