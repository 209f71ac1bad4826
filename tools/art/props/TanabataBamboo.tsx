import {
  createLine,
  createRandom,
  createRange,
  createStroke,
  getAngle,
  getCurvePoint,
  OUTLINE_COLOR,
  Place,
  type Placement,
  type Point,
} from '../scenery';

/** The five traditional colours of Tanabata paper. */
export const TANZAKU_COLORS = ['#FF8C96', '#FFDD75', '#8FD5FF', '#FFFAF0', '#CDA6F5'] as const;

const PAPER_OUTLINE = createStroke(OUTLINE_COLOR, 0.9);

interface Curve {
  start: Point;
  control: Point;
  end: Point;
}

function BambooLeaf({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <path d="M0 0C5-4 14-3.4 24 0C14 3.2 5 3.6 0 0Z" fill={color} />
      <path d="M0 0H24C14 3.2 5 3.6 0 0Z" fill="#06343A" opacity={0.2} />
    </Place>
  );
}

type BambooBranchProps = Curve & { seed: number; colors: readonly string[]; nodeCount?: number; leafScale?: number };

export function BambooBranch({ seed, start, control, end, colors, nodeCount = 5, leafScale = 0.8 }: BambooBranchProps) {
  const random = createRandom(seed);
  return (
    <>
      <path d={`M${start}Q${control} ${end}`} {...createLine(random.pickItem(colors), 1.3)} />
      {createRange(nodeCount).map((index) => {
        const ratio = (index + 1) / nodeCount;
        const node = getCurvePoint(start, control, end, ratio);
        const direction = getAngle(getCurvePoint(start, control, end, ratio - 0.05), node);
        return [-44, 4, 40].map((spread) => (
          <BambooLeaf
            key={spread}
            x={node[0]}
            y={node[1]}
            rotation={direction + spread + random.getNumber(-12, 12)}
            scale={leafScale * random.getNumber(0.8, 1.15)}
            color={random.pickItem(colors)}
          />
        ));
      })}
    </>
  );
}

export function BambooStalk({ start, control, end, color, width }: Curve & { color: string; width: number }) {
  const d = `M${start}Q${control} ${end}`;
  return (
    <>
      <path d={d} {...createLine(color, width)} />
      <path d={d} {...createLine('#E4FFD0', width / 5)} transform={`translate(${-width / 4})`} opacity={0.35} />
      <path d={d} fill="none" stroke="#0B4242" strokeWidth={width + 1.2} strokeDasharray="1.2 22" opacity={0.6} />
    </>
  );
}

/** A wish strip, 30 points long, with the origin at the top of its string. */
export function Tanzaku({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <rect x={-4.6} y={5} width={9.2} height={25} rx={0.8} fill={color} {...PAPER_OUTLINE} />
      <path d="M0 0V7.5" {...createLine('#FFF3D6', 0.8)} />
      <path
        d="M1.6 11q-1.6 1.5 0 3t0 3t0 3t0 3M-1.8 15q-1.4 1.5 0 3t0 3t0 3t0 3"
        {...createLine(OUTLINE_COLOR, 0.55)}
        opacity={0.75}
      />
    </Place>
  );
}

/** A fukinagashi: a paper flower ball with streamers. The origin is at the top of its string. */
export function Fukinagashi(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M0 0V24" {...createLine('#FFF3D6', 0.8)} />
      {TANZAKU_COLORS.map((color, index) => (
        <path
          key={color}
          d={`M${index * 3.6 - 9} 25q1 16-5 ${31 + (index % 2) * 4}l3.6 1q6-16 5-${32 + (index % 2) * 4}Z`}
          fill={color}
          {...createStroke(OUTLINE_COLOR, 0.5)}
        />
      ))}
      <rect x={-9.6} y={23} width={19.2} height={4} rx={1} fill="#F2C35B" {...PAPER_OUTLINE} />
      <circle cy={13} r={9.5} fill="#F0718C" {...PAPER_OUTLINE} />
      {createRange(7).map((index) => (
        <Place key={index} y={13} rotation={index * 60}>
          <circle cy={index === 6 ? 0 : 6} r={2.9} fill={index % 2 === 0 ? '#FFD3DC' : '#FFFFFF'} />
          <circle cy={index === 6 ? 0 : 6} r={0.9} fill="#F2B84B" />
        </Place>
      ))}
    </Place>
  );
}

export function PaperChain({ start, control, end, linkCount }: Curve & { linkCount: number }) {
  return createRange(linkCount).map((index) => {
    const center = getCurvePoint(start, control, end, (index + 0.5) / linkCount);
    const rotation = getAngle(center, getCurvePoint(start, control, end, (index + 1) / linkCount));
    const color = TANZAKU_COLORS[index % TANZAKU_COLORS.length] ?? TANZAKU_COLORS[0];
    return (
      <Place key={index} x={center[0]} y={center[1]} rotation={rotation}>
        <ellipse rx={3.8} ry={index % 2 === 0 ? 2.5 : 1.3} {...createLine(color, 1.4)} />
      </Place>
    );
  });
}

/** A folded paper star of radius 8. */
export function OrigamiStar(placement: Placement) {
  return (
    <Place {...placement}>
      {createRange(5).map((index) => (
        <Place key={index} rotation={index * 72}>
          <path d="M0 0L-2.4-3.3L0-8L2.4-3.3Z" fill="#FFE9A0" {...createStroke('#FFE9A0', 0.4)} />
          <path d="M0 0V-8L2.4-3.3Z" fill="#F0B847" />
        </Place>
      ))}
    </Place>
  );
}
