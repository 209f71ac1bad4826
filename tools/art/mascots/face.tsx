import { createLine, EYE_COLOR, OUTLINE_COLOR, type Point } from '../scenery';

export const EXPRESSIONS = ['smile', 'happy', 'wink', 'surprised', 'sleepy', 'worried', 'eating'] as const;
export type Expression = (typeof EXPRESSIONS)[number];

/** Displacement of the facial features for each gaze, in model units. */
export const GAZE_OFFSETS = {
  front: [0, 0],
  left: [-11, 0],
  right: [11, 0],
  up: [0, -11],
  upLeft: [-10, -9],
  upRight: [10, -9],
  down: [0, 7],
  downLeft: [-9, 6],
  downRight: [9, 6],
} as const satisfies Record<string, Point>;
export type Gaze = keyof typeof GAZE_OFFSETS;

type EyeShape = 'open' | 'wide' | 'arched' | 'closed';

const EYE_SHAPES: Record<Expression, readonly [left: EyeShape, right: EyeShape]> = {
  smile: ['open', 'open'],
  happy: ['arched', 'arched'],
  wink: ['open', 'arched'],
  surprised: ['wide', 'wide'],
  sleepy: ['closed', 'closed'],
  worried: ['open', 'open'],
  eating: ['arched', 'arched'],
};

interface EyeProps {
  shape: EyeShape;
  radius: number;
  strokeWidth: number;
}

function Eye({ shape, radius, strokeWidth }: EyeProps) {
  const line = createLine(OUTLINE_COLOR, strokeWidth);
  const halfWidth = radius * 1.3;
  if (shape === 'arched') return <path d={`M${-halfWidth} 2Q0 ${radius * -1.6} ${halfWidth} 2`} {...line} />;
  if (shape === 'closed') return <path d={`M${-halfWidth} 0Q0 ${halfWidth} ${halfWidth} 0`} {...line} />;
  const size = shape === 'wide' ? radius * 1.25 : radius;
  return (
    <>
      <ellipse rx={size} ry={size * 1.14} fill={EYE_COLOR} />
      <circle cx={size * 0.32} cy={size * -0.4} r={size * 0.34} fill="#FFFFFF" />
      {shape === 'wide' && <circle cx={size * -0.34} cy={size * 0.44} r={size * 0.17} fill="#FFFFFF" />}
    </>
  );
}

type EyesProps = Omit<EyeProps, 'shape'> & { expression: Expression; y: number; spacing: number };

export function Eyes({ expression, y, spacing, ...eye }: EyesProps) {
  return EYE_SHAPES[expression].map((shape, index) => (
    <g key={index} transform={`translate(${100 + (index - 0.5) * spacing} ${y})`}>
      <Eye shape={shape} {...eye} />
    </g>
  ));
}
