import {
  createLine,
  createStroke,
  GroundShadow,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  Radial,
  type Placement,
} from '../scenery';

const BAMBOO_STALKS = [
  { x: 0, top: -78 },
  { x: -9, top: -62 },
  { x: 9, top: -54 },
];
const THIN_OUTLINE = createStroke(OUTLINE_COLOR, 1);

function BambooStalk({ x, top }: { x: number; top: number }) {
  return (
    <Place x={x} y={top}>
      <path d={`M-5 9C-5-3 5-3 5 9V${-top - 20}H-5Z`} fill="#72B567" {...PROP_OUTLINE} />
      <path d="M-2.6 20V34" {...createLine('#B4DD94', 1.4)} />
      <path d="M-5 22Q0 24 5 22" {...createLine('#3C7A4A', 1.1)} />
      <ellipse cy={8.5} rx={4.2} ry={8} fill="#FBF1CC" />
      <ellipse cy={8.5} rx={2.2} ry={5.2} fill="#D3BD82" />
    </Place>
  );
}

/** A fan of pine needles of radius 12, with the origin at its stem. */
export function PineSprig({ color = '#2F7558', ...placement }: Placement & { color?: string }) {
  return (
    <Place {...placement}>
      <path d="M0 1L-11-2Q-14-8-7-9Q-6-14 0-12Q6-14 7-9Q14-8 11-2Z" fill={color} {...THIN_OUTLINE} />
      <path d="M0-1L-9-5M0-1L-4-9M0-1L4-9M0-1L9-5" {...createLine('#A6D49A', 0.8)} />
    </Place>
  );
}

/** A New Year gate pine, 78 points tall, with the origin at the centre of its base. */
export function Kadomatsu(placement: Placement) {
  return (
    <Place {...placement}>
      <GroundShadow x={2} y={0} width={46} />
      {BAMBOO_STALKS.map((stalk) => (
        <BambooStalk key={stalk.x} {...stalk} />
      ))}
      <PineSprig x={-12} y={-25} rotation={-40} />
      <PineSprig x={12} y={-25} rotation={40} />
      <PineSprig y={-22} color="#3F8A62" />
      {[-13, 13].map((x) => (
        <Place key={x} x={x} y={-26}>
          <Radial count={5}>
            <circle cy={-2.6} r={1.9} fill={x < 0 ? '#E2453F' : '#FFF6F0'} />
          </Radial>
          <circle r={1.3} fill="#F7C94F" />
        </Place>
      ))}
      <path d="M-15-22H15L18 0Q0 3-18 0Z" fill="#E9C57A" {...PROP_OUTLINE} />
      <path d="M-10-21L-12 0M-5-21L-6 1M0-21V1M5-21L6 1M10-21L12 0" {...createLine('#C69A4E', 0.8)} />
      <path d="M-15.5-15Q0-12 15.5-15M-16.5-7Q0-4 16.5-7" {...createLine('#8A5A3A', 2)} />
      <path d="M0-9L-9-18Q0-26 9-18Z" fill="#D93F3A" {...THIN_OUTLINE} />
      <path d="M0-10L-4-20M0-10L4-20" {...createLine('#FFE08A', 1)} />
    </Place>
  );
}
