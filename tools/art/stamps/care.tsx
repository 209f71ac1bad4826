import { createLine, OUTLINE_COLOR, Place } from '../scenery';
import { CREAM, createBoxPath, createCirclePath, createStarPath, Face, GOLD, Highlight, Shape, Tube } from './parts';

export function Salon() {
  return (
    <Place x={50} y={50}>
      {[false, true].map((mirrored) => (
        <Place key={String(mirrored)} mirrored={mirrored}>
          <Shape d="M-17 14L-7-7L28-44C34-28 18-6 6 4L-9 19Z" fill="#DDE3EC" />
          <Tube d={createCirclePath(-22, 26, 12.5)} color="#FF8468" width={7} />
        </Place>
      ))}
      <circle cy={-3} r={3.4} fill={OUTLINE_COLOR} />
    </Place>
  );
}

export function Nails() {
  return (
    <>
      <Place x={46} y={52} rotation={-10}>
        <Shape d="M-13-10H13V2H-13Z" fill={GOLD} />
        <Shape d="M-8-44H8q2 0 2 3L12-10H-12L-10-41q0-3 2-3Z" fill="#6A5670" />
        <Shape d="M-18-2H18C32 2 34 26 27 35Q25 38 20 38H-20Q-25 38-27 35C-34 26-32 2-18-2Z" fill="#E8398B" />
        <Highlight d="M-23 15Q-22 8-16 6" />
        <Face y={19} scale={0.95} eyes="happy" />
      </Place>
      <Place x={77} y={26}>
        <Shape d={createStarPath(4, 17, 7)} fill="#FFE680" />
      </Place>
    </>
  );
}

export function Exercise() {
  return (
    <Place x={50} y={50} rotation={-35}>
      <Shape d="M-20-7H20V7H-20Z" fill="#DDE3EC" />
      {[false, true].map((mirrored) => (
        <Place key={String(mirrored)} mirrored={mirrored}>
          <Shape d={createBoxPath(28, -17, 17, 34, 6)} fill="#12919E" />
          <Shape d={createBoxPath(14, -27, 20, 54, 8)} fill="#25BDC9" />
          <Highlight d="M22-17V-5" />
        </Place>
      ))}
    </Place>
  );
}

export function Hospital() {
  return (
    <>
      <Shape d={createBoxPath(6, 44, 88, 48, 5)} fill="#8FDDBC" />
      <Shape d={createBoxPath(24, 8, 52, 84, 7)} fill="#FFFFFF" />
      <path d="M44 17h12v12h12v12H56v12H44V41H32V29H44Z" fill="#1FA874" />
      <Shape d="M40 92V72q0-5 5-5H55q5 0 5 5V92Z" fill="#7CC6E8" />
      <path d="M15 56v5M15 73v5M85 56v5M85 73v5" {...createLine('#FFFFFF', 6)} />
    </>
  );
}

export function Dentist() {
  return (
    <>
      <Shape
        d="M50 14C70 0 92 12 88 40C86 54 81 58 79 72C77 98 62 99 58 78C56 64 44 64 42 78C38 99 23 98 21 72C19 58 14 54 12 40C8 12 30 0 50 14Z"
        fill="#BFE3F7"
      >
        <ellipse cx={43} cy={34} rx={38} ry={36} fill="#FFFFFF" />
      </Shape>
      <Face x={50} y={39} scale={1.2} />
    </>
  );
}

export function Medicine() {
  return (
    <Place x={50} y={50} rotation={-42}>
      <Shape d={createBoxPath(-51, -23, 102, 46, 23)} fill={CREAM}>
        <path d="M2-30H60V30H2Z" fill="#F26B4E" stroke={OUTLINE_COLOR} strokeWidth={3.4} />
        <Highlight d="M12-13H30Q36-12 39-8" />
      </Shape>
      <Face x={-23} y={-1} scale={0.85} rotation={42} />
    </Place>
  );
}
