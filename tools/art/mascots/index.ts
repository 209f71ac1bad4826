export type { Expression, Gaze } from './face';
export { getKinakoPoint, Kinako, type KinakoProps } from './Kinako';
export type { Neckwear, Outfit } from './kinakoClothes';
export type { KinakoPose } from './kinakoPoses';
export { KINAKO_COLORS, Symmetric } from './model';
export { getShiratamaPoint, Shiratama, type ShiratamaPose, type ShiratamaProps, type WingPose } from './Shiratama';
