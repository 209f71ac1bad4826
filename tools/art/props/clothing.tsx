import { createLine, KINAKO_OUTLINE } from '../scenery';

/** For Kinako's `headwear` slot. */
export function Beret({ color }: { color: string }) {
  return (
    <g fill={color} {...KINAKO_OUTLINE}>
      <path d="M98 22l-2-9" strokeWidth={5} />
      <path d="M68 44C50 30 80 18 104 20C138 22 146 44 130 47Q100 38 68 44Z" />
      <path d="M76 31Q88 25 102 26" {...createLine('#FFFFFF', 3)} opacity={0.35} />
    </g>
  );
}

/** For Kinako's `clothes` slot. */
export function Overalls({ color, trimColor }: { color: string; trimColor: string }) {
  return (
    <g fill={color} {...KINAKO_OUTLINE}>
      <path d="M74 128L78 148H122L126 128H116L114 146H86L84 128Z" />
      <path d="M76 146H124Q126 164 145 166C142 186 124 192 100 192S58 186 55 166Q74 164 76 146Z" />
      <path d="M89 162H111V170Q100 180 89 170Z" fill={trimColor} strokeWidth={2.4} />
      <path d="M84 153h.01M116 153h.01" {...createLine(trimColor, 6)} />
    </g>
  );
}
