import { createLine, createStroke, OUTLINE_COLOR, Place, type Placement } from '../scenery';

interface PaperKabutoProps extends Placement {
  color: string;
  foldColor: string;
  outlineWidth: number;
}

/** An origami samurai helmet, 116 units wide, with the origin at the centre of its brim. */
export function PaperKabuto({ color, foldColor, outlineWidth, ...placement }: PaperKabutoProps) {
  return (
    <Place {...placement}>
      <g {...createStroke(OUTLINE_COLOR, outlineWidth)}>
        <path d="M-58 0L0-60L58 0Z" fill={color} />
        <path d="M0-60L58 0H0Z" fill={OUTLINE_COLOR} opacity={0.12} stroke="none" />
        <path d="M0-24L-46-62L-26-12ZM0-24L46-62L26-12Z" fill={foldColor} />
        <path d="M-28-11L0-38L28-11Z" fill="#FFFDF6" />
        <path d="M-58 0L-47-12H47L58 0Z" fill={foldColor} />
      </g>
      <path d="M-40-6H40" {...createLine('#FFFDF6', 2.4)} strokeDasharray="1 8" />
      <circle cy={-21} r={4.6} fill="#E2504A" />
    </Place>
  );
}
