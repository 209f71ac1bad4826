export { getKinakoPoint, Kinako, type KinakoProps } from './Kinako';
export type { Outfit } from './kinakoClothes';
export { Symmetric } from './model';
export { getShiratamaPoint, Shiratama, type ShiratamaProps } from './Shiratama';
