import {
  createLine,
  createRange,
  createStroke,
  getCurvePoint,
  Glow,
  GradientPath,
  Place,
  PROP_OUTLINE,
  type Placement,
  type Point,
} from '../scenery';

const TIER_PATH = 'M0-46Q-18-18-46-4Q-38 3-29-1Q-20 6-10 1Q0 7 10 1Q20 6 29-1Q38 3 46-4Q18-18 0-46Z';
const GARLAND: [Point, Point, Point] = [
  [-33, -11],
  [-2, 2],
  [25, -17],
];
const BAUBLE_COLORS = ['#F0524E', '#FFD25E', '#F8A0B8', '#8ED4F0'];

function Tier({ tierIndex }: { tierIndex: number }) {
  const [start, control, end] = GARLAND;
  return (
    <Place y={-13 - tierIndex * 22} scale={1 - tierIndex * 0.2} mirrored={tierIndex % 2 === 1}>
      <GradientPath d={TIER_PATH} colors={['#175A48', '#257A56', '#4CA468']} />
      <path d={TIER_PATH} fill="none" {...createStroke('#16463C', 1.2)} />
      <path d="M-45-4Q-38 1-29-2Q-20 4-10 0Q0 5 10 0Q20 4 29-2Q38 1 45-4" {...createLine('#F4F8FF', 2.6)} />
      <path d={`M${start}Q${control} ${end}`} {...createLine('#F5CF72', 0.9)} />
      {createRange(7).map((index) => {
        const [x, y] = getCurvePoint(start, control, end, index / 6);
        return (
          <Place key={index} x={x} y={y}>
            <Glow radius={8} color="#FFE48A" opacity={0.9} />
            <circle r={1.7} fill="#FFFBE0" />
          </Place>
        );
      })}
      {[
        [-17, -15],
        [4, -15],
        [24, -7],
      ].map(([x, y], index) => (
        <Place key={x} x={x} y={y}>
          <circle r={3.8} fill={BAUBLE_COLORS[(index + tierIndex) % BAUBLE_COLORS.length]} />
          <circle cx={-1.2} cy={-1.2} r={1} fill="#FFFFFF" />
        </Place>
      ))}
    </Place>
  );
}

/** 92 by 98 points without a star, with the origin at the centre of its base. */
export function ChristmasTree(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-11 0L-13-14H13L11 0Z" fill="#B5543E" {...PROP_OUTLINE} />
      {createRange(4).map((tierIndex) => (
        <Tier key={tierIndex} tierIndex={tierIndex} />
      ))}
    </Place>
  );
}
