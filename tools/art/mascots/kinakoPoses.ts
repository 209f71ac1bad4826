import type { Point } from '../scenery';
import type { Gaze } from './face';
import type { Side } from './model';

export type KinakoPose = 'sitting' | 'standing' | 'walking' | 'running' | 'jumping' | 'lying' | 'peeking';

export interface Leg {
  hip: Point;
  foot: Point;
  footRotation: number;
}

interface Skeleton {
  /** The model y that is placed at the `y` prop. */
  groundY: number;
  /** Rotation of the whole figure about its ground point, in degrees. */
  lean: number;
  gaze: Gaze;
  shoulders: Record<Side, Point>;
  /** Default paw targets. A sitting Kinako has none and rests on straight forelegs. */
  paws?: Record<Side, Point>;
  /** From back to front. */
  legs: readonly Leg[];
}

const UPRIGHT_SHOULDERS = { left: [66, 143], right: [134, 143] } as const;

export const SKELETONS: Record<KinakoPose, Skeleton> = {
  sitting: { groundY: 192, lean: 0, gaze: 'front', shoulders: UPRIGHT_SHOULDERS, legs: [] },
  standing: {
    groundY: 212,
    lean: 0,
    gaze: 'front',
    shoulders: UPRIGHT_SHOULDERS,
    paws: { left: [47, 166], right: [153, 166] },
    legs: [
      { hip: [78, 178], foot: [78, 203], footRotation: 0 },
      { hip: [122, 178], foot: [122, 203], footRotation: 0 },
    ],
  },
  walking: {
    groundY: 212,
    lean: -3,
    gaze: 'left',
    shoulders: UPRIGHT_SHOULDERS,
    paws: { left: [41, 156], right: [146, 167] },
    legs: [
      { hip: [116, 178], foot: [126, 202], footRotation: -10 },
      { hip: [82, 176], foot: [64, 198], footRotation: 28 },
    ],
  },
  running: {
    groundY: 214,
    lean: -12,
    gaze: 'left',
    shoulders: UPRIGHT_SHOULDERS,
    paws: { left: [34, 138], right: [118, 164] },
    legs: [
      { hip: [120, 176], foot: [150, 203], footRotation: -48 },
      { hip: [82, 174], foot: [58, 199], footRotation: 30 },
    ],
  },
  jumping: {
    groundY: 212,
    lean: 0,
    gaze: 'front',
    shoulders: UPRIGHT_SHOULDERS,
    paws: { left: [26, 122], right: [174, 122] },
    legs: [
      { hip: [78, 176], foot: [64, 204], footRotation: 20 },
      { hip: [122, 176], foot: [136, 206], footRotation: -16 },
    ],
  },
  lying: {
    groundY: 152,
    lean: 0,
    gaze: 'front',
    shoulders: { left: [84, 132], right: [140, 135] },
    paws: { left: [58, 140], right: [116, 140] },
    legs: [],
  },
  peeking: {
    groundY: 142,
    lean: 0,
    gaze: 'front',
    shoulders: { left: [68, 130], right: [132, 130] },
    paws: { left: [60, 139], right: [140, 139] },
    legs: [],
  },
};
