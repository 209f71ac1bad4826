import { createLine, createStroke, OUTLINE_COLOR, Place, type Placement } from '../scenery';

type MugiwaraHatProps = Placement & { ribbonColor: string; outlineWidth: number };

/** A straw hat for a `headwear` slot, 176 units wide, with the origin at the centre of the brim. */
export function MugiwaraHat({ ribbonColor, outlineWidth, ...placement }: MugiwaraHatProps) {
  const outline = createStroke(OUTLINE_COLOR, outlineWidth);
  return (
    <Place {...placement}>
      <path d="M-88 10C-84-22 84-22 88 10C88 22 56 10 0 10S-88 22-88 10Z" fill="#F6DC9C" {...outline} />
      <path d="M-77 8Q0-2 77 8" {...createLine('#D9AE5F', 2)} strokeDasharray="6 6" />
      <path d="M-46-4C-48-54 48-54 46-4Q0-2-46-4Z" fill="#FAE5AE" {...outline} />
      <path d="M-32-25Q0-31 32-25M-19-33Q0-37 19-33" {...createLine('#D9AE5F', 2)} strokeDasharray="6 6" />
      <path d="M-46-3L-44-16Q0-21 44-16L46-3Q0-7-46-3Z" fill={ribbonColor} {...outline} />
      <path d="M40-10L58-24L62-7ZM40-10L60 4L46 9Z" fill={ribbonColor} {...outline} />
    </Place>
  );
}
