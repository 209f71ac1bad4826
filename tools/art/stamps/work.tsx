import { Kinako } from '../mascots';
import { BLUSH_COLOR, createLine, Place } from '../scenery';
import {
  CREAM,
  createBoxPath,
  createCirclePath,
  createStarPath,
  Face,
  GOLD,
  Highlight,
  OUTLINE,
  Shape,
  Tube,
} from './parts';

export function DayOff() {
  return (
    <>
      <Shape d={createBoxPath(7, 30, 86, 40, 13)} fill="#FFDDE5" />
      <Kinako x={50} y={70} scale={0.48} pose="peeking" expression="sleepy" neckwear="none" />
      <Shape d="M6 72Q6 63 16 63Q50 69 84 63Q94 63 94 72V84Q94 94 84 94H16Q6 94 6 84Z" fill="#F2557A">
        {[20, 40, 60, 80].map((x) => (
          <circle key={x} cx={x} cy={x === 20 || x === 80 ? 79 : 83} r={4} fill="#FFD3DD" />
        ))}
      </Shape>
      {[30, 70].map((x) => (
        <circle key={x} cx={x} cy={68} r={6} fill={CREAM} {...OUTLINE} strokeWidth={2.2} />
      ))}
    </>
  );
}

export function Work() {
  return (
    <>
      <Tube d="M35 30V21q0-6 6-6H59q6 0 6 6V30" color="#2F6FC4" />
      <Shape d={createBoxPath(6, 28, 88, 61, 10)} fill="#5AA2F0">
        <path d="M0 20H100V44Q50 62 0 44Z" fill="#3680DC" {...OUTLINE} />
      </Shape>
      <Shape d={createBoxPath(43, 45, 14, 14, 4)} fill={GOLD} />
      <Face x={50} y={70} scale={1.1} />
    </>
  );
}

export function EarlyShift() {
  return (
    <Place x={50} y={50}>
      <Shape d={createStarPath(10, 45, 31)} fill="#FFC524" />
      <circle r={26} fill="#FFE666" />
      <Face y={-2} scale={1.1} />
    </Place>
  );
}

export function LateShift() {
  return (
    <>
      <Place x={50} y={56}>
        {[-72, -36, 0, 36, 72].map((rotation) => (
          <Place key={rotation} rotation={rotation}>
            <Tube d="M0-39V-43" color="#FF9A3D" width={4.6} />
          </Place>
        ))}
        <Shape d={createCirclePath(0, 0, 32)} fill="#FF7A33" />
        <Face y={-11} eyes="happy" />
      </Place>
      <Shape d="M6 72Q20 52 38 66Q50 76 62 70Q80 58 94 74V87q0 6-6 6H12q-6 0-6-6Z" fill="#9A66D0">
        <path d="M0 88Q30 72 56 84T100 82V100H0Z" fill="#774BB3" />
      </Shape>
    </>
  );
}

export function NightShift() {
  return (
    <>
      <Shape d="M54 7A44 44 0 1 0 93 62C66 76 34 46 54 7Z" fill="#5A4FC0">
        <Highlight d="M17 42Q20 27 33 19" />
        <Face x={36} y={64} rotation={22} color={CREAM} />
      </Shape>
      <Place x={75} y={32} rotation={12}>
        <Shape d={createStarPath(5, 19, 10)} fill={GOLD} />
      </Place>
    </>
  );
}

export function RemoteWork() {
  return (
    <>
      <Shape d="M16 44L50 16L84 44V87q0 6-6 6H22q-6 0-6-6Z" fill="#6CCB8B" />
      <Tube d="M12 45L50 13L88 45" color="#2E9E63" width={8} />
      <Shape d={createBoxPath(29, 48, 42, 30, 4)} fill="#FFFFFF" />
      <Face x={50} y={60} scale={0.75} />
      <Shape d="M28 76H72L77 85H23Z" fill="#DDE3EC" />
    </>
  );
}

export function Payday() {
  return (
    <>
      <Shape d="M39 30L29 11Q36 5 43 11Q50 4 57 11Q64 5 71 11L61 30Z" fill="#E3B04B" />
      <Shape d="M39 29H61C80 40 91 58 89 75C87 90 72 93 50 93C28 93 13 90 11 75C9 58 20 40 39 29Z" fill="#E3B04B" />
      <Tube d="M38 29H62" color="#E2555A" width={4} />
      <path d={createCirclePath(50, 64, 22)} fill="#FFF1BF" />
      <path d="M40 51L50 63L60 51M50 63V78M41 64H59M41 71H59" {...createLine('#8A5A22', 4)} />
    </>
  );
}

export function Important() {
  return (
    <Place x={50} y={50}>
      <Shape d="M-7-38Q0-48 7-38L42 27Q47 39 35 39H-35Q-47 39-42 27Z" fill="#EA3F43" />
      <path d="M0-19V8M0 25v.1" {...createLine('#FFFFFF', 11.5)} />
      {[-1, 1].map((side) => (
        <ellipse key={side} cx={side * 21} cy={24} rx={6} ry={4} fill={BLUSH_COLOR} />
      ))}
    </Place>
  );
}
