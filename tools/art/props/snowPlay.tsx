import {
  Clip,
  createLine,
  createStroke,
  EYE_COLOR,
  Glow,
  GradientPath,
  GroundShadow,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  type Placement,
} from '../scenery';

export const SNOW_SHADOW_COLOR = '#5A82C4';
const SNOW_SHADE = '#CFE0F6';
const SNOW_OUTLINE = createStroke('#6682B0', 1.4);
const RED = '#E04A48';

export function Snowball({ x = 0, y, radiusX, radiusY }: { x?: number; y: number; radiusX: number; radiusY: number }) {
  const d = `M${x - radiusX} ${y}a${radiusX} ${radiusY} 0 1 1 ${2 * radiusX} 0a${radiusX} ${radiusY} 0 1 1 ${-2 * radiusX} 0Z`;
  return (
    <>
      <path d={d} fill={SNOW_SHADE} />
      <Clip d={d}>
        <ellipse cx={x - radiusX * 0.18} cy={y - radiusY * 0.18} rx={radiusX} ry={radiusY} fill="#FFFFFF" />
      </Clip>
      <path d={d} fill="none" {...SNOW_OUTLINE} />
    </>
  );
}

export function MittenTwig(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M0 6V-20M0-8L5-13" {...createLine('#7A5440', 2.2)} />
      <path d="M-4-20V-24C-10-26-8-31-4.6-28C-6-37 6-37 5-28L4-20Z" fill={RED} {...PROP_OUTLINE} />
      <rect x={-5} y={-21} width={10} height={3.6} rx={1.5} fill="#FFFFFF" {...PROP_OUTLINE} />
    </Place>
  );
}

/** Two snowballs with a bucket and charcoal eyebrows, as a Japanese yukidaruma has. */
export function Snowman(placement: Placement) {
  return (
    <Place {...placement}>
      <GroundShadow x={10} y={-1} width={84} color={SNOW_SHADOW_COLOR} />
      <Snowball y={-28} radiusX={33} radiusY={29} />
      <Snowball y={-70} radiusX={25} radiusY={22} />
      <g fill="#F2B63C" {...PROP_OUTLINE}>
        <path d="M-16-50L-19-28L-9-27L-7-47Z" />
        <path d="M-20-56Q0-46 20-56Q24-52 21-48Q0-38-21-48Q-24-52-20-56Z" />
      </g>
      <path d="M-9-71h.01M9-71h.01M3-31h.01M3-18h.01" {...createLine(EYE_COLOR, 5)} />
      <path d="M-13-77Q-10-80-6-79M13-77Q10-80 6-79M-6-62Q0-56 6-62" {...createLine(EYE_COLOR, 2)} />
      <path d="M-17-64h3M14-64h3" {...createLine('#FAC4C0', 4.4)} />
      <Place x={-4} y={-88} rotation={-12}>
        <path d="M-15 0L-11-20H11L15 0Z" fill="#3E9CC4" {...PROP_OUTLINE} />
        <path d="M-8-16L-10-5" {...createLine('#A4DEF2', 2)} />
        <rect x={-17} y={-2} width={34} height={4} rx={2} fill="#7CC6E4" {...PROP_OUTLINE} />
        <path d="M-15-3C-26-2-27 10-20 10" {...createLine(OUTLINE_COLOR, 1.1)} />
      </Place>
    </Place>
  );
}

export function SnowBird(placement: Placement) {
  return (
    <Place {...placement}>
      <GroundShadow x={4} y={0} width={42} color={SNOW_SHADOW_COLOR} />
      <path d="M-12-8L-29-22" {...createLine('#7A5440', 2.6)} />
      <Snowball y={-16} radiusX={17} radiusY={16.5} />
      <path
        d="M-16-20Q-23-14-19-6Q-12-11-16-20ZM16-20Q23-14 19-6Q12-11 16-20Z"
        fill="#4F9468"
        {...createStroke('#2F6A4A', 0.8)}
      />
      <path d="M-6-19h.01M6-19h.01" {...createLine(EYE_COLOR, 3.2)} />
      <path d="M-1.8-16.5H1.8L0-13.5Z" fill={EYE_COLOR} />
    </Place>
  );
}

export function Nandina(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M0 0Q-2-18 2-34" {...createLine('#7A5440', 1.4)} />
      {[-78, -58, 60, 80].map((rotation) => (
        <Place key={rotation} y={-6 - (80 - Math.abs(rotation)) / 3} rotation={rotation}>
          <path d="M0 0Q-6-9 0-21Q6-9 0 0Z" fill={rotation > 0 ? '#3F8A5C' : '#5EAA72'} />
        </Place>
      ))}
      <path d="M-3-32h.01M3-33h.01M8-30h.01M0-27h.01M5-26h.01M2-21.5h.01M-5-26h.01" {...createLine(RED, 4.8)} />
      <path d="M-6-34Q1-43 10-33Q2-35-6-34Z" fill="#FFFFFF" {...createStroke('#FFFFFF', 1.5)} />
    </Place>
  );
}

/** A kamakura, the candlelit snow hut: 56 by 36 points, with the origin at the centre of its base. */
export function Kamakura(placement: Placement) {
  return (
    <Place {...placement}>
      <GroundShadow x={5} y={0} width={66} color={SNOW_SHADOW_COLOR} />
      <path d="M-28 0C-29-48 29-48 28 0Z" fill="#FFFFFF" {...SNOW_OUTLINE} />
      <path d="M14-30Q27-20 27-1H19Q21-18 14-30Z" fill={SNOW_SHADE} />
      <GradientPath d="M-14 0C-15-29 13-29 12 0Z" colors={['#F5A04A', '#FFE29A']} />
      <Glow x={-1} y={-6} radius={22} color="#FFD98A" />
      <path d="M-3-7H1V0H-3Z" fill="#FFFFFF" />
      <path d="M-1-15Q4-9-1-8Q-5-9-1-15Z" fill={RED} />
    </Place>
  );
}

/** A wooden sled loaded with snowballs, 56 points long, with the origin under its runners. */
export function Sled(placement: Placement) {
  return (
    <Place {...placement}>
      <GroundShadow x={2} y={0} width={60} color={SNOW_SHADOW_COLOR} />
      <Snowball x={4} y={-28} radiusX={7} radiusY={7} />
      <Snowball x={-4} y={-18} radiusX={8} radiusY={7.5} />
      <Snowball x={12} y={-18} radiusX={8} radiusY={7.5} />
      <path d="M26-1H-20C-32-1-31-14-24-13M-12-8V-1M16-8V-1" {...createLine('#7A5440', 2.4)} />
      <rect x={-19} y={-12} width={43} height={5} rx={2} fill={RED} {...PROP_OUTLINE} />
    </Place>
  );
}
