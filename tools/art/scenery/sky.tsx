import { CANVAS } from '../canvas';
import { createRange, type Area, type Placement } from './geometry';
import { Clip, Place, Scatter } from './layout';
import { Glow, GradientPath } from './light';
import { createRandom } from './random';

interface BandProps {
  colors: readonly string[];
  top: number;
  bottom: number;
}

/** A full-width vertical gradient, for water, floors and walls. */
export function Band({ colors, top, bottom }: BandProps) {
  return <GradientPath d={`M0 ${top}H${CANVAS.width}V${bottom}H0Z`} colors={colors} />;
}

export function Sky({ colors, bottom = 190 }: { colors: readonly string[]; bottom?: number }) {
  return <Band colors={colors} top={0} bottom={bottom} />;
}

const CLOUD_PATH =
  'M-28 0C-37 0-36-10-27-10C-27-17-19-20-14-16C-12-28 6-29 9-17C15-21 24-17 23-10C29-12 33-9 33-6C41-7 41 0 35 0Z';

type CloudProps = Placement & { color?: string; shadeColor?: string; opacity?: number };

/** About 74 by 26 points, with the origin at the centre of its base. */
export function Cloud({ color = '#FFFFFF', shadeColor = '#E4EDF8', ...placement }: CloudProps) {
  return (
    <Place {...placement}>
      <path d={CLOUD_PATH} fill={color} />
      <Clip d={CLOUD_PATH}>
        <path d="M-38-5Q-26-1-18-6Q-6 0 6-7Q16-1 24-5Q32-2 42-4V1H-38Z" fill={shadeColor} />
      </Clip>
    </Place>
  );
}

interface CloudBankProps {
  seed: number;
  /** The horizon. Draw land over the part below it. */
  y: number;
  height: number;
  color: string;
  opacity?: number;
}

/** A full-width row of cumulus that rises towards both edges. Also serves as a distant tree line. */
export function CloudBank({ seed, y, height, color, opacity }: CloudBankProps) {
  const random = createRandom(seed);
  const puffCount = Math.ceil(CANVAS.width / (height * 0.45));
  return (
    <g fill={color} opacity={opacity}>
      {createRange(puffCount + 1).map((index) => {
        const ratio = index / puffCount;
        const radius = height * random.getNumber(0.32, 0.55);
        const puffHeight = height * (0.5 + Math.abs(ratio - 0.5)) * random.getNumber(0.75, 1);
        return <circle key={index} cx={ratio * CANVAS.width} cy={y - puffHeight + radius} r={radius} />;
      })}
      <rect y={y - height * 0.3} width={CANVAS.width} height={height * 0.3} />
    </g>
  );
}

/** A four-pointed glint of radius 5. */
export function Sparkle({ color = '#FFF6D6', ...placement }: Placement & { color?: string; opacity?: number }) {
  return (
    <Place {...placement}>
      <path d="M0-5Q.7-.7 5 0Q.7.7 0 5Q-.7.7-5 0Q-.7-.7 0-5Z" fill={color} />
    </Place>
  );
}

interface StarsProps {
  seed: number;
  count: number;
  area: Area;
  color?: string;
}

/** Keep `area` outside the title area: a star behind white text fails the contrast check. */
export function Stars({ color = '#FFFFFF', ...scatter }: StarsProps) {
  return (
    <Scatter {...scatter} scaleRange={[0.5, 1.1]}>
      {(random, index) =>
        index % 8 === 0 ? (
          <Sparkle scale={0.6} color={color} />
        ) : (
          <circle r={0.9} fill={color} opacity={random.getNumber(0.4, 0.95)} />
        )
      }
    </Scatter>
  );
}

/** A glowing crescent of radius 11. */
export function CrescentMoon(placement: Placement) {
  return (
    <Place {...placement}>
      <Glow radius={30} color="#FFF6DC" opacity={0.3} />
      <path d="M2-11A11 11 0 1 1-10 4A10 10 0 0 0 2-11Z" fill="#FFF4CA" />
    </Place>
  );
}
