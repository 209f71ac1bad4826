import { Kinako, Shiratama } from '../mascots';
import { createLine, createStroke, OUTLINE_COLOR, Place } from '../scenery';
import { CREAM, createBoxPath, createCirclePath, DETAIL_LINE, Face, OUTLINE, Shape, Tube } from './parts';

const TOES = [
  { x: 17, y: 45, rotation: -28 },
  { x: 37, y: 23, rotation: -10 },
  { x: 63, y: 23, rotation: 10 },
  { x: 83, y: 45, rotation: 28 },
];

export function Pet() {
  return (
    <>
      {TOES.map((toe) => (
        <Place key={toe.x} {...toe}>
          <ellipse rx={10.5} ry={14.5} fill="#C98B55" {...OUTLINE} />
        </Place>
      ))}
      <Shape
        d="M50 45C64 45 68 56 76 64C90 80 78 96 62 91Q50 87 38 91C22 96 10 80 24 64C32 56 36 45 50 45Z"
        fill="#C98B55"
      />
      <Face x={50} y={69} />
    </>
  );
}

export function Study() {
  return (
    <>
      <Shiratama x={46} y={68} scale={0.4} />
      <Shape d="M9 53Q32 48 50 59Q68 48 91 53V70H9Z" fill="#FFFFFF" />
      <Shape d="M6 60Q32 57 50 66Q68 57 94 60V88Q68 86 50 94Q32 86 6 88Z" fill="#8DBF3F" />
      <path d="M50 66V94" {...OUTLINE} />
      <path d="M17 71Q28 71 39 75M83 71Q72 71 61 75" {...createLine(CREAM, 4)} />
    </>
  );
}

function Mortarboard() {
  return (
    <g {...createStroke(OUTLINE_COLOR, 5)}>
      <path d="M72 26H128V52Q100 42 72 52Z" fill="#33477F" />
      <path d="M100-2L150 19L100 39L50 19Z" fill="#435DA6" />
      <path d="M100 18L140 24V44" {...createLine('#E8584A', 5)} />
      <path d="M140 40L148 62H132Z" fill="#E8584A" strokeWidth={4} />
    </g>
  );
}

export function School() {
  return <Kinako x={50} y={88} scale={0.57} pose="peeking" expression="happy" headwear={<Mortarboard />} />;
}

export function Cleaning() {
  return (
    <>
      <Place x={47} y={51} rotation={36}>
        <Tube d="M0-48V-4" color="#C98B55" width={6} />
        <Shape d="M-12-4H12C22 8 25 22 26 34Q0 42-26 34C-25 22-22 8-12-4Z" fill="#F5D77E" />
        <path d="M-13 24L-14 36M0 26V38M13 24L14 36" {...DETAIL_LINE} />
        <Shape d={createBoxPath(-15, -10, 30, 11, 4)} fill="#3DB4E8" />
        <Face y={12} scale={0.75} />
      </Place>
      <Shape d={createCirclePath(25, 23, 13)} fill="#B5E6FA" />
      <Shape d={createCirclePath(82, 62, 10)} fill="#B5E6FA" />
      <Shape d={createCirclePath(73, 85, 6.5)} fill="#B5E6FA" />
    </>
  );
}

export function GarbageDay() {
  return (
    <>
      <Tube d="M39 20V15q0-4 4-4H57q4 0 4 4V20" color="#7E95A3" width={3} />
      <Shape d="M19 32H81L75 87q-1 6-7 6H32q-6 0-7-6Z" fill="#A5B9C4">
        <path d="M36 74V84M50 74V84M64 74V84" {...createLine('#7E95A3', 4.4)} />
      </Shape>
      <Shape d="M12 35V31q0-11 12-11H76q12 0 12 11V35Z" fill="#7E95A3" />
      <Face x={50} y={52} scale={1.1} />
    </>
  );
}
