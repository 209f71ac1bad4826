export const OUTLINE_COLOR = '#5B4036';
export const EYE_COLOR = '#3A2924';
export const BLUSH_COLOR = '#F7A39A';

/** Returns SVG attributes for a round-ended stroke. Spread them after `fill` on a filled shape. */
export function createStroke(color: string, width: number) {
  return { stroke: color, strokeWidth: width, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
}

/** Returns SVG attributes for an unfilled line. */
export function createLine(color: string, width: number) {
  return { fill: 'none', ...createStroke(color, width) } as const;
}

/** Outline of a foreground prop in canvas coordinates. */
export const PROP_OUTLINE = createStroke(OUTLINE_COLOR, 1.4);
/** Outline of a shape in one of Kinako's slots. */
export const KINAKO_OUTLINE = createStroke(OUTLINE_COLOR, 3.2);
/** Outline of a shape in one of Shiratama's slots. */
export const SHIRATAMA_OUTLINE = createStroke(OUTLINE_COLOR, 5.4);
