import {
  BLUSH_COLOR,
  createLine,
  getAngle,
  getDistance,
  interpolatePoint,
  KINAKO_OUTLINE,
  OUTLINE_COLOR,
  Place,
  type Point,
} from '../scenery';
import type { Leg } from './kinakoPoses';
import { KINAKO_COLORS } from './model';

const { fur, cream } = KINAKO_COLORS;
const ARM_WIDTH = 19;
const LEG_WIDTH = 25;
const OUTLINE_WIDTH = KINAKO_OUTLINE.strokeWidth;
const TOE_LINE = createLine(OUTLINE_COLOR, 2);

interface Arm {
  shoulder: Point;
  paw: Point;
}

function getArmCurve({ shoulder, paw }: Arm): string {
  const [middleX, middleY] = interpolatePoint(shoulder, paw, 0.5);
  const elbowDrop = Math.abs(paw[0] - shoulder[0]) * 0.2;
  return `M${shoulder}Q${middleX} ${middleY + elbowDrop} ${paw}`;
}

/** The hanging part of a kimono sleeve. It is deepest when the arm is horizontal. */
function getSleevePath({ shoulder, paw }: Arm): string {
  const [cuffX, cuffY] = interpolatePoint(shoulder, paw, 0.92);
  const [shoulderX, shoulderY] = shoulder;
  const depth = 12 + (20 * Math.abs(paw[0] - shoulderX)) / Math.max(1, getDistance(shoulder, paw));
  const hemY = Math.max(cuffY + depth, shoulderY + 24);
  return `M${shoulder}L${cuffX} ${cuffY}V${hemY - 9}Q${cuffX} ${hemY} ${(cuffX + shoulderX) / 2} ${hemY}Q${shoulderX} ${hemY} ${shoulderX} ${hemY - 6}Z`;
}

/** Drawn behind the torso, so that the shoulder is outlined only where it extends past the body. */
export function ArmSilhouette({ arm }: { arm: Arm }) {
  return <path d={getArmCurve(arm)} {...createLine(OUTLINE_COLOR, ARM_WIDTH + 2 * OUTLINE_WIDTH)} />;
}

export function ArmShape({ arm, paint, hasWideSleeve }: { arm: Arm; paint: string; hasWideSleeve: boolean }) {
  const curve = getArmCurve(arm);
  // In front of the torso, a hanging sleeve would hide the sash.
  const showsSleeve = hasWideSleeve && Math.abs(arm.paw[0] - 100) > Math.abs(arm.shoulder[0] - 100);
  return (
    <>
      {showsSleeve && <path d={getSleevePath(arm)} {...createLine(OUTLINE_COLOR, 2 * OUTLINE_WIDTH)} />}
      <path d={curve} fill="none" stroke={OUTLINE_COLOR} strokeWidth={ARM_WIDTH + 2 * OUTLINE_WIDTH} />
      {showsSleeve && <path d={getSleevePath(arm)} fill={paint} />}
      <path d={curve} {...createLine(paint, ARM_WIDTH)} />
    </>
  );
}

export function Paw({ arm: { shoulder, paw }, showsPad }: { arm: Arm; showsPad: boolean }) {
  return (
    <Place x={paw[0]} y={paw[1]} rotation={getAngle(shoulder, paw)}>
      <ellipse rx={11.6} ry={11.1} fill={cream} {...KINAKO_OUTLINE} />
      {showsPad ? (
        <g fill={BLUSH_COLOR}>
          <ellipse cx={-1.5} rx={3.6} ry={4.2} />
          <circle cx={3.2} cy={-4.8} r={1.7} />
          <circle cx={5.4} r={1.7} />
          <circle cx={3.2} cy={4.8} r={1.7} />
        </g>
      ) : (
        <path d="M6.5-3.4h4M6.5 3.4h4" {...TOE_LINE} />
      )}
    </Place>
  );
}

/** A straight foreleg of the sitting pose, with its left edge at `x`. */
export function Foreleg({ x }: { x: number }) {
  return (
    <Place x={x}>
      <path d="M1 156C1 166 0 176 0 183C0 195 22 195 22 183C22 176 21 168 21 162" fill={cream} {...KINAKO_OUTLINE} />
      <path d="M8 186v4M15 186v4" {...TOE_LINE} />
    </Place>
  );
}

export function LegShape({ leg: { hip, foot } }: { leg: Leg }) {
  const d = `M${hip}L${interpolatePoint(hip, foot, 0.72)}`;
  return (
    <>
      <path d={d} {...createLine(OUTLINE_COLOR, LEG_WIDTH + 2 * OUTLINE_WIDTH)} />
      <path d={d} {...createLine(fur, LEG_WIDTH)} />
    </>
  );
}

/** The toe points to the left unless `mirrored` is set. */
export function Foot({ leg, bootColor, mirrored }: { leg: Leg; bootColor?: string; mirrored: boolean }) {
  return (
    <Place x={leg.foot[0]} y={leg.foot[1]} rotation={leg.footRotation} mirrored={mirrored}>
      {bootColor ? (
        <>
          <path d="M-14-13H15V4Q15 9 10 9H-15C-25 9-24-4-14-4Z" fill={bootColor} {...KINAKO_OUTLINE} />
          <path d="M-17 4H11" {...createLine('#FFFFFF', 2.4)} opacity={0.55} />
        </>
      ) : (
        <>
          <path d="M14-3C16 6 10 9-2 9C-14 9-19 7-18 1C-17-7 10-11 14-3Z" fill={cream} {...KINAKO_OUTLINE} />
          <path d="M-10 4v4M-3 4.5v4" {...TOE_LINE} />
        </>
      )}
    </Place>
  );
}
