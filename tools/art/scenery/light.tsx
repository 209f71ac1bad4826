import { useId, type ReactNode } from 'react';
import { Place } from './layout';

interface GradientPathProps {
  d: string;
  /** Evenly spaced stops. `#RRGGBBAA` is allowed. */
  colors: readonly string[];
  direction?: 'down' | 'right';
  opacity?: number;
}

export function GradientPath({ d, colors, direction = 'down', opacity }: GradientPathProps) {
  const id = useId();
  return (
    <>
      <linearGradient id={id} x2={direction === 'right' ? 1 : 0} y2={direction === 'down' ? 1 : 0}>
        {colors.map((color, index) => (
          <stop key={index} offset={index / Math.max(1, colors.length - 1)} stopColor={color} />
        ))}
      </linearGradient>
      <path d={d} fill={`url(#${id})`} opacity={opacity} />
    </>
  );
}

interface GlowProps {
  x?: number;
  y?: number;
  radius: number;
  radiusY?: number;
  color?: string;
  opacity?: number;
}

/** A soft pool of light or haze. */
export function Glow({ x = 0, y = 0, radius, radiusY = radius, color = '#FFE9B0', opacity = 0.6 }: GlowProps) {
  const id = useId();
  return (
    <>
      <radialGradient id={id}>
        <stop stopColor={color} />
        <stop offset={0.45} stopColor={color} stopOpacity={0.42} />
        <stop offset={1} stopColor={color} stopOpacity={0} />
      </radialGradient>
      <ellipse cx={x} cy={y} rx={radius} ry={radiusY} fill={`url(#${id})`} opacity={opacity} />
    </>
  );
}

interface LightRaysProps {
  x: number;
  y: number;
  /** One ray per angle, in degrees: 0 points right and 90 points down. */
  angles: readonly number[];
  length?: number;
  /** A `#RRGGBB` colour. */
  color?: string;
  opacity?: number;
}

export function LightRays({ x, y, angles, length = 260, color = '#FFFBE8', opacity = 0.4 }: LightRaysProps) {
  return angles.map((angle, index) => {
    const halfWidth = length * (index % 2 === 0 ? 0.065 : 0.035);
    const d = `M0 0L${length} ${-halfWidth}V${halfWidth}Z`;
    return (
      <Place key={angle} x={x} y={y} rotation={angle}>
        <GradientPath d={d} colors={[color, `${color}00`]} direction="right" opacity={opacity} />
      </Place>
    );
  });
}

interface GroundShadowProps {
  x: number;
  y: number;
  width: number;
  color?: string;
  opacity?: number;
}

export function GroundShadow({ x, y, width, color = '#3A2924', opacity = 0.22 }: GroundShadowProps) {
  return <ellipse cx={x} cy={y} rx={width / 2} ry={width / 14} fill={color} opacity={opacity} />;
}

/** Blurs its children, for depth of field, mist and reflections. */
export function Blur({ radius, children }: { radius: number; children: ReactNode }) {
  const id = useId();
  return (
    <>
      <filter id={id} x="-50%" y="-50%" width="200%" height="200%" colorInterpolationFilters="sRGB">
        <feGaussianBlur stdDeviation={radius} />
      </filter>
      <g filter={`url(#${id})`}>{children}</g>
    </>
  );
}
