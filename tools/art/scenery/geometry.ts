export type Point = readonly [x: number, y: number];

export interface Area {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Placement {
  x?: number;
  y?: number;
  scale?: number;
  /** Degrees, clockwise on the canvas whether or not `mirrored` is set. */
  rotation?: number;
  mirrored?: boolean;
}

export function interpolatePoint([fromX, fromY]: Point, [toX, toY]: Point, ratio: number): Point {
  return [fromX + (toX - fromX) * ratio, fromY + (toY - fromY) * ratio];
}

export function getDistance([fromX, fromY]: Point, [toX, toY]: Point): number {
  return Math.hypot(toX - fromX, toY - fromY);
}

/** Returns the direction in degrees, clockwise from the positive x axis. */
export function getAngle([fromX, fromY]: Point, [toX, toY]: Point): number {
  return (Math.atan2(toY - fromY, toX - fromX) * 180) / Math.PI;
}

/** Returns the point at `ratio` (0 to 1) of the quadratic Bézier curve `M start Q control end`. */
export function getCurvePoint(start: Point, control: Point, end: Point, ratio: number): Point {
  return interpolatePoint(interpolatePoint(start, control, ratio), interpolatePoint(control, end, ratio), ratio);
}

/** Maps a point inside a `Place` with this placement to the parent's coordinates. */
export function transformPoint(point: Point, { x = 0, y = 0, scale = 1, rotation = 0, mirrored }: Placement): Point {
  const scaledX = point[0] * (mirrored ? -scale : scale);
  const scaledY = point[1] * scale;
  const cosine = Math.cos((rotation * Math.PI) / 180);
  const sine = Math.sin((rotation * Math.PI) / 180);
  return [x + scaledX * cosine - scaledY * sine, y + scaledX * sine + scaledY * cosine];
}

/** Returns the integers from 0 to `count - 1`. */
export function createRange(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}
