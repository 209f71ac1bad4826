import { Clip, createLine, createStroke, OUTLINE_COLOR, Place, type Placement } from '../scenery';

export const CHOCOLATE_COLORS = { dark: '#6B3E2A', milk: '#A2683F', strawberry: '#F58FA8', white: '#FFF0D6' } as const;

const HEART_PATH = 'M0 9C-16-1-10-14 0-6C10-14 16-1 0 9Z';

interface HeartProps extends Placement {
  color: string;
}

/** A flat heart, 20 points wide, with the origin at its centre. */
export function Heart({ color, ...placement }: HeartProps) {
  return (
    <Place {...placement}>
      <path d={HEART_PATH} fill={color} />
    </Place>
  );
}

/** A glossy heart with a zigzag of icing, with the origin at its centre. */
export function HeartChocolate({ color, icingColor, ...placement }: HeartProps & { icingColor: string }) {
  return (
    <Place {...placement}>
      <path d={HEART_PATH} fill={color} />
      <Clip d={HEART_PATH}>
        <path d="M-8 4L4-8L-4 7L9-6L1 9" {...createLine(icingColor, 1)} />
      </Clip>
      <path d={HEART_PATH} fill="none" {...createStroke(OUTLINE_COLOR, 1)} />
      <path d="M-7.4-3Q-7-6-4.6-6" {...createLine('#FFFFFF', 1.2)} opacity={0.7} />
    </Place>
  );
}

/** A truffle in a pleated cup, with the origin at the centre of its base. */
export function Truffle({ color, cupColor, ...placement }: HeartProps & { cupColor: string }) {
  return (
    <Place {...placement}>
      <circle cy={-13} r={9.5} fill={color} {...createStroke(OUTLINE_COLOR, 1.1)} />
      <path d="M-5-16l1.6-1M0-19l1.8.4M4-15l1.4 1M-1-14l1.6-.6" {...createLine('#FFFFFF', 1.2)} />
      <path
        d="M-12-10l4 1.6l4-1.6l4 1.6l4-1.6l4 1.6l4-1.6L8.6 0H-8.6Z"
        fill={cupColor}
        {...createStroke(OUTLINE_COLOR, 1.1)}
      />
      <path d="M-6-6.6L-5-1.6M0-6.6V-1.6M6-6.6L5-1.6" {...createLine('#FFFFFF', 0.9)} opacity={0.7} />
    </Place>
  );
}
