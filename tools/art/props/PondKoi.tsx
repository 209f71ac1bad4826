import { createLine, OUTLINE_COLOR, Place, type Placement } from '../scenery';

/** Seen from above and swimming left, 57 points long, centred on the origin. */
export function PondKoi({ color, patchColor, ...placement }: Placement & { color: string; patchColor: string }) {
  return (
    <Place {...placement}>
      <ellipse cx={2} cy={6} rx={22} ry={5} fill="#1F5A66" opacity={0.25} />
      <path
        d="M-10-5Q-8-14 0-13Q-2-8-5-5ZM-10 5Q-8 14 0 13Q-2 8-5 5ZM20 2Q26-7 34-5Q29 1 29 3Q31 6 31 12Q23 10 20 2Z"
        fill={color}
        opacity={0.75}
      />
      <path d="M-23 0C-22-8-4-9 8-5Q17-2 23 3Q14 3 6 5C-6 8-22 8-23 0Z" fill={color} />
      <path
        d="M-18-1Q-16-5-11-3Q-9 1-12 3Q-17 4-18-1ZM-6-6.6Q2-7 5-4Q6 1 0 3Q-7 1-6-6.6ZM10-3Q15-1 16 1Q12 3 10 1Z"
        fill={patchColor}
      />
      <path d="M-19-3.4h.01M-19 3.4h.01" {...createLine(OUTLINE_COLOR, 1.6)} />
    </Place>
  );
}
