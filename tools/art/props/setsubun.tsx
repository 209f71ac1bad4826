import {
  BLUSH_COLOR,
  Clip,
  createLine,
  createStroke,
  EYE_COLOR,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  type Placement,
} from '../scenery';

const THIN_OUTLINE = createStroke(OUTLINE_COLOR, 1);

/** A roasted soybean, 6 points long. */
export function Soybean(placement: Placement) {
  return (
    <Place {...placement}>
      <ellipse rx={3} ry={2.4} fill="#F8DC9C" {...createStroke('#8A5A3A', 0.7)} />
      <path d="M-1 .6H1" {...createLine('#B98444', 0.7)} />
    </Place>
  );
}

/** A wooden masu heaped with soybeans, 26 points wide, with the origin at the centre of its base. */
export function BeanBox(placement: Placement) {
  return (
    <Place {...placement}>
      {[-3, 3].map((x) => (
        <Soybean key={x} x={x} y={-21.5} rotation={x * 8} />
      ))}
      {[-9, -3, 3, 9].map((x) => (
        <Soybean key={x} x={x} y={-18} rotation={x * 5} />
      ))}
      <rect x={-13} y={-17} width={26} height={17} fill="#F3D5A0" {...PROP_OUTLINE} />
      <path d="M-10.5-16V-1M10.5-16V-1" stroke="#C8965A" strokeWidth={3.4} strokeDasharray="3.2" />
      <path d="M0-13.5L5-8.5L0-3.5L-5-8.5Z" fill="#D93F3A" />
    </Place>
  );
}

/** A paper oni mask of radius 15, with the origin at its centre. */
export function OniMask({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <path d="M-13-11L-13-26L-4-15ZM13-11L13-26L4-15Z" fill="#FFE07A" {...PROP_OUTLINE} />
      <path d="M-15-3C-15-18 15-18 15-3C18 9 9 15 0 15C-9 15-18 9-15-3Z" fill={color} {...PROP_OUTLINE} />
      {[-12, 12, -6, 6, 0].map((x) => (
        <circle key={x} cx={x} cy={-14 + (x * x) / 30} r={4.4} fill="#4A3640" />
      ))}
      {[-6, 6].map((x) => (
        <Place key={x} x={x} y={0.5}>
          <circle r={3.2} fill="#FFFFFF" />
          <circle r={1.7} fill={EYE_COLOR} />
        </Place>
      ))}
      <path d="M-10-5L-3-2.6M10-5L3-2.6M-8 8Q0 12 8 8" {...createLine(EYE_COLOR, 1.6)} />
      <path d="M-8 8L-6.6 4L-4 9.4ZM8 8L6.6 4L4 9.4Z" fill="#FFFFFF" />
    </Place>
  );
}

/** A mask of Otafuku, who stands for good fortune, with the origin at its centre. */
export function OtafukuMask(placement: Placement) {
  const facePath = 'M0-19C10-19 12-10 13-5C22 8 12 17 0 17C-12 17-22 8-13-5C-12-10-10-19 0-19Z';
  return (
    <Place {...placement}>
      <path d={facePath} fill="#FFF8EE" />
      <Clip d={facePath}>
        <path d="M-18 0Q-6-8 0-14Q6-8 18 0V-20H-18Z" fill="#4A3640" />
      </Clip>
      <path d={facePath} fill="none" {...PROP_OUTLINE} />
      <path d="M-8 1Q-5.5-2-3 1M8 1Q5.5-2 3 1M-4.6-6h1.4M3.2-6h1.4" {...createLine(EYE_COLOR, 1.4)} />
      <path d="M-10 7h.01M10 7h.01" {...createLine(BLUSH_COLOR, 7)} />
      <path d="M-2.6 9Q0 7.6 2.6 9Q0 13-2.6 9Z" fill="#D93F3A" />
    </Place>
  );
}

/** An uncut sushi roll, 56 points long, with the origin at the centre of its base. */
export function Ehomaki(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-20-20H22C32-20 32 0 22 0H-20Z" fill="#33503F" {...PROP_OUTLINE} />
      <path d="M-6-16H20" {...createLine('#62866C', 1.8)} />
      <ellipse cx={-20} cy={-10} rx={8.6} ry={9.6} fill="#FFFFFF" {...createStroke('#33503F', 2)} />
      <path d="M-24-14h4v4h-4Z" fill="#FFD23E" />
      <circle cx={-17.6} cy={-11.6} r={2.3} fill="#6FBF5A" />
      <circle cx={-21.6} cy={-7.4} r={2.4} fill="#F47C8C" />
      <circle cx={-17.8} cy={-7.4} r={1.8} fill="#8A5A3A" />
    </Place>
  );
}

/** A sardine head on a holly sprig, hung by the door to repel oni. The origin is at the stem's base. */
export function HollySardine(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M0 0V-22" {...createLine('#8A5A3A', 1.6)} />
      {[-58, 54].map((rotation) => (
        <Place key={rotation} y={-6} rotation={rotation}>
          <path d="M0 0Q-2-3-5-3Q-3-7-6-9Q-2-11 0-16Q2-11 6-9Q3-7 5-3Q2-3 0 0Z" fill="#3F9A5E" {...THIN_OUTLINE} />
        </Place>
      ))}
      <path d="M-4.6-18Q-5-27 0-32Q5-27 4.6-18Q0-20-4.6-18Z" fill="#A9C2DA" {...THIN_OUTLINE} />
      <circle cy={-25} r={1.2} fill={EYE_COLOR} />
    </Place>
  );
}
