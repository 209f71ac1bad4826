import { createLine, createRandom, createRange, Place, Radial, type Placement } from '../scenery';

/** Tones from the shadow between florets to the lightest floret. */
const HYDRANGEA_TONES = {
  blue: ['#5673C8', '#7396E4', '#93B4F2', '#BBD3FA'],
  violet: ['#7A5FC0', '#9A80DC', '#B7A0EE', '#D6C6F8'],
  pink: ['#C46AAE', '#E08EC4', '#F0AED6', '#FAD0E8'],
} as const;

const FLORET_COUNT = 19;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** A leaf 26 points long that points right from its stem at the origin. */
export function HydrangeaLeaf({ color = '#4F9A78', ...placement }: Placement & { color?: string }) {
  return (
    <Place {...placement}>
      <path d="M0 0C3-12 18-11 26 0C18 11 3 12 0 0Z" fill={color} />
      <path d="M1 0H23M6 0L11-6M6 0L11 6M13 0L17-4.5M13 0L17 4.5" {...createLine('#C4E8CE', 0.6)} opacity={0.7} />
    </Place>
  );
}

/** A flower head of radius 18 with its leaves, centred on the origin. */
export function Hydrangea({
  seed,
  tone,
  ...placement
}: Placement & { seed: number; tone: keyof typeof HYDRANGEA_TONES }) {
  const random = createRandom(seed);
  const [shadowColor, darkColor, middleColor, lightColor] = HYDRANGEA_TONES[tone];
  return (
    <Place {...placement}>
      <HydrangeaLeaf x={6} y={6} rotation={random.getNumber(5, 45)} />
      <HydrangeaLeaf x={-6} y={6} rotation={random.getNumber(135, 175)} color="#68B088" />
      <ellipse rx={16.5} ry={14.5} fill={shadowColor} />
      {createRange(FLORET_COUNT).map((index) => {
        const distance = 15 * Math.sqrt(1 - index / (FLORET_COUNT - 0.8));
        const x = Math.cos(index * GOLDEN_ANGLE) * distance;
        const y = Math.sin(index * GOLDEN_ANGLE) * distance * 0.86;
        const shade = x * 0.5 + y + random.getNumber(-5, 5);
        const color = shade < -4 ? lightColor : shade < 6 ? middleColor : darkColor;
        return (
          <Place key={index} x={x} y={y} rotation={random.getNumber(0, 90)}>
            <Radial count={4}>
              <path d="M0 0Q-4.8-3 0-5.4Q4.8-3 0 0Z" fill={color} stroke={shadowColor} strokeWidth={0.3} />
            </Radial>
            <circle r={0.7} fill="#FFFFFF" />
          </Place>
        );
      })}
    </Place>
  );
}
