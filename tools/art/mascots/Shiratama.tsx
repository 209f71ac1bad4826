import type { ReactNode } from 'react';
import {
  BLUSH_COLOR,
  Clip,
  createLine,
  createStroke,
  EYE_COLOR,
  OUTLINE_COLOR,
  Place,
  SHIRATAMA_OUTLINE,
  transformPoint,
  type Placement,
  type Point,
} from '../scenery';
import { Eyes, GAZE_OFFSETS, type Expression, type Gaze } from './face';
import { REFLECTION, SIDES, Symmetric } from './model';

type ShiratamaPose = 'perched' | 'flying' | 'hopping';
type WingPose = 'down' | 'up' | 'spread' | 'holding';

/** `x` and `y` place the point between the feet. Slots use model coordinates. */
export interface ShiratamaProps extends Placement {
  pose?: ShiratamaPose;
  expression?: Expression;
  gaze?: Gaze;
  wings?: WingPose;
  /** Override `wings` on one side. Left and right are the viewer's, before mirroring. */
  leftWing?: WingPose;
  rightWing?: WingPose;
  /** Drawn under one wing, with the origin at its tip. */
  leftProp?: ReactNode;
  rightProp?: ReactNode;
  /** Drawn under the beak, with the origin at the beak. */
  beakProp?: ReactNode;
  /** Drawn in front of the body, under both wings. Makes `wings` default to `holding`. */
  held?: ReactNode;
  behind?: ReactNode;
  headwear?: ReactNode;
  /** Clipped to the body. */
  clothes?: ReactNode;
  scarfColor?: string;
}

const DEFAULT_SCALE = 0.33;
const GROUND_Y = 195;
const FEATHER_COLOR = '#4C4148';
const BODY_PATH = 'M100 56C140 56 162 90 164 126C166 164 138 184 100 184C62 184 34 164 36 126C38 90 60 56 100 56Z';

const POSES: Record<ShiratamaPose, { lean: number; wings: WingPose; gaze: Gaze; tailRotation: number; feet: string }> =
  {
    perched: { lean: 0, wings: 'down', gaze: 'front', tailRotation: 0, feet: 'M84 182v10m-7 1h14M116 182v10m-7 1h14' },
    hopping: {
      lean: -9,
      wings: 'up',
      gaze: 'front',
      tailRotation: 8,
      feet: 'M80 180l-9 10m-6-4l11 9M116 182l2 12m-7 2l14-2',
    },
    flying: { lean: -8, wings: 'spread', gaze: 'left', tailRotation: 42, feet: 'M94 183l5 8l7 1M118 180l6 8l7 0' },
  };

const WINGS: Record<WingPose, { outline: string; patch: string; tip: Point }> = {
  down: {
    outline: 'M42 112C26 124 22 148 30 166C46 162 56 142 52 122C51 114 46 110 42 112Z',
    patch: 'M43 119C37 124 35 132 36 140C43 138 48 130 47 123Z',
    tip: [31, 161],
  },
  up: {
    outline: 'M46 128C26 124 8 104 6 82C14 80 20 84 24 88C24 82 26 77 30 74C42 82 52 96 54 110Z',
    patch: 'M44 118C36 113 31 104 30 96C38 99 46 106 48 112Z',
    tip: [17, 88],
  },
  spread: {
    outline: 'M46 138C32 146 14 142 4 134L11 129C0 126-8 119-10 112L0 110C-6 104-9 98-8 92C14 92 38 104 49 118Z',
    patch: 'M42 128C32 128 22 121 17 111C28 111 38 116 43 122Z',
    tip: [0, 108],
  },
  holding: {
    outline: 'M37 134C32 152 52 170 80 160C74 146 60 136 46 132C42 130 38 131 37 134Z',
    patch: 'M43 139C44 148 52 153 61 153C58 146 51 141 43 139Z',
    tip: [76, 158],
  },
};

function getFigurePlacement({ pose = 'perched', x, y, scale = DEFAULT_SCALE, rotation = 0, mirrored }: ShiratamaProps) {
  const { lean } = POSES[pose];
  return { x, y, scale, mirrored, rotation: rotation + (mirrored ? -lean : lean) };
}

/** Converts a model point to the coordinates that Shiratama is placed in. */
export function getShiratamaPoint(props: ShiratamaProps, [modelX, modelY]: Point): Point {
  return transformPoint([modelX - 100, modelY - GROUND_Y], getFigurePlacement(props));
}

function Face({ expression, beakProp }: { expression: Expression; beakProp?: ReactNode }) {
  const isBeakOpen = expression === 'surprised' || expression === 'eating';
  return (
    <>
      <Eyes expression={expression} y={112} spacing={48} radius={6.6} strokeWidth={5} />
      <Symmetric>
        <ellipse cx={64} cy={128} rx={10} ry={6.5} fill={BLUSH_COLOR} opacity={0.7} />
        {expression === 'worried' && <path d="M68 99L81 93" {...createLine(OUTLINE_COLOR, 4)} />}
      </Symmetric>
      <Place x={100} y={125}>
        {beakProp}
      </Place>
      <g fill={EYE_COLOR} {...createStroke(EYE_COLOR, 3)}>
        {isBeakOpen && <path d="M93 121Q100 146 107 121Z" fill="#F08C8A" />}
        <path d={isBeakOpen ? 'M93 120Q100 113 107 120L100 123Z' : 'M94 119Q100 115 106 119L100 127Z'} />
      </g>
    </>
  );
}

function Scarf({ color }: { color: string }) {
  return (
    <g fill={color} {...createStroke(OUTLINE_COLOR, 4.4)}>
      <path d="M112 154L117 180L135 175L128 150Z" />
      <path d="M37 134Q100 156 163 134Q165 143 160 151Q100 174 40 151Q35 143 37 134Z" />
    </g>
  );
}

export function Shiratama(props: ShiratamaProps) {
  const pose = POSES[props.pose ?? 'perched'];
  const { expression = 'smile', gaze = pose.gaze, held, wings = held ? 'holding' : pose.wings } = props;
  return (
    <Place {...getFigurePlacement(props)}>
      <Place x={-100} y={-GROUND_Y}>
        {props.behind}
        <g transform={`rotate(${pose.tailRotation} 138 158)`}>
          <path
            d="M140 150L204 108C212 104 218 114 212 120L152 172L134 164Z"
            fill={FEATHER_COLOR}
            {...SHIRATAMA_OUTLINE}
          />
          <path d="M166 151L205 119" {...createLine('#FFFFFF', 3.5)} />
        </g>
        <path d={pose.feet} fill="none" {...SHIRATAMA_OUTLINE} />
        <path d={BODY_PATH} fill="#FFFFFF" />
        <Clip d={BODY_PATH}>
          <path d="M30 140C50 176 140 182 168 122V190H30Z" fill="#EFE8EE" />
          {props.clothes}
        </Clip>
        <path d={BODY_PATH} fill="none" {...SHIRATAMA_OUTLINE} />
        <path
          d="M92 58C89 50 93 45 97 44C98 49 100 51 102 52C103 48 107 46 111 47C109 51 109 54 110 58"
          fill="#FFFFFF"
          {...SHIRATAMA_OUTLINE}
        />
        {props.scarfColor && <Scarf color={props.scarfColor} />}
        <g transform={`translate(${GAZE_OFFSETS[gaze]})`}>
          <Face expression={expression} beakProp={props.beakProp} />
        </g>
        {props.headwear}
        {held}
        {SIDES.map((side) => {
          const { outline, patch, tip } = WINGS[props[`${side}Wing`] ?? wings];
          return (
            <g key={side}>
              <Place x={side === 'left' ? tip[0] : 200 - tip[0]} y={tip[1]}>
                {props[`${side}Prop`]}
              </Place>
              <g transform={side === 'right' ? REFLECTION : undefined}>
                <path d={outline} fill={FEATHER_COLOR} {...SHIRATAMA_OUTLINE} />
                <path d={patch} fill="#D9A99A" />
              </g>
            </g>
          );
        })}
      </Place>
    </Place>
  );
}
