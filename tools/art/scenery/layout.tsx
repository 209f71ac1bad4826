import { createContext, use, useId, type ReactNode } from 'react';
import { createRange, type Area, type Placement } from './geometry';
import { createRandom, type Random } from './random';

type PlaceProps = Placement & { opacity?: number; children: ReactNode };

const MirroredContext = createContext(false);

/** Returns true inside an odd number of mirrored `Place` elements. */
export function useIsMirrored(): boolean {
  return use(MirroredContext);
}

/** Moves the origin of its children to (x, y), then rotates, scales and mirrors about it. */
export function Place({ x = 0, y = 0, scale = 1, rotation = 0, mirrored, opacity, children }: PlaceProps) {
  const transform = `translate(${x} ${y}) rotate(${rotation}) scale(${mirrored ? -scale : scale} ${scale})`;
  const isMirrored = useIsMirrored() !== Boolean(mirrored);
  return (
    <g transform={transform} opacity={opacity}>
      <MirroredContext value={isMirrored}>{children}</MirroredContext>
    </g>
  );
}

/** Shows its children only inside the path `d`. */
export function Clip({ d, children }: { d: string; children: ReactNode }) {
  const id = useId();
  return (
    <>
      <clipPath id={id}>
        <path d={d} />
      </clipPath>
      <g clipPath={`url(#${id})`}>{children}</g>
    </>
  );
}

/** Repeats its children `count` times around the origin, for petals, spokes and sparks. */
export function Radial({ count, children }: { count: number; children: ReactNode }) {
  return createRange(count).map((index) => (
    <g key={index} transform={`rotate(${(360 * index) / count})`}>
      {children}
    </g>
  ));
}

interface ScatterProps {
  seed: number;
  count: number;
  area: Area;
  scaleRange?: readonly [minimum: number, maximum: number];
  /** Each copy is rotated by up to this many degrees in either direction. */
  maxRotation?: number;
  children: ReactNode | ((random: Random, index: number) => ReactNode);
}

const CANDIDATE_COUNT = 5;

/** Spreads copies over `area` without clumps (best-candidate sampling), drawn from back to front. */
export function Scatter({ seed, count, area, scaleRange = [1, 1], maxRotation = 0, children }: ScatterProps) {
  const random = createRandom(seed);
  const positions: { x: number; y: number }[] = [];
  while (positions.length < count) {
    const candidates = createRange(CANDIDATE_COUNT).map(() => {
      const x = random.getNumber(area.x, area.x + area.width);
      const y = random.getNumber(area.y, area.y + area.height);
      return { x, y, clearance: Math.min(...positions.map((other) => Math.hypot(other.x - x, other.y - y))) };
    });
    positions.push(candidates.reduce((best, candidate) => (candidate.clearance > best.clearance ? candidate : best)));
  }
  positions.sort((first, second) => first.y - second.y);
  return positions.map(({ x, y }, index) => (
    <Place
      key={index}
      x={x}
      y={y}
      scale={random.getNumber(...scaleRange)}
      rotation={random.getNumber(-maxRotation, maxRotation)}
    >
      {typeof children === 'function' ? children(random, index) : children}
    </Place>
  ));
}
