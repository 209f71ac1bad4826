import { createLine, createStroke, OUTLINE_COLOR, Place, Radial, type Placement } from '../scenery';

type StrawberryProps = Placement & { color?: string; outlineWidth?: number };

const SEED_PATH = 'M-5 7h.01M0 8h.01M5 7h.01M-2.8 11.4h.01M2.8 11.4h.01M0 15h.01';

/** A berry of 17 by 19 points that hangs from the origin. */
export function Strawberry({ color = '#EE3E4C', outlineWidth = 0, ...placement }: StrawberryProps) {
  return (
    <Place {...placement}>
      <path
        d="M0 1C10-2 11 8 5 15Q0 21-5 15C-11 8-10-2 0 1Z"
        fill={color}
        {...createStroke(OUTLINE_COLOR, outlineWidth)}
      />
      <path d="M7.6 5Q8 12 0 17.6Q5 11 5 4Z" fill="#8E1830" opacity={0.16} />
      <path d={SEED_PATH} {...createLine('#FFE9A8', 1.2)} />
      <path
        d="M0-1.6L7.4 0L4.4 2L5.4 5L1.6 3.2L0 6L-1.6 3.2L-5.4 5L-4.4 2L-7.4 0Z"
        fill="#5CB05C"
        {...createStroke(OUTLINE_COLOR, outlineWidth * 0.7)}
      />
    </Place>
  );
}

/** Three toothed leaflets that join at the origin. */
export function StrawberryLeaf({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      {[-72, 72, 0].map((rotation) => (
        <Place key={rotation} rotation={rotation}>
          <path
            d="M0 0L-5.4-4.6L-4.8-6L-6.4-8.4L-4.6-9.2L-4.6-12L-2.4-11.8L0-14.4L2.4-11.8L4.6-12L4.6-9.2L6.4-8.4L4.8-6L5.4-4.6Z"
            fill={color}
            {...createStroke(color, 0.8)}
          />
          <path d="M0-1V-11M0-4L-3-7M0-4L3-7" {...createLine('#DDF4B8', 0.6)} opacity={0.6} />
        </Place>
      ))}
    </Place>
  );
}

export function StrawberryFlower(placement: Placement) {
  return (
    <Place {...placement}>
      <Radial count={5}>
        <circle cy={-3.6} r={2.8} fill="#FFFFFF" />
      </Radial>
      <circle r={2.1} fill="#FFD23E" />
    </Place>
  );
}
