import type { Area } from './scenery/geometry';

/** All values are in points on the refill canvas. */
export const CANVAS: Area = { x: 0, y: 0, width: 390, height: 844 };
export const PIXELS_PER_POINT = 3;

export const HEADER_AREA: Area = { x: 0, y: 0, width: 390, height: 212 };
export const STATUS_BAR_AREA: Area = { x: 0, y: 0, width: 390, height: 54 };
export const TITLE_AREA: Area = { x: 0, y: 54, width: 170, height: 102 };
export const PAPER_AREA: Area = { x: 8, y: 212, width: 374, height: 554 };
export const THUMBNAIL_AREA: Area = { x: 182, y: 56, width: 208, height: 156 };

/** The app stretches this band, so it holds only the scene's `backgroundColor`. */
export const FLAT_AREA: Area = { x: 0, y: 290, width: 390, height: 400 };
export const FLAT_AREA_FADE_HEIGHT = 60;
