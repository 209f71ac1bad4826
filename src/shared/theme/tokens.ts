export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { mark: 4, chip: 8, control: 12, group: 16, card: 20, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Content stays a readable width on a tablet or in a desktop browser. */
export const MAX_CONTENT_WIDTH = 480;

/** A window below this height uses the compact layouts. */
export const COMPACT_HEIGHT = 700;

// Reanimated's default mass is 4, which oscillates for too long.
export const springs = {
  press: { damping: 12, stiffness: 200, mass: 1 },
  slide: { damping: 26, stiffness: 260, mass: 1 },
  page: { damping: 34, stiffness: 300, mass: 1, overshootClamping: true },
} as const;

export const PRESSED_SCALE = 0.97;

export const shadows = {
  paper: '0 2px 12px rgba(40, 24, 20, 0.14)',
  floating: '0 4px 12px rgba(40, 24, 20, 0.24)',
  control: '0 1px 3px rgba(40, 24, 20, 0.22)',
} as const;

export const PAGE_EDGE_GRADIENT = 'linear-gradient(to right, rgba(30, 18, 14, 0.34), rgba(30, 18, 14, 0))';
