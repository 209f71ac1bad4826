import { Clip, createLine, createRange, createStroke, OUTLINE_COLOR, Place, Radial, type Placement } from '../scenery';

const CARP_PATH =
  'M0-8C-14-15-36-15-56-10C-70-6-78-8-84-10L-102-17L-95-4L-103 9L-84 3C-72 8-60 9-48 12C-30 16-12 14 0 8Z';
const STREAMER_COLORS = ['#4F9ED9', '#F0796C', '#FFD75E', '#FFFFFF', '#74BE84'];
const OUTLINE = createStroke(OUTLINE_COLOR, 1.2);

/** A carp windsock, 103 points long, that streams to the left from its mouth at the origin. */
export function Koinobori({ color, scaleColor, ...placement }: Placement & { color: string; scaleColor: string }) {
  return (
    <Place {...placement}>
      <path d="M-38-12Q-46-20-58-17L-55-9ZM-56 9Q-60 16-70 15L-67 6Z" fill={scaleColor} {...OUTLINE} />
      <path d={CARP_PATH} fill={color} />
      <Clip d={CARP_PATH}>
        {createRange(35).map((index) => {
          const column = Math.floor(index / 5);
          const x = -74 + column * 7.6;
          const y = -18 + (index % 5) * 8 + (column % 2) * 4;
          return (
            <g key={index}>
              <circle cx={x} cy={y} r={5} fill={color} stroke="#FFF8E8" strokeWidth={0.9} />
              <circle cx={x - 1} cy={y} r={2.3} fill={scaleColor} />
            </g>
          );
        })}
        <path d="M2-16H-20Q-30 0-20 16H2Z" fill={color} stroke="#FFF8E8" strokeWidth={2} />
        <path d="M-86-7L-97-12M-86-4H-93M-86 0L-97 4" {...createLine('#FFF8E8', 1.1)} />
      </Clip>
      <path d={CARP_PATH} fill="none" {...OUTLINE} />
      <path d="M-22 7Q-26 18-38 18Q-37 8-22 7Z" fill={scaleColor} {...OUTLINE} />
      <circle cx={-13} cy={-2} r={6} fill="#FFFFFF" stroke="#F5C84E" strokeWidth={1.4} />
      <circle cx={-13} cy={-2} r={3} fill="#2E2A33" />
      <circle cx={-14} cy={-3} r={1} fill="#FFFFFF" />
      <ellipse rx={2.6} ry={8.4} fill="#FFF8E8" {...OUTLINE} />
      <path d="M1-8L9 0L1 8" {...createLine(OUTLINE_COLOR, 0.7)} />
    </Place>
  );
}

/** The five-coloured streamer that flies above the carp. */
export function Fukinagashi(placement: Placement) {
  return (
    <Place {...placement}>
      {STREAMER_COLORS.map((color, index) => {
        const y = index * 3.8 - 7.6;
        return (
          <path
            key={color}
            d={`M0 ${y}C-40 ${y - 10} -64 ${y * 1.3 + 10} ${-112 - (index % 2) * 9} ${y * 1.7 - 3}`}
            {...createLine(color, 4)}
          />
        );
      })}
      <ellipse rx={2.6} ry={10.5} fill="#FFF8E8" {...OUTLINE} />
      <path d="M1-10L9 0L1 10" {...createLine(OUTLINE_COLOR, 0.7)} />
    </Place>
  );
}

/** The wheel of golden arrows at the top of the pole. */
export function Yaguruma(placement: Placement) {
  return (
    <Place {...placement}>
      <Radial count={8}>
        <path d="M0 0V-5L-2.4-7V-12L0-10L2.4-12V-7L0-5" fill="#F8CF58" {...createStroke('#DDA83A', 0.8)} />
      </Radial>
      <circle r={2.4} fill="#F0796C" />
    </Place>
  );
}
