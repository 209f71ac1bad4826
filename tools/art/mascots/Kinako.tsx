import { useId, type ReactNode } from 'react';
import { getDistance, Place, transformPoint, type Placement, type Point } from '../scenery';
import type { Expression, Gaze } from './face';
import { KinakoBody, KinakoTail } from './KinakoBody';
import { Fabric, NeckwearShape, type Neckwear, type Outfit } from './kinakoClothes';
import { KinakoHead } from './KinakoHead';
import { ArmShape, ArmSilhouette, Foreleg, Paw } from './kinakoLimbs';
import { SKELETONS, type KinakoPose } from './kinakoPoses';
import { KINAKO_COLORS, SIDES, type Side } from './model';

/** `x` and `y` place the point between the feet. Points and slots use model coordinates. */
export interface KinakoProps extends Placement {
  pose?: KinakoPose;
  expression?: Expression;
  gaze?: Gaze;
  /** Degrees, clockwise before mirroring. */
  headTilt?: number;
  /** Paw targets. Left and right are the viewer's, before mirroring. */
  leftPaw?: Point;
  rightPaw?: Point;
  /** Drawn under one paw, with the origin at that paw. */
  leftProp?: ReactNode;
  rightProp?: ReactNode;
  /** Drawn in front of the body and head, under both paws. */
  held?: ReactNode;
  /** Drawn behind the whole figure. */
  behind?: ReactNode;
  /** Follows the head tilt. */
  headwear?: ReactNode;
  hidesEars?: boolean;
  /** Set this when the right arm or its prop would cover most of the tail. */
  hidesTail?: boolean;
  /** Drawn over the torso and outfit, under the arms and head. */
  clothes?: ReactNode;
  outfit?: Outfit;
  /** Defaults to the green neckerchief, or to none with an `outfit`. */
  neckwear?: Neckwear;
  bootColor?: string;
}

const DEFAULT_SCALE = 0.56;
const MAX_REACH = 62;
const RAISED_PAW_Y = 130;
const FORELEG_X = { left: 76, right: 102 };
const LAP_PAWS = { left: [82, 168], right: [118, 168] } as const;
const NECKERCHIEF: Neckwear = { kind: 'neckerchief', color: KINAKO_COLORS.neckerchief };

function getFigurePlacement({ pose = 'sitting', x, y, scale = DEFAULT_SCALE, rotation = 0, mirrored }: KinakoProps) {
  const { lean } = SKELETONS[pose];
  return { x, y, scale, mirrored, rotation: rotation + (mirrored ? -lean : lean) };
}

/** Converts a model point, such as a paw target, to the coordinates that Kinako is placed in. */
export function getKinakoPoint(props: KinakoProps, [modelX, modelY]: Point): Point {
  const { groundY } = SKELETONS[props.pose ?? 'sitting'];
  return transformPoint([modelX - 100, modelY - groundY], getFigurePlacement(props));
}

/** Returns undefined for a side that rests on a straight foreleg. */
function resolveArm(props: KinakoProps, side: Side) {
  const { shoulders, paws } = SKELETONS[props.pose ?? 'sitting'];
  const prop = props[`${side}Prop`];
  const lapPaw = props.outfit || props.held || prop ? LAP_PAWS[side] : undefined;
  const paw = props[`${side}Paw`] ?? paws?.[side] ?? lapPaw;
  if (!paw) return undefined;
  const shoulder = shoulders[side];
  if (getDistance(shoulder, paw) > MAX_REACH) {
    throw new Error(`${side}Paw [${paw}] is more than ${MAX_REACH} units from the shoulder at [${shoulder}]`);
  }
  return { side, shoulder, paw, prop };
}

export function Kinako(props: KinakoProps) {
  const { pose = 'sitting', expression = 'smile', headTilt = 0, outfit, held } = props;
  const { gaze = SKELETONS[pose].gaze, neckwear = outfit ? 'none' : NECKERCHIEF } = props;
  const fabricId = useId();
  const fabricPaint = `url(#${fabricId})`;
  const arms = SIDES.flatMap((side) => resolveArm(props, side) ?? []);
  const restingSides = SIDES.filter((side) => !arms.some((arm) => arm.side === side));
  const isUpright = pose !== 'lying' && pose !== 'peeking';
  const hasWideSleeve = isUpright && outfit !== undefined && outfit.kind !== 'coat';

  return (
    <Place {...getFigurePlacement(props)}>
      <Place x={-100} y={-SKELETONS[pose].groundY}>
        {outfit && <Fabric id={fabricId} outfit={outfit} />}
        {props.behind}
        {!props.hidesTail && <KinakoTail pose={pose} />}
        {arms.map((arm) => (
          <ArmSilhouette key={arm.side} arm={arm} />
        ))}
        <KinakoBody pose={pose} outfit={outfit} fabricPaint={fabricPaint} bootColor={props.bootColor} />
        {props.clothes}
        {restingSides.map((side) => (
          <Foreleg key={side} x={FORELEG_X[side]} />
        ))}
        {arms.map((arm) => (
          <ArmShape
            key={arm.side}
            arm={arm}
            paint={outfit ? fabricPaint : KINAKO_COLORS.fur}
            hasWideSleeve={hasWideSleeve}
          />
        ))}
        <Place y={isUpright ? 0 : -7}>
          <NeckwearShape neckwear={neckwear} />
        </Place>
        <KinakoHead
          expression={expression}
          gaze={gaze}
          tilt={headTilt}
          headwear={props.headwear}
          hidesEars={props.hidesEars}
        />
        {held}
        {arms.map(({ side, paw, prop }) => (
          <Place key={side} x={paw[0]} y={paw[1]}>
            {prop}
          </Place>
        ))}
        {arms.map((arm) => (
          <Paw key={arm.side} arm={arm} showsPad={arm.paw[1] < RAISED_PAW_Y && !arm.prop && !held} />
        ))}
      </Place>
    </Place>
  );
}
