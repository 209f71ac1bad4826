import { CANVAS } from '../canvas';
import { createRange, type Area, type Placement } from './geometry';
import { Clip, Place, Radial, Scatter } from './layout';
import { GradientPath } from './light';
import { createRandom } from './random';
import { createLine } from './style';

interface HillProps {
  /** The y of the ridge at evenly spaced x from the left edge to the right edge. */
  ridge: readonly [number, number, ...number[]];
  bottom: number;
  colors: readonly string[];
}

export function Hill({ ridge, bottom, colors }: HillProps) {
  const step = CANVAS.width / (ridge.length - 1);
  const curves = ridge.slice(1).map((y, index) => {
    const middleX = (index + 0.5) * step;
    return `C${middleX} ${ridge[index]} ${middleX} ${y} ${(index + 1) * step} ${y}`;
  });
  return <GradientPath d={`M0 ${ridge[0]}${curves.join('')}V${bottom}H0Z`} colors={colors} />;
}

interface FoliageProps {
  seed: number;
  x: number;
  y: number;
  width: number;
  height: number;
  /** Tones from darkest to lightest. Each tone is smaller and nearer the upper left. */
  colors: readonly string[];
  /** Radius of one leaf clump. */
  clumpRadius?: number;
}

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** A scalloped, lit mass centred on (x, y), for tree crowns, bushes and blossom. */
export function Foliage({ seed, x, y, width, height, colors, clumpRadius = height / 7 }: FoliageProps) {
  const random = createRandom(seed);
  return colors.map((color, toneIndex) => {
    const inset = (0.6 * toneIndex) / colors.length;
    const radiusX = (width / 2 - clumpRadius / 2) * (1 - inset);
    const radiusY = (height / 2 - clumpRadius / 2) * (1 - inset);
    const clumpCount = Math.ceil((2.4 * (1 - inset) * radiusX * radiusY) / clumpRadius ** 2) + 3;
    const startAngle = random.getNumber(0, 2 * Math.PI);
    return (
      <g key={toneIndex} fill={color} transform={`translate(${x - width * inset * 0.2} ${y - height * inset * 0.4})`}>
        {toneIndex === 0 && <ellipse rx={radiusX * 0.9} ry={radiusY * 0.9} />}
        {createRange(clumpCount).map((index) => {
          const distance = Math.sqrt(index / clumpCount) * random.getNumber(0.92, 1.08);
          const angle = startAngle + index * GOLDEN_ANGLE;
          return (
            <circle
              key={index}
              cx={Math.cos(angle) * distance * radiusX}
              cy={Math.sin(angle) * distance * radiusY}
              r={clumpRadius * random.getNumber(0.7, 1.15)}
            />
          );
        })}
      </g>
    );
  });
}

type TreeProps = Placement & { seed: number; colors: readonly string[]; trunkColor?: string; opacity?: number };

/** A distant round tree, 34 points tall, with the origin at its root. */
export function Tree({ seed, colors, trunkColor = '#A98577', ...placement }: TreeProps) {
  return (
    <Place {...placement}>
      <path d="M0 0V-14M0-7L5-14M0-6L-4-13" {...createLine(trunkColor, 1.8)} />
      <Foliage seed={seed} x={0} y={-21} width={32} height={23} colors={colors} clumpRadius={4} />
    </Place>
  );
}

export function GrassTufts({ color, ...scatter }: { seed: number; count: number; area: Area; color: string }) {
  return (
    <Scatter {...scatter} scaleRange={[0.6, 1.1]} maxRotation={10}>
      <path d="M-2 0Q-2-4-5-7Q-1-6-.4-2Q-1-7 1-10Q2-6 1.2-2Q3-6 6-6Q3-4 2.4 0Z" fill={color} />
    </Scatter>
  );
}

const PETAL_PATH = 'M0 0C-4.5-3-5-8-1.8-10.5L0-8.6L1.8-10.5C5-8 4.5-3 0 0Z';

export function SakuraPetal({ color = '#F7B5C7', ...placement }: Placement & { color?: string }) {
  return (
    <Place {...placement}>
      <path d={PETAL_PATH} fill={color} />
    </Place>
  );
}

/** A five-petalled cherry blossom of radius 10. */
export function SakuraBlossom({ color = '#FFF3F5', ...placement }: Placement & { color?: string }) {
  return (
    <Place {...placement}>
      <Radial count={5}>
        <path d={PETAL_PATH} fill={color} stroke="#EFA3B6" strokeWidth={0.5} />
      </Radial>
      <Radial count={5}>
        <circle cy={3.6} r={0.7} fill="#F2B84B" />
      </Radial>
      <circle r={1.9} fill="#EE7F9C" />
    </Place>
  );
}

const FUJI_PATH = 'M-92 0C-50-16-26-40-11-63Q-6-65-2-63Q5-65 11-63C26-40 50-16 92 0Z';

/** 184 by 64 points, with the origin at the centre of its base. `colors` run from summit to base. */
export function MountFuji({ colors, ...placement }: Placement & { colors: readonly string[] }) {
  return (
    <Place {...placement}>
      <GradientPath d={FUJI_PATH} colors={colors} />
      <Clip d={FUJI_PATH}>
        <path d="M-30-66H30V-40L17-45L13-36L6-44L0-35L-7-44L-14-37L-17-45L-30-40Z" fill="#FFFFFF" />
        <path d="M4-66C8-42 20-18 40 0H94V-66Z" fill="#56639F" opacity={0.12} />
      </Clip>
    </Place>
  );
}
