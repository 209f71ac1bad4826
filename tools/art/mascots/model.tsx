import type { ReactNode } from 'react';

export type Side = 'left' | 'right';
export const SIDES = ['left', 'right'] as const;

/** Reflects a shape about the model's centre line, x = 100. */
export const REFLECTION = 'translate(200 0) scale(-1 1)';

/** Draws its children and their reflection about the model's centre line. */
export function Symmetric({ children }: { children: ReactNode }) {
  return (
    <>
      {children}
      <g transform={REFLECTION}>{children}</g>
    </>
  );
}

export const KINAKO_COLORS = {
  fur: '#EDB168',
  shade: '#DD9A4E',
  highlight: '#F7CD92',
  cream: '#FFF6E6',
  innerEar: '#FBD9C4',
  tongue: '#F08C8A',
  neckerchief: '#3F8F70',
} as const;
